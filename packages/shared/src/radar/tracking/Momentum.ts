// Keeps the distance falling when a stray reading breaks an approach's line.
// Otherwise the smoothing's lag returns, and the alert stalls as the user closes.
import type { TimedDistance } from '../reading';
import { APPROACH_WINDOW_MS, type Approach } from './approach';

export class Momentum {
  private pace = { speedMPerS: 0, timestampMs: -Infinity };
  private last = { distanceM: Infinity, timestampMs: 0 };

  /** Brings `distanceM` toward the raw reading, by one step at most. */
  carry(
    distanceM: number,
    { rawM, timestampMs }: TimedDistance,
    approach: Approach | null,
  ): number {
    if (approach) this.pace = { speedMPerS: approach.speedMPerS, timestampMs };
    const { pace, last } = this;
    const stepM = (pace.speedMPerS * (timestampMs - last.timestampMs)) / 1000;
    const isWalking = timestampMs - pace.timestampMs <= APPROACH_WINDOW_MS;
    const carriedM = isWalking
      ? Math.min(distanceM, Math.max(rawM, last.distanceM - stepM))
      : distanceM;
    this.last = { distanceM: carriedM, timestampMs };
    return carriedM;
  }
}
