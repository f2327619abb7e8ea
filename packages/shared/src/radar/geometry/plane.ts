// Least-squares planes. A plane is linear in inverse depth, where a depth
// map's errors are most even.
import type { Vector } from '../../services';

/** The points whose reach along `down` is `dropM`. */
export interface Plane {
  down: Vector;
  dropM: number;
}

/** The way down for an upright phone that faces the horizon. */
export const LEVEL_DOWN: Vector = { x: 0, y: 1, z: 0 };

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** The way the camera faces, along the ground. */
export function forwardOf({ x, y, z }: Vector): Vector {
  const length = Math.sqrt(1 - z * z);
  return { x: (-z * x) / length, y: (-z * y) / length, z: length };
}

/** Null when the points lie along a line in the picture. */
export function fitPlane(points: readonly Vector[]): Plane | null {
  let meanU = 0;
  let meanV = 0;
  let meanW = 0;
  for (const { x, y, z } of points) {
    meanU += x / z / points.length;
    meanV += y / z / points.length;
    meanW += 1 / z / points.length;
  }
  const sums = { uu: 0, uv: 0, vv: 0, uw: 0, vw: 0 };
  for (const { x, y, z } of points) {
    const u = x / z - meanU;
    const v = y / z - meanV;
    const w = 1 / z - meanW;
    sums.uu += u * u;
    sums.uv += u * v;
    sums.vv += v * v;
    sums.uw += u * w;
    sums.vw += v * w;
  }
  const determinant = sums.uu * sums.vv - sums.uv * sums.uv;
  if (!(determinant > 1e-6)) return null;
  const a = (sums.uw * sums.vv - sums.vw * sums.uv) / determinant;
  const b = (sums.vw * sums.uu - sums.uw * sums.uv) / determinant;
  const c = meanW - a * meanU - b * meanV;
  const dropM = 1 / Math.hypot(a, b, c);
  return { down: { x: a * dropM, y: b * dropM, z: c * dropM }, dropM };
}
