// Follows what the beam has found once it slides above or below the beam, as a
// table or a low box does when the user comes near.
import { percentile } from '../../helpers/numbers';
import { longestStepM } from '../tracking/approach';
import { beamBounds, type Obstacle } from './beam';
import { FLOOR_THICKNESS_M } from './floor';
import { forwardOf, type Plane } from './plane';
import { Reckoning } from './Reckoning';
import { isDepth, reach, type Scene } from './scene';

const HEADROOM_M = 2;
/** Enough for a sign above the beam, too little for the lintel over a jamb. */
const MAX_CLIMB_M = 0.4;
const FORGET_AFTER_MS = 500;
/** How much a distance may change between frames through noise alone. */
const NOISE_SHARE = 0.25;
const MIN_SHARE_OF_COLUMNS = 0.015;
/** The model blurs a thing into its background, so only its core is near. */
const NEAR_SIDE_PERCENTILE = 0.05;
/** The top and bottom of the picture, each as a share of its height. */
const EDGE_SHARE = 0.06;
const FULL_BEAM_SHARE = 0.8;
const ONE_FACE_RATIO = 1.15;

/** A cell that the user could walk into. */
interface Spot {
  cell: number;
  aheadM: number;
  heightM: number;
}

interface Trail {
  aheadM: number;
  /** Nothing higher is taken for the same obstacle. */
  topM: number;
  timestampMs: number;
}

function inTheWay(scene: Scene, ground: Plane): Spot[] {
  const { left, right } = beamBounds(scene);
  const forward = forwardOf(ground.down);
  const spots: Spot[] = [];
  for (let row = 0; row < scene.height; row++) {
    for (let column = left; column < right; column++) {
      const cell = row * scene.width + column;
      if (!isDepth(scene.metres[cell])) continue;
      const heightM = ground.dropM - reach(scene, column, row, ground.down);
      if (heightM < FLOOR_THICKNESS_M || heightM > HEADROOM_M) continue;
      const aheadM = reach(scene, column, row, forward);
      if (aheadM > 0) spots.push({ cell, aheadM, heightM });
    }
  }
  return spots;
}

function ranked(spots: Spot[], by: 'aheadM' | 'heightM', share: number) {
  return percentile(
    spots.map(spot => spot[by]),
    share,
  );
}

/** Whether the obstacle's near side runs out of the picture's top or bottom. */
function isCutOff(nearSide: Spot[], scene: Scene): boolean {
  const atEdge = nearSide.filter(({ cell }) => {
    const down = cell / scene.metres.length;
    return down < EDGE_SHARE || down > 1 - EDGE_SHARE;
  });
  return atEdge.length > 0.8 * nearSide.length;
}

/** Whether it is one face across the whole beam, as a wall is. */
function fillsBeam({ cells }: Obstacle, scene: Scene): boolean {
  const { left, top, right, bottom } = beamBounds(scene);
  return cells.length >= FULL_BEAM_SHARE * (right - left) * (bottom - top);
}

export class Follower {
  private trail: Trail | null = null;
  /**
   * The followed thing fills the beam, so it has not slid out of it. To look
   * for it elsewhere would creep down a wall and along a misjudged floor.
   */
  private isFacing = false;
  private readonly reckoning = new Reckoning();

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
    const spots = inTheWay(scene, ground);
    const foundCells = new Set(found?.cells);
    const followed = this.findAgain(scene, spots, foundCells, timestampMs);
    const foundSpots = spots.filter(({ cell }) => foundCells.has(cell));
    this.isFacing =
      found !== null &&
      fillsBeam(found, scene) &&
      (this.isFacing ||
        !followed ||
        found.distanceM <= followed.distanceM * ONE_FACE_RATIO);
    if (foundSpots.length > 0) {
      const aheadM = ranked(foundSpots, 'aheadM', 0.5);
      const topM = ranked(foundSpots, 'heightM', 0.5) + MAX_CLIMB_M;
      if (this.isFacing || !followed || aheadM < followed.distanceM) {
        this.trail = { aheadM, topM, timestampMs };
      }
    }
    return this.isFacing ? found : followed;
  }

  private findAgain(
    scene: Scene,
    spots: Spot[],
    foundCells: Set<number>,
    timestampMs: number,
  ): Obstacle | null {
    const { trail, reckoning } = this;
    if (!trail) return null;
    const elapsedMs = timestampMs - trail.timestampMs;
    const slackM = trail.aheadM * NOISE_SHARE + longestStepM(elapsedMs);
    const same = spots.filter(
      ({ aheadM, heightM }) =>
        heightM <= trail.topM && Math.abs(aheadM - trail.aheadM) <= slackM,
    );
    const { left, right } = beamBounds(scene);
    const fewest = MIN_SHARE_OF_COLUMNS * (right - left) * scene.height;
    if (elapsedMs < 0 || elapsedMs > FORGET_AFTER_MS || same.length < fewest) {
      return reckoning.unseen(timestampMs);
    }

    const distanceM = ranked(same, 'aheadM', NEAR_SIDE_PERCENTILE);
    this.trail = { ...trail, aheadM: distanceM, timestampMs };
    const seen = { distanceM, cells: same.map(({ cell }) => cell) };
    const nearSide = same.filter(({ aheadM }) => aheadM <= distanceM);
    const isInBeam = same.some(({ cell }) => foundCells.has(cell));
    return !isInBeam && isCutOff(nearSide, scene)
      ? reckoning.cutOff(seen, timestampMs)
      : reckoning.whole(seen, timestampMs);
  }
}
