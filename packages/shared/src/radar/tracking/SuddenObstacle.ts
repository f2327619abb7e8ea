// Believes, ahead of the smoothing, something that is suddenly much nearer: a
// person stepping in, or a pole seen on alternate frames. One spike is not.
import type { TimedDistance } from '../reading';

const WITHIN_MS = 400;
const NEARER_SHARE = 0.3;
const NEARER_M = 0.3;

function isMuchNearer(distanceM: number, thanM: number): boolean {
  return thanM - distanceM >= Math.max(NEARER_M, NEARER_SHARE * thanM);
}

export class SuddenObstacle {
  private last: TimedDistance | null = null;
  private believedM: number | null = null;

  /** The distance to believe, given the smoothed one before this reading. */
  add(reading: TimedDistance, smoothedM: number | null): number | null {
    if (this.last && reading.timestampMs - this.last.timestampMs > WITHIN_MS) {
      this.last = null;
      this.believedM = null;
    }
    if (smoothedM !== null && isMuchNearer(reading.rawM, smoothedM)) {
      if (this.last) {
        const isNewSpike = isMuchNearer(reading.rawM, this.last.rawM);
        this.believedM = isNewSpike ? this.last.rawM : reading.rawM;
      }
      this.last = reading;
    }
    return this.believedM;
  }
}
