// Finds the floor, so that a phone tipped down does not tick at bare ground.
// In any doubt there is no floor, and every cell counts as an obstacle.
import { percentile, toRadians } from '../../helpers/numbers';
import type { Vector } from '../../services';
import { dot, fitPlane, type Plane } from './plane';
import { isDepth, reach, type Scene } from './scene';

/** Anything lower is part of the floor. */
export const FLOOR_THICKNESS_M = 0.12;
/** A phone is held 0.9 to 1.6 m up; a table top is nearer than that. */
export const MIN_DROP_M = 0.85;
const MAX_DROP_M = 1.65;

const SAMPLES_A_SIDE = 20;
const MAX_FITTED_DEPTH_M = 8;
const BAND_M = 0.04;
const ON_PLANE_M = 0.06;
const MIN_SHARE_OF_VIEW = 0.06;
const MIN_AGREEMENT = Math.cos(toRadians(10));
const REFITS = 2;
/** Deeper than a kerb. Little of the view can lie that far under a floor. */
const UNDER_M = 0.18;
const MAX_SHARE_UNDER = 0.1;
/** Farther out, the model's error alone can put a floor's cells under it. */
const UNDER_PER_M = 0.07;
/** The picture's lowest fifth, across its middle half, is at the user's feet. */
const FEET = { height: 0.2, width: 0.5 };
const MIN_SHARE_AT_FEET = 0.7;
const MAX_DRIFT = 0.35;

/** The ways down that are tried when gravity is unknown. */
const LIKELY_DOWNS = [0, 6, 12, 18, 24, 30, 36].map(pitchDeg => ({
  x: 0,
  y: Math.cos(toRadians(pitchDeg)),
  z: Math.sin(toRadians(pitchDeg)),
}));

function samplePoints(scene: Scene): Vector[] {
  const points: Vector[] = [];
  for (let down = 0.5; down < SAMPLES_A_SIDE; down++) {
    const row = Math.floor((down * scene.height) / SAMPLES_A_SIDE);
    for (let across = 0.5; across < SAMPLES_A_SIDE; across++) {
      const column = Math.floor((across * scene.width) / SAMPLES_A_SIDE);
      const z = scene.metres[row * scene.width + column];
      if (!isDepth(z)) continue;
      points.push({
        x: z * scene.columnSlopes[column],
        y: z * scene.rowSlopes[row],
        z,
      });
    }
  }
  return points;
}

/** The level, at a floor's distance below the phone, with most points on it. */
function fullestLevel(points: readonly Vector[], down: Vector) {
  const bands = new Array<number>(
    Math.round((MAX_DROP_M - MIN_DROP_M) / BAND_M),
  ).fill(0);
  for (const point of points) {
    const band = Math.floor((dot(point, down) - MIN_DROP_M) / BAND_M);
    if (band >= 0 && band < bands.length) bands[band]++;
  }
  let best = { down, dropM: 0, count: 0 };
  for (let band = 1; band < bands.length; band++) {
    const count = bands[band - 1] + bands[band];
    if (count > best.count) {
      best = { down, dropM: MIN_DROP_M + band * BAND_M, count };
    }
  }
  return best;
}

function isOn({ down, dropM }: Plane, point: Vector): boolean {
  return Math.abs(dot(point, down) - dropM) <= ON_PLANE_M;
}

/** A desk top can pass for a floor, but the real one shows beneath it. */
function isLowest({ down, dropM }: Plane, points: readonly Vector[]): boolean {
  const under = points.filter(
    point =>
      dot(point, down) - dropM > Math.max(UNDER_M, UNDER_PER_M * point.z),
  );
  return under.length <= MAX_SHARE_UNDER * SAMPLES_A_SIDE ** 2;
}

/** Without gravity, any slope of furniture fits a plane. A floor also reaches the user. */
function reachesFeet(
  plane: Plane,
  points: readonly Vector[],
  scene: Scene,
): boolean {
  const beside = -scene.columnSlopes[0] * FEET.width;
  const below = -scene.rowSlopes[0] * (1 - 2 * FEET.height);
  const atFeet = points.filter(
    ({ x, y, z }) => Math.abs(x) <= beside * z && y >= below * z,
  );
  const onPlane = atFeet.filter(point => isOn(plane, point));
  return onPlane.length > MIN_SHARE_AT_FEET * atFeet.length;
}

/**
 * How far down a floor that could not be fitted should be. The model's scale
 * drifts between frames, so what lies near that level at the bottom of the
 * picture counts for more than the memory.
 */
export function likelyDropM(scene: Scene, { down, dropM }: Plane): number {
  const row = scene.height - 1;
  const dropsM = scene.columnSlopes
    .map((_, column) => reach(scene, column, row, down))
    .filter(isDepth);
  const lowestM = dropsM.length ? percentile(dropsM, 0.8) : 0;
  const isFloorDeep = lowestM >= dropM * (1 - MAX_DRIFT);
  return isFloorDeep ? Math.min(lowestM, dropM) : dropM;
}

export function findFloor(scene: Scene, gravity: Vector | null): Plane | null {
  const everything = samplePoints(scene);
  const points = everything.filter(({ z }) => z <= MAX_FITTED_DEPTH_M);
  const guess = (gravity ? [gravity] : LIKELY_DOWNS)
    .map(down => fullestLevel(points, down))
    .reduce((best, level) => (level.count > best.count ? level : best));

  let floor: Plane = guess;
  for (let refit = 0; refit < REFITS; refit++) {
    const onFloor = points.filter(point => isOn(floor, point));
    const enough = onFloor.length >= MIN_SHARE_OF_VIEW * SAMPLES_A_SIDE ** 2;
    const fitted = enough ? fitPlane(onFloor) : null;
    if (!fitted) return null;
    floor = fitted;
  }
  const isLevel = dot(floor.down, guess.down) >= MIN_AGREEMENT;
  const isUnderfoot = floor.dropM >= MIN_DROP_M && floor.dropM <= MAX_DROP_M;
  const isFloor =
    isLevel &&
    isUnderfoot &&
    isLowest(floor, everything) &&
    (gravity !== null || reachesFeet(floor, points, scene));
  return isFloor ? floor : null;
}
