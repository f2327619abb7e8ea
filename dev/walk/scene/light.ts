// The light that falls on a point: from the windows, from the ceiling lamps and
// from all around, less what is in the way. It is worked out once, so that a
// frame costs no more than two texture look-ups a pixel.
import { Vector3 } from 'three';

import { ROOM } from '../layout';
import { CEILING_LAMPS, WINDOW, WINDOWS_Z_M } from './fittings';
import type { Shadows } from './Shadows';

const AMBIENT = new Vector3(0.5, 0.48, 0.45);
const DAYLIGHT = new Vector3(2.1, 2.25, 2.5);
const LAMPLIGHT = new Vector3(2.3, 2.1, 1.8);
/** Things farther off than this take away no ambient light. */
const AMBIENT_REACH_M = 0.8;
const AMBIENT_RAYS = 40;
const OFF_SURFACE_M = 0.004;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Points spread over a square, so that a wide source casts a soft shadow. */
const SPREAD = [
  [-0.4, -0.2],
  [-0.2, 0.4],
  [0, 0],
  [0.2, -0.4],
  [0.4, 0.2],
];

const SOURCES = SPREAD.flatMap(([across, up]) => [
  ...WINDOWS_Z_M.map(zM => ({
    at: new Vector3(
      0.15,
      WINDOW.sillM + (0.5 + up) * WINDOW.heightM,
      zM + across * WINDOW.widthM,
    ),
    facing: new Vector3(1, -0.3, 0).normalize(),
    colour: DAYLIGHT,
  })),
  ...CEILING_LAMPS.map(({ xM, zM }) => ({
    at: new Vector3(xM + across, ROOM.heightM - 0.3, zM + up),
    facing: new Vector3(0, -1, 0),
    colour: LAMPLIGHT,
  })),
]);

const ALL_AROUND = Array.from({ length: AMBIENT_RAYS }, (_, index) =>
  new Vector3().setFromSphericalCoords(
    1,
    Math.acos(1 - (2 * index + 1) / AMBIENT_RAYS),
    index * GOLDEN_ANGLE,
  ),
);

function openness(shadows: Shadows, from: Vector3, normal: Vector3): number {
  let [open, all] = [0, 0];
  for (const direction of ALL_AROUND) {
    const weight = direction.dot(normal);
    if (weight <= 0) continue;
    open += weight * shadows.freeRunM(from, direction, AMBIENT_REACH_M);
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
  const light = AMBIENT.clone().multiplyScalar(
    0.1 + 0.9 * openness(shadows, from, normal),
  );
  const toSource = new Vector3();
  for (const { at, facing, colour } of SOURCES) {
    const distanceM = toSource.subVectors(at, from).length();
    const received = toSource.normalize().dot(normal);
    const sent = 0.3 - 0.7 * toSource.dot(facing);
    if (received <= 0 || sent <= 0) continue;
    if (shadows.freeRunM(from, toSource, distanceM) < distanceM) continue;
    const share = (received * sent) / (distanceM ** 2 + 0.6) / SPREAD.length;
    light.addScaledVector(colour, share);
  }
  return light.toArray().map(exposed);
}
