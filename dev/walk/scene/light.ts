// The light that falls on a point: from the windows, from the ceiling lamps and
// from all around, less what is in the way. It is worked out once, so that a
// frame costs no more than two texture look-ups a pixel.
import { Box3, Vector3 } from 'three';

import { ROOM } from '../layout';
import { CEILING_LAMPS, WINDOW, WINDOWS_Z_M } from './fittings';
import { freeRunM, type Shadows } from './Shadows';

const AMBIENT = new Vector3(0.46, 0.44, 0.41);
const DAYLIGHT = new Vector3(3.6, 3.9, 4.3);
const LAMPLIGHT = new Vector3(3.9, 3.6, 3.2);
/** Things farther off than this take away no ambient light. */
const AMBIENT_REACH_M = 0.8;
const AMBIENT_RAYS = 40;
const OFF_SURFACE_M = 0.004;
/** Keeps the ends of the skirting out of the dark behind its corners. */
const OFF_WALL_M = 0.022;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Points spread over a square, so that a wide source casts a soft shadow. */
const SPREAD = [
  [-0.4, -0.2],
  [-0.2, 0.4],
  [0, 0],
  [0.2, -0.4],
  [0.4, 0.2],
];

const INSIDE_ROOM = new Box3(
  new Vector3(),
  new Vector3(ROOM.widthM, ROOM.heightM, ROOM.lengthM),
).expandByScalar(-OFF_WALL_M);

function source(
  colour: Vector3,
  facing: Vector3,
  pointAt: (across: number, up: number) => number[],
) {
  const points = SPREAD.map(
    ([across, up]) => new Vector3(...pointAt(across, up)),
  );
  return { colour, facing, points, bounds: new Box3().setFromPoints(points) };
}

const SOURCES = [
  ...WINDOWS_Z_M.map(zM =>
    source(DAYLIGHT, new Vector3(1, -0.3, 0).normalize(), (across, up) => [
      0.15,
      WINDOW.sillM + (0.5 + up) * WINDOW.heightM,
      zM + across * WINDOW.widthM,
    ]),
  ),
  ...CEILING_LAMPS.map(({ xM, zM }) =>
    source(LAMPLIGHT, new Vector3(0, -1, 0), (across, up) => [
      xM + across,
      ROOM.heightM - 0.3,
      zM + up,
    ]),
  ),
];

const ALL_AROUND = Array.from({ length: AMBIENT_RAYS }, (_, index) =>
  new Vector3().setFromSphericalCoords(
    1,
    Math.acos(1 - (2 * index + 1) / AMBIENT_RAYS),
    index * GOLDEN_ANGLE,
  ),
);

const region = new Box3();
const toSource = new Vector3();

function openness(shadows: Shadows, from: Vector3, normal: Vector3): number {
  region.set(from, from).expandByScalar(AMBIENT_REACH_M);
  const casters = shadows.castersOn(from, region);
  let open = 0;
  let all = 0;
  for (const way of ALL_AROUND) {
    const weight = way.dot(normal);
    if (weight <= 0) continue;
    open += weight * Math.min(AMBIENT_REACH_M, freeRunM(from, way, casters));
    all += weight * AMBIENT_REACH_M;
  }
  return all && open / all;
}

/** As a camera records it: highlights roll off, and gamma is applied. */
function exposed(light: number): number {
  return (1 - Math.exp(-1.5 * light)) ** (1 / 2.2);
}

/** Red, green and blue from 0 to 1, to multiply a surface's own colour by. */
export function lightAt(
  shadows: Shadows,
  point: Vector3,
  normal: Vector3,
): number[] {
  const from = point.clone().addScaledVector(normal, OFF_SURFACE_M);
  INSIDE_ROOM.clampPoint(from, from);
  const light = AMBIENT.clone().multiplyScalar(
    0.1 + 0.9 * openness(shadows, from, normal),
  );
  for (const { colour, facing, points, bounds } of SOURCES) {
    region.copy(bounds).expandByPoint(from);
    const casters = shadows.castersOn(from, region);
    for (const at of points) {
      const distanceM = toSource.subVectors(at, from).length();
      const received = toSource.divideScalar(distanceM).dot(normal);
      const sent = 0.3 - 0.7 * toSource.dot(facing);
      if (received <= 0 || sent <= 0) continue;
      if (freeRunM(from, toSource, casters) < distanceM) continue;
      const share = (received * sent) / (distanceM * distanceM + 0.6);
      light.addScaledVector(colour, share / points.length);
    }
  }
  return light.toArray().map(exposed);
}
