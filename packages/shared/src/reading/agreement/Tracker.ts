// Follows blocks across frames, through a few in which they are missed.
import { pairUp } from './pairUp';
import { Track, type Reading } from './Track';

// A block is gone after both, so that a slow engine may miss it once too.
const GONE_AFTER_MS = 1500;
const GONE_AFTER_FRAMES = 2;

export class Tracker {
  private tracks: Track[] = [];
  private frames = 0;
  private readonly frameTimesMs: number[] = [];

  /** Whether something last seen then has been in view ever since. */
  isRecent(seenAtMs: number): boolean {
    const times = this.frameTimesMs;
    return (
      seenAtMs >= Math.min(times[0] - GONE_AFTER_MS, times[times.length - 1])
    );
  }

  /** The track of each block, in the same order. */
  follow(blocks: readonly Reading[], nowMs: number): Track[] {
    this.frames++;
    this.frameTimesMs.unshift(nowMs);
    this.frameTimesMs.splice(GONE_AFTER_FRAMES + 1);
    this.tracks = this.tracks.filter(track => this.isRecent(track.seenAtMs));
    const pairs = pairUp(blocks, this.tracks);
    return blocks.map(block => {
      const track = pairs.get(block) ?? new Track();
      if (!pairs.has(block)) this.tracks.push(track);
      track.add(block, nowMs, this.frames);
      return track;
    });
  }
}
