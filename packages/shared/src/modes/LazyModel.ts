// A model that loads when it is first run, loads afresh after any failure, and
// gives its memory back when its owner closes.
import type { Scope } from '../helpers/Scope';
import type { Model, ModelName, ModelRuntime } from '../services';

const LOAD_LIMITS_MS: Record<ModelName, number> = {
  depth: 8000,
  detector: 20_000,
  signature: 8000,
};

export class LazyModel {
  private loading: Promise<Model> | null = null;

  constructor(
    private readonly runtime: ModelRuntime,
    private readonly name: ModelName,
    private readonly owner: Scope,
  ) {
    owner.onClose(() => this.unload());
  }

  /** Starts loading, so that the first run need not wait. */
  preload(): void {
    this.withModel(async () => undefined).catch(() => undefined);
  }

  /** Rejects if loading fails, or if the run fails or passes `limitMs`. */
  run(
    inputs: Parameters<Model['run']>[0],
    limitMs: number,
  ): Promise<Float32Array[]> {
    return this.withModel(model =>
      this.owner.within(limitMs, model.run(inputs)),
    );
  }

  private async withModel<T>(work: (model: Model) => Promise<T>): Promise<T> {
    if (!this.owner.isOpen) throw new Error('The model is no longer wanted');
    const loading = (this.loading ??= this.runtime.load(this.name));
    try {
      return await work(
        await this.owner.within(LOAD_LIMITS_MS[this.name], loading),
      );
    } catch (error) {
      if (this.loading === loading) this.unload();
      throw error;
    }
  }

  private unload(): void {
    this.loading?.then(model => model.dispose()).catch(() => undefined);
    this.loading = null;
  }
}
