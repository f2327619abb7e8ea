// A model that loads when it is first run, loads afresh after any failure, and
// gives its memory back when its owner closes.
import type { Scope } from '../helpers/Scope';
import type { Model, ModelName, ModelRuntime } from '../services';

const LOAD_LIMIT_MS = 20_000;

export class LazyModel {
  private loading: Promise<Model> | null = null;

  constructor(
    private readonly runtime: ModelRuntime,
    private readonly name: ModelName,
    private readonly owner: Scope,
  ) {
    owner.onClose(() => this.unload());
  }

  /** Rejects if loading fails, or if the run fails or passes `limitMs`. */
  async run(
    inputs: Parameters<Model['run']>[0],
    limitMs: number,
  ): Promise<Float32Array[]> {
    if (!this.owner.isOpen) throw new Error('The model is no longer wanted');
    const loading = (this.loading ??= this.runtime.load(this.name));
    try {
      const model = await this.owner.within(LOAD_LIMIT_MS, loading);
      return await this.owner.within(limitMs, model.run(inputs));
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
