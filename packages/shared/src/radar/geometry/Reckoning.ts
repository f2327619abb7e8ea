// A low box leaves the bottom of the picture while it is still a metre or more
// away. This carries it on for a moment, at the speed that it was closing.
import type { TimedDistance } from '../reading';
import { findApproach, withReading } from '../tracking/approach';
import type { Obstacle } from './beam';

/** The user may have stopped or turned, so the guess must not last. */
const CARRY_FOR_MS = 1000;
const NEAREST_M = 0.2;

interface Closing {
  distanceM: number;
  speedMPerS: number;
  timestampMs: number;
}

export class Reckoning {
  private recent: TimedDistance[] = [];
  private closing: Closing | null = null;
  private leaving: Obstacle | null = null;

  /** Its near side is in the picture, so its distance is as seen. */
  whole(seen: Obstacle, timestampMs: number): Obstacle {
    const reading = { rawM: seen.distanceM, timestampMs };
    this.recent = withReading(this.recent, reading);
    const approach = findApproach(this.recent);
    this.closing = approach && {
      distanceM: approach.fittedM,
      speedMPerS: approach.speedMPerS,
      timestampMs,
    };
    this.leaving = null;
    return seen;
  }

  /** Only its far part is in the picture, so it may be nearer than it looks. */
  cutOff(seen: Obstacle, timestampMs: number): Obstacle {
    this.leaving = seen;
    return this.unseen(timestampMs) ?? seen;
  }

  /** Null unless it was closing steadily, and left by the top or bottom. */
  unseen(timestampMs: number): Obstacle | null {
    const { closing, leaving } = this;
    if (!closing || !leaving) return null;
    const elapsedMs = timestampMs - closing.timestampMs;
    if (elapsedMs < 0 || elapsedMs > CARRY_FOR_MS) return null;
    const reckonedM =
      closing.distanceM - (closing.speedMPerS * elapsedMs) / 1000;
    const distanceM = Math.min(
      leaving.distanceM,
      Math.max(NEAREST_M, reckonedM),
    );
    return { ...leaving, distanceM };
  }
}
