// One record of versioned JSON. A change takes effect at once and is then saved
// over a fresh read, so a failed read never overwrites what is stored.
import type { Scope } from '../helpers/Scope';
import { Store, type Observable } from '../helpers/Store';
import { Turns } from '../helpers/Turns';
import type { RecordKey, RecordStorage } from '../services';

const FORMAT_VERSION = 1;
const STORAGE_LIMIT_MS = 3000;

function fieldsOf(json: string | null): object {
  try {
    const parsed: unknown = JSON.parse(json ?? '{}');
    const isRecord = typeof parsed === 'object' && !Array.isArray(parsed);
    return (isRecord && parsed) || {};
  } catch {
    return {};
  }
}

export class StoredRecord<T extends object> implements Observable<T> {
  /** True from a failed save until one succeeds. */
  readonly saveFailed = new Store(false);
  readonly get: Observable<T>['get'];
  readonly subscribe: Observable<T>['subscribe'];
  private readonly value: Store<T>;
  private unsaved: Partial<T> | null = null;
  private readonly saves = new Turns();

  constructor(
    private readonly key: RecordKey,
    private readonly parse: (fields: object) => T,
    private readonly storage: RecordStorage,
    private readonly scope: Scope,
  ) {
    this.value = new Store(parse({}));
    this.get = this.value.get;
    this.subscribe = this.value.subscribe;
  }

  /** Resolves false, leaving the defaults in use, if storage cannot be read. */
  load(): Promise<boolean> {
    return this.read().then(
      () => true,
      () => false,
    );
  }

  update(changes: Partial<T>): void {
    this.unsaved = { ...this.unsaved, ...changes };
    this.value.patch(this.parse({ ...this.get(), ...changes }));
    void this.saves.take(() => this.save());
  }

  private async read(): Promise<object> {
    const stored = fieldsOf(
      await this.scope.within(STORAGE_LIMIT_MS, this.storage.read(this.key)),
    );
    this.value.patch(this.parse({ ...stored, ...this.unsaved }));
    return stored;
  }

  private async save(): Promise<void> {
    if (!this.unsaved) return;
    try {
      const stored = await this.read();
      const changes = this.unsaved;
      // Fields that only a later release knows are written back untouched.
      const json = JSON.stringify({
        version: FORMAT_VERSION,
        ...this.get(),
        ...stored,
        ...changes,
      });
      await this.scope.within(
        STORAGE_LIMIT_MS,
        this.storage.write(this.key, json),
      );
      if (this.unsaved === changes) this.unsaved = null;
      this.saveFailed.set(false);
    } catch {
      this.saveFailed.set(true);
    }
  }
}
