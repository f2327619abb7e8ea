// The whole app on stand-in services, worked by role and name as a user would.
import { MODES, type CameraPermission, type Settings } from '@forefeel/shared';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { fakeFrame } from '../../../dev/fakes/fakeFrame';
import { fakeServices } from '../../../dev/fakes/fakeServices';
import App from '../App';
import { fakeSights } from './fakeSights';

const FRAME_MS = 100;

interface AppOptions {
  freshInstall?: boolean;
  settings?: Partial<Settings>;
  permission?: CameraPermission;
  screenReader?: boolean;
  CameraPreview?: ComponentType;
}

export const button = (name: string) => screen.getByRole('button', { name });

export async function renderApp(options: AppOptions = {}) {
  const { freshInstall = false, CameraPreview = () => null } = options;
  const fakes = fakeServices();
  const sights = fakeSights();
  const { camera, clock, screenReader } = fakes.services;
  /** The name of each view that was given the screen reader's focus. */
  const focused: string[] = [];
  const services = {
    ...fakes.services,
    ...sights.services,
    CameraPreview,
    moveFocus: ({ props }) =>
      void focused.push(props['aria-label'] ?? props.accessibilityLabel),
  };

  camera.access = options.permission ?? (freshInstall ? 'unasked' : 'granted');
  screenReader.enabled.set(options.screenReader ?? false);
  if (!freshInstall) {
    const tutorialSeen = Object.fromEntries(MODES.map(mode => [mode, true]));
    const onboarding = { onboardingDone: true, tutorialSeen };
    const settings = { brailleHello: false, ...options.settings };
    fakes.stored.set('onboarding', JSON.stringify(onboarding));
    fakes.stored.set('settings', JSON.stringify(settings));
  }

  const film = () => {
    camera.capture(() => fakeFrame(clock.now()));
    clock.after(FRAME_MS, film);
  };
  const wait = (durationMs = 0) => act(() => clock.advance(durationMs));
  let timesHeard = 0;

  film();
  render(<App services={services} />);
  await wait();

  return {
    ...fakes,
    services,
    sees: sights.sees,
    focused,
    wait,
    async press(name: string, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name }));
      await wait();
    },
    /** Chooses one of the screen reader's actions on a control. */
    async perform(actionName: string, name: string, role = 'button') {
      fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      await wait();
    },
    /** The screen reader's escape gesture, made on the screen's title. */
    async escape() {
      fireEvent(screen.getAllByRole('heading')[0], 'accessibilityEscape');
      await wait();
    },
    /** Waits, then gives what has been said since the last call. */
    async listen(durationMs: number) {
      await wait(durationMs);
      const said = fakes.spoken().slice(timesHeard);
      timesHeard += said.length;
      return said;
    },
    saved: (key: 'settings' | 'onboarding') =>
      JSON.parse(fakes.stored.get(key) ?? '{}'),
  };
}
