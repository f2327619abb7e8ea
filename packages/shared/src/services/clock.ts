// Time, handed in so that tests and replays can drive it.
import type { Cancel } from '../helpers/Store';

export interface Clock {
  /** Milliseconds that never run backwards. */
  now(): number;
  after(delayMs: number, callback: () => void): Cancel;
}

interface Timers<Handle> {
  performance: { now(): number };
  setTimeout(callback: () => void, delayMs: number): Handle;
  clearTimeout(handle: NoInfer<Handle>): void;
}

/** The real clock of a phone or a browser, from its global timers. */
export function systemClock<Handle>(timers: Timers<Handle>): Clock {
  return {
    now: () => timers.performance.now(),
    after(delayMs, callback) {
      const handle = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(handle);
    },
  };
}
