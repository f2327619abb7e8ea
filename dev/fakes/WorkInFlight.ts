// Counts real work, such as a model run, so that a manual clock can wait for it
// and no time limit passes just because the machine is slow.

export class WorkInFlight {
  private readonly running = new Set<Promise<unknown>>();

  /** `nextTurn` resolves on a later turn of the event loop. */
  constructor(private readonly nextTurn: () => Promise<unknown>) {}

  readonly track = <T>(work: Promise<T>): Promise<T> => {
    const forget = () => this.running.delete(work);
    this.running.add(work);
    work.then(forget, forget);
    return work;
  };

  readonly settle = async (): Promise<void> => {
    do {
      await Promise.allSettled(this.running);
      await this.nextTurn();
    } while (this.running.size > 0);
  };
}
