// One run of the camera that gives only fresh frames: it passes over those
// whose timestamp is old or unchanged, and fails when no good one comes.
import type { Scope } from '../helpers/Scope';
import type { CameraFeed, Frame } from '../services';
import type { Freshness } from './Freshness';

const FIRST_FRAME_LIMIT_MS = 4000;
const FRAME_LIMIT_MS = 1500;
const STALE_PAUSE_MS = 10;

export class FreshFeed {
  private hasStarted = false;

  constructor(
    readonly source: CameraFeed,
    readonly scope: Scope,
    private readonly freshness: Freshness,
  ) {
    scope.onClose(() => source.close());
  }

  /** Closes the feed when it rejects. */
  async next(): Promise<Frame> {
    const limitMs = this.hasStarted ? FRAME_LIMIT_MS : FIRST_FRAME_LIMIT_MS;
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
      this.hasStarted = true;
      if (this.freshness.accept(frame.timestampMs, this.scope.now())) {
        return frame;
      }
      frame.release();
      await this.scope.sleep(STALE_PAUSE_MS);
    }
    throw new Error('The camera was closed');
  }
}
