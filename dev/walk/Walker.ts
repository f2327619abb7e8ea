// The person who carries the phone through the built-in walk. Its place follows
// from the clock, so it walks at the same speed however few frames are drawn.
import { clamp, Store, type Clock } from '@forefeel/shared';

import { FIRST_SPOT, SPOTS, type Pose, type Spot } from './layout';
import { clearanceM, shifted } from './obstacles';
import type { Leg, Move } from './pace';
import { tourLegs } from './tour';

export const NEAREST_APPROACH_M = 0.25;
const MAX_TILT_DEG = 70;
const LONGEST_STEP_M = 0.05;

export interface Stance extends Pose {
  /** The hand rises and sways with each stride. */
  walkedM: number;
}

export class Walker {
  readonly touring = new Store(false);
  private present: Stance = { ...SPOTS[FIRST_SPOT].pose, walkedM: 0 };
  private legs: Leg[] = [];
  private repeated: readonly Leg[] = [];
  private legSpentMs = 0;
  private updatedMs = 0;

  constructor(private readonly clock: Clock) {}

  /** The same object for as long as the walker has not moved. */
  stance(): Stance {
    const nowMs = this.clock.now();
    let leftMs = nowMs - this.updatedMs;
    this.updatedMs = nowMs;
    while (this.legs.length > 0) {
      const { move, durationMs } = this.legs[0];
      const neededMs = durationMs - this.legSpentMs;
      this.step(move, durationMs ? Math.min(leftMs, neededMs) / durationMs : 1);
      if (leftMs < neededMs) {
        this.legSpentMs += leftMs;
        break;
      }
      leftMs -= neededMs;
      this.legSpentMs = 0;
      this.legs.shift();
      if (this.legs.length === 0) this.legs = [...this.repeated];
    }
    return this.present;
  }

  goTo(spot: Spot): void {
    this.stop();
    this.present = { ...SPOTS[spot].pose, walkedM: 0 };
  }

  walk(leg: Leg): void {
    this.plan([leg], []);
  }

  /** Makes the move each second, until told otherwise. */
  keepMoving(move: Move): void {
    const legs = [{ move, durationMs: 1000 }];
    this.plan(legs, legs);
  }

  startTour(): void {
    const legs = tourLegs();
    this.goTo(FIRST_SPOT);
    this.plan(legs, legs);
    this.touring.set(true);
  }

  stop(): void {
    this.plan([], []);
  }

  private plan(legs: readonly Leg[], repeated: readonly Leg[]): void {
    this.stance();
    this.legs = [...legs];
    this.repeated = repeated;
    this.legSpentMs = 0;
    this.touring.set(false);
  }

  private step(move: Move, share: number): void {
    const { forwardM = 0, rightM = 0, turnDeg = 0, tiltDeg = 0 } = move;
    if (share * turnDeg || share * tiltDeg) {
      const tipDeg = this.present.tiltDeg + share * tiltDeg;
      this.present = {
        ...this.present,
        headingDeg: this.present.headingDeg + share * turnDeg,
        tiltDeg: clamp(tipDeg, -MAX_TILT_DEG, MAX_TILT_DEG),
      };
    }
    const lengthM = share * Math.hypot(forwardM, rightM);
    const steps = Math.ceil(lengthM / LONGEST_STEP_M);
    const part = share / steps;
    for (let step = 0; step < steps; step++) {
      const next = shifted(this.present, part * forwardM, part * rightM);
      if (clearanceM(next) < NEAREST_APPROACH_M) return;
      this.present = { ...next, walkedM: next.walkedM + lengthM / steps };
    }
  }
}
