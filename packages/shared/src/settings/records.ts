// The two stored records. A bad or missing field takes its default and leaves
// the others alone.
import * as v from 'valibot';

import { MODES } from '../modes/mode';

export interface SettingRange {
  min: number;
  max: number;
  step: number;
}

export const SETTING_RANGES = {
  tickVolume: { min: 0, max: 1, step: 0.1 },
  speechRate: { min: 0.5, max: 2, step: 0.25 },
  alarmDistanceM: { min: 0.5, max: 1, step: 0.1 },
  describeIntervalS: { min: 3, max: 15, step: 1 },
} satisfies Record<string, SettingRange>;

export const HAPTIC_STRENGTHS = ['off', 'low', 'high'] as const;

const flag = (initial: boolean) => v.fallback(v.boolean(), initial);
const amount = ({ min, max }: SettingRange, initial: number) =>
  v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), initial);

const settingsSchema = v.object({
  tickVolume: amount(SETTING_RANGES.tickVolume, 0.8),
  hapticStrength: v.fallback(v.picklist(HAPTIC_STRENGTHS), 'high'),
  speechRate: amount(SETTING_RANGES.speechRate, 1),
  spatialAudio: flag(true),
  brailleHello: flag(true),
  alarmDistanceM: amount(SETTING_RANGES.alarmDistanceM, 0.7),
  describeIntervalS: amount(SETTING_RANGES.describeIntervalS, 5),
  followObstacles: flag(true),
  lastMode: v.fallback(v.picklist(MODES), 'walking'),
});

export const NO_TUTORIAL_SEEN = {
  walking: false,
  describe: false,
  readText: false,
};

const onboardingSchema = v.object({
  onboardingDone: flag(false),
  tutorialSeen: v.fallback(
    v.object(v.entriesFromList(MODES, flag(false))),
    NO_TUTORIAL_SEEN,
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type OnboardingState = v.InferOutput<typeof onboardingSchema>;

export const parseSettings = (fields: object): Settings =>
  v.parse(settingsSchema, fields);

export const parseOnboarding = (fields: object): OnboardingState =>
  v.parse(onboardingSchema, fields);
