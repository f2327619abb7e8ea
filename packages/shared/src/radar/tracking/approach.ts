// Tells a walk toward something from a sweep across things at different
// distances, by fitting a line to the latest raw readings.
import { mean } from '../../helpers/numbers';
import type { TimedDistance } from '../reading';

export const APPROACH_WINDOW_MS = 600;
const MIN_READINGS = 3;
const MIN_SPAN_MS = 300;
const MIN_SPEED_M_PER_S = 0.3;
export const MAX_SPEED_M_PER_S = 2.2;
/** Each half of the window must close at this share of the whole's speed. */
const MIN_HALF_SHARE = 0.25;
const MAX_SCATTER_M = 0.02;
const MAX_SCATTER_SHARE = 0.07;
const JUMP_SHARE = 0.12;

export interface Approach {
  speedMPerS: number;
  /** The fitted line at the newest reading. */
  fittedM: number;
  readingIntervalS: number;
}

function fitLine(readings: readonly TimedDistance[]) {
  const newestMs = readings[readings.length - 1].timestampMs;
  const agesS = readings.map(each => (newestMs - each.timestampMs) / 1000);
  const meanAgeS = mean(agesS);
  const meanM = mean(readings.map(each => each.rawM));
  const speedMPerS =
    mean(readings.map((each, i) => (agesS[i] - meanAgeS) * each.rawM)) /
    mean(agesS.map(ageS => (ageS - meanAgeS) ** 2));
  const fittedM = meanM - speedMPerS * meanAgeS;
  const misses = readings.map(
    (each, i) => each.rawM - fittedM - speedMPerS * agesS[i],
  );
  const scatterM = Math.sqrt(mean(misses.map(miss => miss ** 2)));
  return { speedMPerS, fittedM, meanM, scatterM };
}

/** The farthest that a walker can go in this time. */
export function longestStepM(elapsedMs: number): number {
  return (MAX_SPEED_M_PER_S * elapsedMs) / 1000;
}

/** More than a step and noise explain, so the later reading is of another thing. */
function isJump(from: TimedDistance, to: TimedDistance): boolean {
  const stepM = longestStepM(to.timestampMs - from.timestampMs);
  return Math.abs(to.rawM - from.rawM) > stepM + JUMP_SHARE * to.rawM;
}

/** The latest readings of the same thing as `reading`, ending with it. */
export function withReading(
  recent: readonly TimedDistance[],
  reading: TimedDistance,
): TimedDistance[] {
  const isSameThing =
    recent.length > 0 && !isJump(recent[recent.length - 1], reading);
  return [...(isSameThing ? recent : []), reading].filter(
    each =>
      Math.abs(reading.timestampMs - each.timestampMs) <= APPROACH_WINDOW_MS,
  );
}

/** Null unless the readings close steadily, at a walking pace. */
export function findApproach(
  readings: readonly TimedDistance[],
): Approach | null {
  const count = readings.length;
  if (count < MIN_READINGS) return null;
  const spanMs = readings[count - 1].timestampMs - readings[0].timestampMs;
  if (spanMs < MIN_SPAN_MS) return null;

  const { speedMPerS, fittedM, meanM, scatterM } = fitLine(readings);
  const halves = [
    readings.slice(0, Math.ceil(count / 2)),
    readings.slice(Math.floor(count / 2)),
  ];
  const isApproach =
    speedMPerS >= MIN_SPEED_M_PER_S &&
    speedMPerS <= MAX_SPEED_M_PER_S &&
    scatterM <= MAX_SCATTER_M + MAX_SCATTER_SHARE * meanM &&
    halves.every(
      half => fitLine(half).speedMPerS >= MIN_HALF_SHARE * speedMPerS,
    );
  const readingIntervalS = spanMs / (count - 1) / 1000;
  return isApproach ? { speedMPerS, fittedM, readingIntervalS } : null;
}
