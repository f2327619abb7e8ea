// One run of the camera that gives only fresh frames: it passes over those
// whose timestamp is old or unchanged, and fails when no good one comes.
import type { Scope } from '../helpers/Scope';
import type { CameraFeed, Frame } from '../services';

const FIRST_FRAME_LIMIT_MS = 4000;
const FRAME_LIMIT_MS = 1500;
const MAX_AGE_MS = 500;
const STALE_PAUSE_MS = 10;

export class FreshFeed {
  private lastTimestampMs: number | null = null;
  // The camera has its own clock; the quickest delivery so far ties it to ours.
  private leastDelayMs = Infinity;

  constructor(
    readonly source: CameraFeed,
    readonly scope: Scope,
  ) {
    scope.onClose(() => source.close());
  }

  /** Closes the feed when it rejects. */
  async next(): Promise<Frame> {
    const limitMs =
      this.lastTimestampMs === null ? FIRST_FRAME_LIMIT_MS : FRAME_LIMIT_MS;
    const fresh = this.waitForFresh();
    try {
      return await this.scope.within(limitMs, fresh);
    } catch (error) {
      this.scope.close();
      fresh.then(late => late.release()).catch(() => undefined);
      throw error;
    }
  }

  private async waitForFresh(): Promise<Frame> {
    while (this.scope.isOpen) {
      const frame = await this.source.next();
      if (this.accept(frame.timestampMs)) return frame;
      frame.release();
      await this.scope.sleep(STALE_PAUSE_MS);
    }
    throw new Error('The camera was closed');
  }

  private accept(timestampMs: number): boolean {
    if (!(timestampMs > (this.lastTimestampMs ?? -Infinity))) return false;
    const delayMs = this.scope.now() - timestampMs;
    this.lastTimestampMs = timestampMs;
    this.leastDelayMs = Math.min(this.leastDelayMs, delayMs);
    return delayMs - this.leastDelayMs <= MAX_AGE_MS;
  }
}
