// A value that screens and rules can watch.

export type Cancel = () => void;

export interface Observable<T> {
  readonly get: () => T;
  /** Calls the listener after each change, not with the present value. */
  readonly subscribe: (listener: (value: T) => void) => Cancel;
}

export class Store<T> implements Observable<T> {
  private readonly listeners = new Set<(value: T) => void>();

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  readonly subscribe = (listener: (value: T) => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: T): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) {
      if (this.listeners.has(listener)) listener(this.value);
    }
  }

  /** Changes some fields of an object, and tells nobody if none differs. */
  patch(changes: Partial<T>): void {
    const keys = Object.keys(changes) as (keyof T)[];
    if (keys.some(key => !Object.is(changes[key], this.value[key]))) {
      this.set({ ...this.value, ...changes });
    }
  }
}
