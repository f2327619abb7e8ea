// What one walk came to: whether the warning was in time, or how much of the
// alerting was false.
import {
  CAMERA_RANGE_M,
  isNearer,
  SENSOR_RANGE_M,
  type AlertLevel,
} from '@forefeel/shared';

import type { Moment, Source } from './runWalk';
import type { Walk } from './walks';

/** From light to alert. The walker keeps walking meanwhile. */
export const LATENCY_MS = 150;
export const SPARE_M = 0.6;
/** Close or Alarm with more room than this is a false alarm, not a warning. */
const FALSE_BEYOND_M = 2;

export interface Outcome {
  walk: Walk;
  /** The obstacle was in the beam and in range while there was time to warn. */
  enteredBeam: boolean;
  /** Close or Alarm sounded with at least `SPARE_M` left. */
  warnedInTime: boolean;
  /** How many times Close or Alarm began with nothing near. */
  falseAlarms: number;
  durationMs: number;
  tickingMs: number;
  blindMs: number;
}

const isUrgent = (level: AlertLevel = 'none') => isNearer(level, 'near');

export function judge(walk: Walk, source: Source, moments: Moment[]): Outcome {
  const { frameMs, frames, speedMPerS, startGapM } = walk;
  const gapsM = moments.map(
    (_, index) =>
      (startGapM ?? Infinity) -
      (speedMPerS * (index * frameMs + LATENCY_MS)) / 1000,
  );
  const inTime =
    startGapM === null ? 0 : gapsM.filter(gapM => gapM >= SPARE_M).length;
  const rangeM = source === 'sensor' ? SENSOR_RANGE_M : CAMERA_RANGE_M;
  const falseStarts = moments.filter(
    ({ level }, index) =>
      isUrgent(level) &&
      !isUrgent(moments[index - 1]?.level) &&
      gapsM[index] > FALSE_BEYOND_M,
  );
  return {
    walk,
    enteredBeam: frames
      .slice(0, inTime)
      .some(({ obstacleInBeamM }) => (obstacleInBeamM ?? Infinity) <= rangeM),
    warnedInTime: moments
      .slice(0, inTime)
      .some(
        ({ level }, index) => isUrgent(level) && gapsM[index] <= FALSE_BEYOND_M,
      ),
    falseAlarms: falseStarts.length,
    durationMs: moments.length * frameMs,
    tickingMs: moments.filter(({ level }) => level !== 'none').length * frameMs,
    blindMs: moments.filter(({ blind }) => blind).length * frameMs,
  };
}
