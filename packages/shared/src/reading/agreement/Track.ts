// One block followed from frame to frame, and the text of it that is fit to speak.
import type { Block } from '../layout/layOut';
import { holdsPart } from '../text/containment';
import type { Passage } from '../text/Passage';
import { consensus } from './consensus';

const VOTING_FRAMES = 5;
export const CUT_HOLD_MS = 1500;

export type Reading = Pick<Block, 'passage' | 'cut'>;

interface Sighting extends Reading {
  atMs: number;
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

  add({ passage, cut }: Reading, atMs: number): void {
    this.sightings.unshift({ passage, cut, atMs });
    this.sightings.splice(VOTING_FRAMES);
  }

  /** Null while frames disagree, and while a cut block may still grow. */
  agreed(): Reading | null {
    const { cut, atMs } = this.sightings[0];
    const voters = this.sightings.filter(
      sighting =>
        !sighting.cut === !cut ||
        sighting.passage.normalized === this.passage.normalized,
    );
    const passage = consensus(voters.map(voter => voter.passage));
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
      this.fullest = { passage, cut, atMs: voters[1].atMs };
    }
    // The vote lags, so the newest frame may already show more.
    const isGrowing =
      this.passage.normalized.length > this.fullest.passage.normalized.length;
    const hasWaited = atMs - this.fullest.atMs >= CUT_HOLD_MS;
    return hasWaited && !isGrowing ? this.fullest : null;
  }
}
