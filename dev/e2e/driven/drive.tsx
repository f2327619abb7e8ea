// The dev host on a clock that moves only when told to, and that stands still
// while the room is drawn or a model runs.
import {
  MODES,
  type CameraPermission,
  type Mode,
  type Settings,
} from '@forefeel/shared';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { ManualClock } from '../../fakes/ManualClock';
import { WorkInFlight } from '../../fakes/WorkInFlight';
import { createHost } from '../../host/createHost';
import { Page } from '../../host/Page';
import { PhoneScreen } from '../../host/phone/PhoneScreen';
import { browserStorage } from '../../host/standIns/browserStorage';
import type { TimedEvent } from '../../host/standIns/HostEvents';
import { playAloud } from '../../host/standIns/Loudspeaker';
import type { Switches } from '../../host/standIns/PhoneSystem';
import type { Spot } from '../../walk/layout';
import { record } from './record';

const FRAMES_PER_SECOND = 15;

export type SwitchValues = Partial<Record<keyof Switches, boolean>>;

export interface DriveOptions {
  mode?: Mode;
  /** Nothing is put in storage first, so a new page has yet to be set up. */
  freshInstall?: boolean;
  /** Set up, but with the tutorials yet to be heard. */
  firstUse?: boolean;
  settings?: Partial<Settings>;
  permission?: CameraPermission;
  voices?: string[];
  switches?: SwitchValues;
  spot?: Spot;
  textScale?: number;
  framesPerSecond?: number;
  /** The whole page, rather than the phone's screen alone. */
  panel?: boolean;
}

function nextTurn(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise(resolve => (port1.onmessage = resolve)).then(() =>
    port1.close(),
  );
}

async function storeSetup(options: DriveOptions): Promise<void> {
  const { mode: lastMode = 'walking', firstUse = false } = options;
  const tutorialSeen = Object.fromEntries(MODES.map(mode => [mode, !firstUse]));
  const settings = { brailleHello: false, lastMode, ...options.settings };
  const onboarding = { onboardingDone: true, tutorialSeen };
  await browserStorage.write('settings', JSON.stringify(settings));
  await browserStorage.write('onboarding', JSON.stringify(onboarding));
}

export async function drive(options: DriveOptions) {
  if (!options.freshInstall) await storeSetup(options);
  const work = new WorkInFlight(nextTurn);
  const clock = new ManualClock(work.settle);
  const host = createHost({
    clock,
    framesPerSecond: options.framesPerSecond ?? FRAMES_PER_SECOND,
    track: work.track,
    voices: () => [],
    captionLanguages: options.voices,
  });
  const { system } = host;
  const log: TimedEvent[] = [];
  host.events.subscribe(event => log.push(event));

  function set(values: SwitchValues): void {
    for (const [name, isOn] of Object.entries(values)) {
      system.switches[name as keyof Switches].set(isOn);
    }
  }

  set(options.switches ?? {});
  if (options.permission) system.permission.set(options.permission);
  if (options.spot) host.walker.goTo(options.spot);
  system.appOpened.set(true);
  flushSync(() =>
    createRoot(document.getElementById('root')!).render(
      options.panel ? (
        <Page host={host} />
      ) : (
        <main style={{ height: '100vh' }}>
          <PhoneScreen host={host} textScale={options.textScale} />
        </main>
      ),
    ),
  );

  /** Screens lay out and navigate over a few frames of the browser's own time. */
  async function settleScreens(): Promise<void> {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (hasChanged) {
      hasChanged = false;
      await work.settle();
      await document.fonts.ready;
      for (const wait of [requestAnimationFrame, setTimeout, setTimeout]) {
        await new Promise(resolve => wait(resolve));
      }
      await work.settle();
    }
    observer.disconnect();
  }

  return {
    host,
    clock,
    log,
    set,
    playAloud: () => playAloud(host.events),
    heard: (fromMs: number, toMs: number) => record(log, fromMs, toMs),
    async advance(durationMs: number): Promise<void> {
      await settleScreens();
      await clock.advance(durationMs);
      await settleScreens();
    },
  };
}

export type Driver = Awaited<ReturnType<typeof drive>>;
