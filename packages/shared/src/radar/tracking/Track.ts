// One unbroken run of readings, and the distance that alerts should use: the
// smoothed one less its lag, or a sudden nearer one.
import { clamp } from '../../helpers/numbers';
import type { TimedDistance } from '../reading';
import { findApproach, withReading, type Approach } from './approach';
import { Momentum } from './Momentum';
import { RAW_WEIGHT, Smoother } from './Smoother';
import { SuddenObstacle } from './SuddenObstacle';

const FORGET_AFTER_MS = 500;
const LAG_IN_READINGS = (1 - RAW_WEIGHT) / RAW_WEIGHT;
/** Less than any camera's delay, so the distance never runs ahead of truth. */
const LATENCY_ALLOWED_S = 0.05;
const MAX_LAG_M = 0.6;

export interface TrackedDistance {
  smoothedM: number;
  distanceM: number;
  /** Zero unless the user is steadily walking toward it. */
  closingMPerS: number;
}

function lagM(smoothedM: number, approach: Approach): number {
  const { speedMPerS, readingIntervalS, fittedM } = approach;
  // In a walk's first steps the smoothing has not yet fallen fully behind.
  const smoothingLagM = Math.min(
    speedMPerS * LAG_IN_READINGS * readingIntervalS,
    smoothedM - fittedM,
  );
  return clamp(smoothingLagM + speedMPerS * LATENCY_ALLOWED_S, 0, MAX_LAG_M);
}

export class Track {
  private readonly smoother = new Smoother();
  private readonly sudden = new SuddenObstacle();
  private readonly momentum = new Momentum();
  private recent: TimedDistance[] = [];

  /** Whether a reading belongs to this run. */
  continuesWith({ timestampMs }: TimedDistance): boolean {
    if (this.recent.length === 0) return false;
    const gapMs = timestampMs - this.recent[this.recent.length - 1].timestampMs;
    return gapMs > 0 && gapMs <= FORGET_AFTER_MS;
  }

  add(reading: TimedDistance): TrackedDistance {
    this.recent = withReading(this.recent, reading);
    const suddenM = this.sudden.add(reading, this.smoother.smoothedM);
    const smoothedM = this.smoother.add(reading);
    const approach = findApproach(this.recent);
    const timelyM = smoothedM - (approach ? lagM(smoothedM, approach) : 0);
    const distanceM = clamp(timelyM, 0, suddenM ?? Infinity);
    return {
      smoothedM,
      distanceM: this.momentum.carry(distanceM, reading, approach),
      closingMPerS: approach?.speedMPerS ?? 0,
    };
  }
}
