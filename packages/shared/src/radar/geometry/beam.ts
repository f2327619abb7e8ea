// The beam: the middle of the picture, and the distance that it reads.
import { percentile } from '../../helpers/numbers';
import type { Size } from '../../services';
import { FLOOR_THICKNESS_M } from './floor';
import type { Plane } from './plane';
import { isDepth, reach, type Scene } from './scene';

/** As shares of the picture. */
export const BEAM: Size = { width: 0.2, height: 0.3 };

const DISTANCE_PERCENTILE = 0.1;
/** What a cell of floor reads as: free space, well beyond any range. */
const FREE_SPACE_M = 10;
/** Open space needs this much of the beam seen; an obstacle needs less. */
const MIN_SHARE_SEEN = 0.4;
const SAME_OBSTACLE_RATIO = 1.15;

export interface Obstacle {
  distanceM: number;
  /** Its cells, as indices into the grid. */
  cells: number[];
}

/** Right and bottom are just outside the beam. */
export function beamBounds({ width, height }: Size) {
  const left = Math.round((width * (1 - BEAM.width)) / 2);
  const top = Math.round((height * (1 - BEAM.height)) / 2);
  return { left, top, right: width - left, bottom: height - top };
}

/** The nearest thing in the beam, at any distance; null if too little is seen. */
export function readBeam(
  scene: Scene,
  floor: Plane | null,
  maxRangeM: number,
): Obstacle | null {
  const { left, top, right, bottom } = beamBounds(scene);
  const cells: number[] = [];
  const distances: number[] = [];
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const cell = row * scene.width + column;
      if (!isDepth(scene.metres[cell])) continue;
      const isFloor =
        floor !== null &&
        floor.dropM - reach(scene, column, row, floor.down) < FLOOR_THICKNESS_M;
      cells.push(cell);
      distances.push(isFloor ? FREE_SPACE_M : scene.metres[cell]);
    }
  }
  const shareSeen = cells.length / ((right - left) * (bottom - top));
  if (!(shareSeen >= DISTANCE_PERCENTILE)) return null;
  const distanceM = percentile(distances, DISTANCE_PERCENTILE);
  if (distanceM > maxRangeM && shareSeen < MIN_SHARE_SEEN) return null;
  return {
    distanceM,
    cells: cells.filter(
      (_, index) => distances[index] <= distanceM * SAME_OBSTACLE_RATIO,
    ),
  };
}
