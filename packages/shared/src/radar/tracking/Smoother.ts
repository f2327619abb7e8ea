// Smooths raw distances, and drops jumps too large to be real.
import type { TimedDistance } from '../reading';

export const RAW_WEIGHT = 0.3;
const OUTLIER_JUMP_MM = 1500;
const OUTLIER_WITHIN_MS = 100;
const DROPS_BEFORE_RESET = 3;

export class Smoother {
  private state: { smoothedM: number; acceptedM: number } | null = null;
  private lastReceivedMs = -Infinity;
  private drops = 0;

  get smoothedM(): number | null {
    return this.state?.smoothedM ?? null;
  }

  /** Returns the smoothed distance after this reading. */
  add({ rawM, timestampMs }: TimedDistance): number {
    const { state } = this;
    const isOutlier =
      state !== null &&
      timestampMs - this.lastReceivedMs <= OUTLIER_WITHIN_MS &&
      Math.round(Math.abs(rawM - state.acceptedM) * 1000) > OUTLIER_JUMP_MM;
    this.lastReceivedMs = timestampMs;
    if (isOutlier && ++this.drops < DROPS_BEFORE_RESET) return state.smoothedM;

    const smoothedM =
      state && !isOutlier
        ? RAW_WEIGHT * rawM + (1 - RAW_WEIGHT) * state.smoothedM
        : rawM;
    this.state = { smoothedM, acceptedM: rawM };
    this.drops = 0;
    return smoothedM;
  }
}
