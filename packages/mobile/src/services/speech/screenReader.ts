// VoiceOver's and TalkBack's announcement channel.
import {
  APP_LANGUAGE,
  Store,
  type Device,
  type ScreenReader,
  type Speaker,
} from '@forefeel/shared';
import { AccessibilityInfo, Platform } from 'react-native';

const NORMAL_RATE = 1;

export function createScreenReader(
  { foreground }: Pick<Device, 'foreground'>,
  speaker: Speaker,
): ScreenReader {
  const enabled = new Store(false);
  const setEnabled = (isOn: boolean) => enabled.set(isOn);
  let latest: { text: string; finish(): void } | null = null;

  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  // One that the user cut short has finished too: they asked for it to stop.
  AccessibilityInfo.addEventListener('announcementFinished', event => {
    if (latest?.text === event.announcement) latest.finish();
  });

  return {
    enabled,
    reportsFinish: Platform.OS === 'ios',

    announce(text, { interrupt }) {
      // A screen reader turns to the next app at once, and would drop the word
      // that Walking has stopped.
      if (!foreground.get()) {
        return speaker.speak(text, APP_LANGUAGE, NORMAL_RATE);
      }
      return new Promise(finish => {
        latest = { text, finish };
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: !interrupt,
          priority: interrupt ? 'high' : 'default',
        });
      });
    },
  };
}
