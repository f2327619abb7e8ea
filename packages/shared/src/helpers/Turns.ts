// Makes asynchronous steps run one at a time, in the order they were asked for.

export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  /** A step that fails holds up no later one. */
  take<T>(step: () => T | Promise<T>): Promise<T> {
    const result = this.last.then(step);
    this.last = result.catch(() => undefined);
    return result;
  }
}
