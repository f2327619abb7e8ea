// Real work is passed through this, so that a driven clock can wait for it.

export type Track = <T>(work: Promise<T>) => Promise<T>;
