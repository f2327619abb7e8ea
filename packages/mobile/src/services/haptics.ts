// The vibration motor, through react-native-haptic-feedback.
import {
  Store,
  type Cancel,
  type Clock,
  type Haptics,
  type Strength,
} from '@forefeel/shared';
import { Platform } from 'react-native';
import Motor, { type HapticEvent } from 'react-native-haptic-feedback';

const INTENSITY: Record<Strength, number> = { low: 0.55, high: 1 };
// Many Android motors have one intensity, so a tap's length differs too.
const TAP_MS: Record<Strength, number> = { low: 20, high: 45 };
const TAP_SHARPNESS = 0.8;
const PULSE_SHARPNESS = 0.5;
// The library repeats nothing, so a hold is pulses that overlap.
const HOLD_PULSE_MS = 300;
const HOLD_EVERY_MS = 200;

function vibrate(strength: Strength, shape: Omit<HapticEvent, 'time'>): void {
  Motor.triggerPattern(
    [{ time: 0, intensity: INTENSITY[strength], ...shape }],
    // Without this a silenced Android phone does not vibrate.
    { ignoreAndroidSystemSettings: true },
  );
}

function tap(strength: Strength): void {
  const duration = TAP_MS[strength];
  vibrate(strength, { type: 'transient', duration, sharpness: TAP_SHARPNESS });
}

function pulse(strength: Strength, duration: number): void {
  vibrate(strength, {
    type: 'continuous',
    duration,
    sharpness: PULSE_SHARPNESS,
  });
}

export function createHaptics(clock: Clock): Haptics {
  let cancelHold: Cancel | null = null;

  function hold(strength: Strength): void {
    cancelHold?.();
    cancelHold = clock.after(HOLD_EVERY_MS, () => hold(strength));
    pulse(strength, HOLD_PULSE_MS);
  }

  function stop(): void {
    cancelHold?.();
    // On iOS this would tear the engine down and lose the next taps, so the
    // last pulse is left to run out.
    if (Platform.OS === 'android') Motor.stop();
  }

  return { available: new Store(Motor.isSupported()), tap, pulse, hold, stop };
}
