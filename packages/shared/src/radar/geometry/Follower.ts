// Follows what the beam has found once it slides above or below the beam, as a
// table or a low box does when the user comes near.
import { percentile } from '../../helpers/numbers';
import type { Vector } from '../../services';
import { beamBounds, type Obstacle } from './beam';
import { FLOOR_THICKNESS_M } from './floor';
import type { Plane } from './plane';
import { isDepth, reach, type Scene } from './scene';

const HEADROOM_M = 2;
const FORGET_AFTER_MS = 500;
const MAX_SPEED_M_PER_MS = 2.2 / 1000;
/** How much a distance may change between frames through noise alone. */
const NOISE_SHARE = 0.12;
const MIN_SHARE_OF_COLUMNS = 0.015;
const NEAR_SIDE_PERCENTILE = 0.2;

/** The way the camera faces, along the ground. */
function forwardOf({ x, y, z }: Vector): Vector {
  const length = Math.sqrt(1 - z * z);
  return { x: (-z * x) / length, y: (-z * y) / length, z: length };
}

/** Distance along the ground of each cell that the user could walk into. */
function inTheWay(scene: Scene, ground: Plane): Map<number, number> {
  const { left, right } = beamBounds(scene);
  const forward = forwardOf(ground.down);
  const ahead = new Map<number, number>();
  for (let row = 0; row < scene.height; row++) {
    for (let column = left; column < right; column++) {
      const cell = row * scene.width + column;
      if (!isDepth(scene.metres[cell])) continue;
      const heightM = ground.dropM - reach(scene, column, row, ground.down);
      if (heightM < FLOOR_THICKNESS_M || heightM > HEADROOM_M) continue;
      const aheadM = reach(scene, column, row, forward);
      if (aheadM > 0) ahead.set(cell, aheadM);
    }
  }
  return ahead;
}

export class Follower {
  private last: { aheadM: number; timestampMs: number } | null = null;

  /**
   * Where the obstacle of earlier frames is now. `found` is what the beam has
   * within range in this frame, which is followed from the next one on.
   */
  follow(
    scene: Scene,
    ground: Plane,
    found: Obstacle | null,
    timestampMs: number,
  ): Obstacle | null {
    const ahead = inTheWay(scene, ground);
    const followed = this.findAgain(scene, ahead, timestampMs);
    const foundAhead = found?.cells.flatMap(cell => ahead.get(cell) ?? []);
    const aheadM = Math.min(
      followed?.distanceM ?? Infinity,
      foundAhead?.length ? percentile(foundAhead, 0.5) : Infinity,
    );
    if (aheadM < Infinity) this.last = { aheadM, timestampMs };
    return followed;
  }

  private findAgain(
    scene: Scene,
    ahead: Map<number, number>,
    timestampMs: number,
  ): Obstacle | null {
    const { last } = this;
    if (!last) return null;
    const elapsedMs = timestampMs - last.timestampMs;
    if (elapsedMs < 0 || elapsedMs > FORGET_AFTER_MS) return null;
    const slackM = last.aheadM * NOISE_SHARE + elapsedMs * MAX_SPEED_M_PER_MS;
    const cells: number[] = [];
    const distances: number[] = [];
    ahead.forEach((aheadM, cell) => {
      if (Math.abs(aheadM - last.aheadM) > slackM) return;
      cells.push(cell);
      distances.push(aheadM);
    });
    const { left, right } = beamBounds(scene);
    return cells.length >= MIN_SHARE_OF_COLUMNS * (right - left) * scene.height
      ? { distanceM: percentile(distances, NEAR_SIDE_PERCENTILE), cells }
      : null;
  }
}
