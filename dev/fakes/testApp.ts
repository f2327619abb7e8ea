// The real core on stand-in services, launched into a mode, for tests.
import {
  createCore,
  MODES,
  type Mode,
  type Services,
  type Settings,
} from '@forefeel/shared';

import { fakeFrame, type FakeView } from './fakeFrame';
import { fakeServices } from './fakeServices';
import type { ManualClock } from './ManualClock';

export interface TestAppOptions {
  mode?: Mode;
  settings?: Partial<Settings>;
  /** Whether the tutorials have yet to be heard. */
  firstUse?: boolean;
  clock?: ManualClock;
  voices?: string[];
  services?: Partial<Pick<Services, 'models' | 'textEngine'>>;
}

export async function testApp(options: TestAppOptions = {}) {
  const { mode = 'walking', firstUse = false } = options;
  const fakes = fakeServices(options.clock);
  const { camera, clock } = fakes.services;
  const tutorialSeen = Object.fromEntries(MODES.map(each => [each, !firstUse]));
  const settings = { brailleHello: false, lastMode: mode, ...options.settings };
  fakes.stored.set('settings', JSON.stringify(settings));
  fakes.stored.set(
    'onboarding',
    JSON.stringify({ onboardingDone: true, tutorialSeen }),
  );
  fakes.state.voices = options.voices ?? fakes.state.voices;

  const core = createCore(Object.assign(fakes.services, options.services));
  await core.launch();
  core.modes.setHomeShown(true);

  /** Runs the camera. `view` is given the time since filming began. */
  async function film(
    durationMs: number,
    view: (elapsedMs: number) => FakeView = () => ({}),
    framesPerSecond = 15,
  ): Promise<void> {
    const frameMs = 1000 / framesPerSecond;
    for (let frame = 1; frame <= Math.round(durationMs / frameMs); frame++) {
      await clock.advance(frameMs);
      camera.capture(() => fakeFrame(clock.now(), view(frame * frameMs)));
      await clock.settle();
    }
  }

  return { ...fakes, core, camera, clock, film };
}

export type TestApp = Awaited<ReturnType<typeof testApp>>;
