// One block followed from frame to frame, and the text of it that is fit to speak.
import type { Block } from '../layout/layOut';
import { holdsPart } from '../text/containment';
import type { Passage } from '../text/Passage';
import { consensus } from './consensus';

const VOTING_FRAMES = 5;
const QUORUM = 3;
// A slow engine would lose a passing sign, and its frames share less of their blur.
const SLOW_QUORUM = 2;
const SLOW_FRAME_MS = 400;
export const CUT_HOLD_MS = 1500;

export type Reading = Pick<Block, 'passage' | 'cut'>;

interface Sighting extends Reading {
  atMs: number;
  frame: number;
}

export class Track {
  /** The newest first. */
  private sightings: Sighting[] = [];
  /** The most that has shown of a cut block, and since when. */
  private fullest: Sighting | null = null;

  get passage(): Passage {
    return this.sightings[0].passage;
  }

  get seenAtMs(): number {
    return this.sightings[0].atMs;
  }

  /** `frame` counts the frames that have been read. */
  add({ passage, cut }: Reading, atMs: number, frame: number): void {
    this.sightings = this.sightings.filter(
      old => frame - old.frame < VOTING_FRAMES,
    );
    this.sightings.unshift({ passage, cut, atMs, frame });
  }

  /** Null while frames disagree, and while a cut block may still grow. */
  agreed(): Reading | null {
    const { cut, atMs, frame } = this.sightings[0];
    // A frame that cut some words off has no say on the whole block.
    const voters = this.sightings.filter(
      other =>
        cut ||
        !other.cut ||
        other.passage.words.length >= this.passage.words.length,
    );
    const { frame: firstFrame, atMs: firstAtMs } = voters[voters.length - 1];
    const steps = frame - firstFrame;
    const isSlow = steps < QUORUM && atMs - firstAtMs >= steps * SLOW_FRAME_MS;
    const passage = consensus(
      voters.map(voter => voter.passage),
      isSlow ? SLOW_QUORUM : QUORUM,
    );
    if (!passage) return null;
    if (!cut) {
      this.fullest = null;
      return { passage, cut };
    }

    const known = this.fullest?.passage;
    const isNothingNew =
      known &&
      (known.normalized === passage.normalized ||
        holdsPart(passage, cut)(known));
    if (!this.fullest || !isNothingNew) {
      this.fullest = { ...voters[1], passage, cut };
    }
    // The vote lags, so the newest frame may already show more.
    const isGrowing =
      this.passage.normalized.length > this.fullest.passage.normalized.length;
    const hasWaited = atMs - this.fullest.atMs >= CUT_HOLD_MS;
    return hasWaited && !isGrowing ? this.fullest : null;
  }
}
