// Tells a fresh frame from one whose timestamp is old or unchanged.

const MAX_AGE_MS = 500;
/** How far two clocks may drift apart, as a share of the time that passes. */
const DRIFT = 0.001;

export class Freshness {
  private previousMs = -Infinity;
  // The camera has its own clock; the quickest delivery so far ties it to ours.
  private leastDelayMs = Infinity;

  accept(timestampMs: number, nowMs: number): boolean {
    const stepMs = timestampMs - this.previousMs;
    this.previousMs = timestampMs;
    // The camera's clock has started again.
    if (stepMs < 0) this.leastDelayMs = Infinity;
    if (!(stepMs > 0)) return false;
    const delayMs = nowMs - timestampMs;
    this.leastDelayMs = Math.min(this.leastDelayMs + stepMs * DRIFT, delayMs);
    return delayMs - this.leastDelayMs <= MAX_AGE_MS;
  }
}
