// The blocks that wait to be spoken and those that have been. It lasts for one
// stay in the mode.
import type { Reading } from './agreement/Track';
import { holdsPart } from './text/containment';

export const MEMORY_SIZE = 200;

export interface TextEntry extends Reading {
  /** What is still to be said of it. */
  unsaid: string[];
  /** The blocks before and after it, which hint at its language. */
  neighbours: string;
  language: string | null;
  queuedAtMs: number;
  seenAtMs: number;
  spokenAtMs: number | null;
}

export class TextMemory {
  /** The entry being spoken, or broken off by a pause. */
  current: TextEntry | null = null;
  waiting: TextEntry[] = [];
  private spoken: TextEntry[] = [];

  get isQueueFull(): boolean {
    return this.waiting.length >= MEMORY_SIZE;
  }

  /** All that is waiting, being spoken or spoken. */
  entries(): TextEntry[] {
    return this.waiting.concat(this.current ?? [], this.spoken);
  }

  /** Queues an entry before any that it `precedes`, in place of its cut parts. */
  enqueue(entry: TextEntry, precedes: (other: TextEntry) => boolean): void {
    const index = this.waiting.findIndex(precedes);
    this.waiting.splice(index < 0 ? this.waiting.length : index, 0, entry);
    this.waiting = this.waiting.filter(
      ({ passage, cut, queuedAtMs }) =>
        !cut ||
        queuedAtMs === entry.queuedAtMs ||
        !holdsPart(passage, cut)(entry.passage),
    );
  }

  takeNext(): TextEntry | null {
    return (this.current ??= this.waiting.shift() ?? null);
  }

  /** Records the current entry, and forgets the one seen longest ago. */
  recordSpoken(nowMs: number): void {
    const entry = this.current;
    if (!entry) return;
    this.current = null;
    entry.spokenAtMs = nowMs;
    const others = this.spoken
      .filter(other => other.passage.normalized !== entry.passage.normalized)
      .sort((a, b) => b.seenAtMs - a.seenAtMs);
    this.spoken = [entry, ...others].slice(0, MEMORY_SIZE);
  }

  /** Forgets the current entry, so that it is read when it is next found. */
  dropCurrent(): void {
    this.current = null;
  }

  dropUnspoken(): void {
    this.current = null;
    this.waiting = [];
  }
}
