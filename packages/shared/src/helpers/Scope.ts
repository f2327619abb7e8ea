// A lifetime. Timers, listeners and speech belong to one and end when it
// closes, which is how nothing outlives its mode or screen.
import type { Clock } from '../services';
import { attempt } from './attempt';
import type { Cancel, Observable } from './Store';

export class Scope {
  private cleanups: Set<Cancel> | null = new Set();

  constructor(private readonly clock: Clock) {}

  get isOpen(): boolean {
    return this.cleanups !== null;
  }

  now(): number {
    return this.clock.now();
  }

  /** Runs `cleanup` on closing, or now if closed. The result forgets it. */
  onClose(cleanup: () => void): Cancel {
    if (this.cleanups) this.cleanups.add(cleanup);
    else attempt(cleanup);
    return () => void this.cleanups?.delete(cleanup);
  }

  /** Runs the cleanups, newest first. */
  close(): void {
    const cleanups = [...(this.cleanups ?? [])].reverse();
    this.cleanups = null;
    cleanups.forEach(attempt);
  }

  /** A shorter lifetime inside this one. */
  child(): Scope {
    const child = new Scope(this.clock);
    child.onClose(this.onClose(() => child.close()));
    return child;
  }

  watch<T>(source: Observable<T>, listener: (value: T) => void): void {
    this.onClose(source.subscribe(listener));
  }

  after(delayMs: number, callback: () => void): Cancel {
    const cancelTimer = this.clock.after(delayMs, () => {
      forget();
      callback();
    });
    const forget = this.onClose(cancelTimer);
    return () => {
      forget();
      cancelTimer();
    };
  }

  every(intervalMs: number, callback: () => void): void {
    this.after(intervalMs, () => {
      this.every(intervalMs, callback);
      callback();
    });
  }

  /** Resolves after the delay, or on closing: check `isOpen` afterwards. */
  sleep(delayMs: number): Promise<void> {
    return new Promise(resolve => {
      const wait = this.child();
      wait.onClose(resolve);
      wait.after(delayMs, () => wait.close());
    });
  }

  /** The work's result; rejects when it takes too long or the scope closes. */
  within<T>(limitMs: number, work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const wait = this.child();
      const forget = wait.onClose(() => reject(new Error('No answer in time')));
      wait.after(limitMs, () => wait.close());
      void work.then(resolve, reject).then(() => {
        forget();
        wait.close();
      });
    });
  }
}
