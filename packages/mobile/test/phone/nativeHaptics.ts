// The native half of react-native-haptic-feedback, on a silenced phone.
import type { HapticEvent, HapticOptions } from 'react-native-haptic-feedback';

import { world } from './world';

export const motor = {
  present: true,
  felt: [] as { fromMs: number; toMs: number; intensity?: number }[],
  engineTeardowns: 0,
};

export const RNHapticFeedback = {
  isSupported: () => motor.present,

  triggerPattern([event]: HapticEvent[], options: HapticOptions): void {
    if (world.os === 'android' && !options.ignoreAndroidSystemSettings) return;
    const isInstant = world.os === 'ios' && event.type !== 'continuous';
    const fromMs = world.clock.now() + event.time;
    const toMs = fromMs + (isInstant ? 0 : (event.duration ?? 50));
    motor.felt.push({ fromMs, toMs, intensity: event.intensity });
  },

  stop(): void {
    if (world.os === 'ios') motor.engineTeardowns++;
    for (const pulse of motor.felt) {
      pulse.toMs = Math.min(pulse.toMs, world.clock.now());
    }
  },
};
