// A clock that moves only when it is told to, so that results never depend on
// how fast the machine is.
import type { Cancel, Clock } from '@forefeel/shared';

interface Timer {
  atMs: number;
  callback: () => void;
}

export class ManualClock implements Clock {
  private nowMs = 0;
  private readonly timers = new Set<Timer>();

  /** `settle` resolves once the work that is under way has finished. */
  constructor(
    readonly settle: () => Promise<void> = () =>
      new Promise(resolve => setImmediate(resolve)),
  ) {}

  get pendingTimers(): number {
    return this.timers.size;
  }

  now(): number {
    return this.nowMs;
  }

  after(delayMs: number, callback: () => void): Cancel {
    const timer = { atMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Fires each timer that falls due, letting its work settle before the next. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await this.settle();
    for (let due = this.dueBy(endMs); due; due = this.dueBy(endMs)) {
      this.timers.delete(due);
      this.nowMs = due.atMs;
      due.callback();
      await this.settle();
    }
    this.nowMs = endMs;
  }

  private dueBy(endMs: number): Timer | null {
    let first: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.atMs <= endMs && (!first || timer.atMs < first.atMs)) {
        first = timer;
      }
    }
    return first;
  }
}
