// A model that answers from the CPU at once, and moves to a delegate only on a
// phone whose CPU proves too slow: a GPU driver is a risk not worth taking for
// a few milliseconds.
import { percentile, type Clock, type Model } from '@forefeel/shared';

import type { Inputs, Interpreter } from './Interpreter';
import { provenDelegate } from './provenDelegate';

const TIMED_RUNS = 30;
/** Slower than this, the radar misses every other frame of the camera. */
const SLOW_RUN_MS = 25;

export class AcceleratedModel implements Model {
  private delegate: Interpreter | null = null;
  /** The CPU's latest times; null once the one trial has begun. */
  private runsMs: number[] | null = [];
  private disposed = false;

  constructor(
    private readonly asset: number,
    private readonly cpu: Interpreter,
    private readonly clock: Clock,
  ) {}

  async run(inputs: Inputs): Promise<Float32Array[]> {
    try {
      if (this.delegate) return await this.delegate.run(inputs);
    } catch {
      this.dropDelegate();
    }
    const startMs = this.clock.now();
    const outputs = await this.cpu.run(inputs);
    this.noteRun(this.clock.now() - startMs);
    return outputs;
  }

  dispose(): void {
    this.disposed = true;
    this.dropDelegate();
    this.cpu.dispose();
  }

  private noteRun(runMs: number): void {
    if (!this.runsMs || this.runsMs.push(runMs) < TIMED_RUNS) return;
    const cpuRunMs = percentile(this.runsMs, 0.5);
    this.runsMs = cpuRunMs > SLOW_RUN_MS ? null : [];
    if (!this.runsMs) void this.tryDelegate(cpuRunMs);
  }

  private async tryDelegate(cpuRunMs: number): Promise<void> {
    const { asset, cpu, clock } = this;
    const trial = provenDelegate({ asset, cpu, cpuRunMs, clock });
    this.delegate = await trial.catch(() => null);
    if (this.disposed) this.dropDelegate();
  }

  private dropDelegate(): void {
    this.delegate?.dispose();
    this.delegate = null;
  }
}
