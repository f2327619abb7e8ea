// A mode's hold on the camera. It lends out the newest frame, and opens the
// camera again, with its torch and rate, after any failure.
import { attempt } from '../helpers/attempt';
import type { Scope } from '../helpers/Scope';
import type { Camera, Frame } from '../services';
import { FreshFeed } from './FreshFeed';
import { Freshness } from './Freshness';
import type { Mode } from './mode';

const REOPEN_PAUSE_MS = 250;

interface Loan {
  frame: Promise<Frame>;
  borrowers: number;
}

export class Viewfinder {
  private readonly freshness = new Freshness();
  private feed: FreshFeed | null = null;
  private awaited: Loan | null = null;
  private halfRate = false;
  private torchLit = false;

  constructor(
    private readonly camera: Camera,
    private readonly mode: Mode,
    private readonly scope: Scope,
  ) {}

  /**
   * Lends `work` the next frame for at most `limitMs`. Rejects when no fresh
   * frame comes, when `work` fails or overruns, and when the mode is left.
   */
  async look<T>(
    limitMs: number,
    work: (frame: Frame) => Promise<T>,
  ): Promise<T> {
    const loan = (this.awaited ??= { frame: this.capture(), borrowers: 0 });
    loan.borrowers++;
    let frame: Frame;
    try {
      frame = await loan.frame;
    } finally {
      if (this.awaited === loan) this.awaited = null;
    }
    try {
      return await this.scope.within(limitMs, work(frame));
    } finally {
      if (--loan.borrowers === 0) attempt(() => frame.release());
    }
  }

  setHalfRate(halved: boolean): void {
    this.halfRate = halved;
    attempt(() => this.feed?.source.setHalfRate(halved));
  }

  /** Rejects when the camera has no torch. */
  async lightTorch(): Promise<void> {
    await this.openFeed().source.lightTorch();
    this.torchLit = true;
  }

  private async capture(): Promise<Frame> {
    try {
      return await this.openFeed().next();
    } catch (error) {
      await this.scope.sleep(REOPEN_PAUSE_MS);
      throw error;
    }
  }

  private openFeed(): FreshFeed {
    if (!this.scope.isOpen) throw new Error('The mode was left');
    if (this.feed) return this.feed;
    const feed = new FreshFeed(
      this.camera.open(this.mode),
      this.scope.child(),
      this.freshness,
    );
    this.feed = feed;
    feed.scope.onClose(() => (this.feed = null));
    feed.source.setHalfRate(this.halfRate);
    if (this.torchLit) feed.source.lightTorch().catch(() => undefined);
    return feed;
  }
}
