// Text recognition: Apple's Vision on iOS, and bundled ML Kit on Android.
import type { TextEngine } from '@forefeel/shared';
import { Platform } from 'react-native';

import { PhoneFrame } from './camera/PhoneFrame';
import NativeForefeel from './native/NativeForefeel';

const ML_KIT_SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'];

export function createTextEngine(): TextEngine {
  return {
    scripts: Platform.OS === 'ios' ? ['automatic'] : ML_KIT_SCRIPTS,

    async read(frame, { quarterTurns, script }) {
      if (!(frame instanceof PhoneFrame)) {
        throw new Error("Only the phone camera's frames can be read");
      }
      const jpeg = await frame.jpegBase64(quarterTurns);
      return NativeForefeel.readText(jpeg, script);
    },
  };
}
