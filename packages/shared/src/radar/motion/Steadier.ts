// Takes each of the user's steps off the distance. The model's reading of a
// pole or a chair can stall once its foot has left the picture.
import type { RawReading } from '../reading';
import type { Step } from './ScaleKeeper';

/** A reading further than this from the expected one is of something else. */
const SAME_THING_RATIO = 1.4;
const NEARER_WITHIN_MS = 70;
const FARTHER_WITHIN_MS = 400;

export class Steadier {
  private distanceM = Infinity;

  steady(
    { rawM, label }: { rawM: number; label: RawReading['label'] },
    step: Step | null,
  ): number {
    const earlierM = this.distanceM;
    this.distanceM = rawM;
    // A person may be walking away as fast as the user follows.
    if (!step || label === 'person') return rawM;
    const ratio = rawM / (earlierM - step.metres);
    if (ratio < SAME_THING_RATIO && ratio > 1 / SAME_THING_RATIO) {
      const spanMs = ratio < 1 ? NEARER_WITHIN_MS : FARTHER_WITHIN_MS;
      this.distanceM /= ratio ** Math.exp(-step.elapsedMs / spanMs);
    }
    return this.distanceM;
  }
}
