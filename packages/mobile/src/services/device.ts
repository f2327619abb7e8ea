// The phone's state. Heat, volume and Bluetooth headphones send no dependable
// event, so they are asked after while the app is in view.
import {
  APP_LANGUAGE,
  Store,
  type Cancel,
  type Clock,
  type Device,
} from '@forefeel/shared';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform, Settings } from 'react-native';
import { isHeadphonesConnected } from 'react-native-device-info';

import NativeForefeel from './native/NativeForefeel';

const POLL_EVERY_MS = 1000;
/** iOS's "serious" and Android's "severe", where each begins to slow apps. */
const HOT_FROM = { ios: 2, android: 3 };

interface Audio {
  systemVolume(): Promise<number>;
}

function systemLanguage(): string {
  // On iOS, Intl gives only a language into which the app is translated.
  return Platform.OS === 'ios'
    ? (Settings.get('AppleLanguages')?.[0] ?? APP_LANGUAGE)
    : Intl.DateTimeFormat().resolvedOptions().locale;
}

/** iOS is "inactive" under a call, and as soon as the user starts to leave. */
function isInView(appState: string | null): boolean {
  return appState !== 'background' && appState !== 'inactive';
}

async function isHot(): Promise<boolean> {
  const hotFrom = Platform.OS === 'ios' ? HOT_FROM.ios : HOT_FROM.android;
  return (await NativeForefeel.thermalState()) >= hotFrom;
}

export function createDevice(clock: Clock, audio: Audio): Device {
  const foreground = new Store(isInView(AppState.currentState));
  const hot = new Store(false);
  const headphones = new Store(false);
  const muted = new Store(false);
  let cancelPoll: Cancel | null = null;

  function poll(): void {
    cancelPoll?.();
    if (!foreground.get()) return;
    cancelPoll = clock.after(POLL_EVERY_MS, poll);
    // An answer that fails leaves the last one standing.
    void Promise.allSettled([
      isHot().then(answer => hot.set(answer)),
      isHeadphonesConnected().then(answer => headphones.set(answer)),
      audio.systemVolume().then(volume => muted.set(volume === 0)),
    ]);
  }

  AppState.addEventListener('change', state => foreground.set(isInView(state)));
  foreground.subscribe(poll);
  poll();

  return {
    language: systemLanguage(),
    foreground,
    hot,
    headphones,
    muted,
    keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
