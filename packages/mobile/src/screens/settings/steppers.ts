// The settings that go in steps: their names, their steps, and each in words.
import {
  HAPTIC_STRENGTHS,
  SETTING_RANGES,
  type SettingRange,
} from '@forefeel/shared';

export interface Step {
  value: number | string;
  /** With its unit in full, since a screen reader may spell out a symbol. */
  text: string;
}

function stepsOf(
  { min, max, step }: SettingRange,
  inWords: (value: number) => string,
): Step[] {
  const length = Math.round((max - min) / step) + 1;
  return Array.from({ length }, (_, index) => {
    const value = Number((min + index * step).toFixed(2));
    return { value, text: inWords(value) };
  });
}

const STRENGTH_NAMES = { off: 'Off', low: 'Low', high: 'High' };

export const STEPPERS = {
  tickVolume: {
    label: 'Tick volume',
    steps: stepsOf(
      SETTING_RANGES.tickVolume,
      volume => `${Math.round(volume * 100)}%`,
    ),
  },
  hapticStrength: {
    label: 'Haptic strength',
    steps: HAPTIC_STRENGTHS.map((value): Step => ({
      value,
      text: STRENGTH_NAMES[value],
    })),
  },
  alarmDistanceM: {
    label: 'Alarm distance',
    steps: stepsOf(SETTING_RANGES.alarmDistanceM, metres =>
      metres === 1 ? '1 metre' : `${metres} metres`,
    ),
  },
  speechRate: {
    label: 'Speech rate',
    steps: stepsOf(SETTING_RANGES.speechRate, rate =>
      rate === 1 ? 'Normal' : `${rate} times`,
    ),
  },
  describeIntervalS: {
    label: 'Auto describe interval',
    steps: stepsOf(
      SETTING_RANGES.describeIntervalS,
      seconds => `${seconds} seconds`,
    ),
  },
};

export type SteppedSetting = keyof typeof STEPPERS;

/** A stored number need not lie on a step. */
export function nearestStep(steps: Step[], value: Step['value']): number {
  if (typeof value === 'string') {
    return steps.findIndex(step => step.value === value);
  }
  const gaps = steps.map(step => Math.abs(Number(step.value) - value));
  return gaps.indexOf(Math.min(...gaps));
}
