// Which way is up. The screen is always portrait, but a phone may be held
// sideways or hang upside down on a lanyard.
import type { Size, Vector } from '@forefeel/shared';

/** The share of gravity along a side that makes it the bottom: about 50 degrees. */
const TURNED_FROM = 0.75;
/** A sensor that is missing, or has not reported yet, reads zero. */
const LEAST_GRAVITY_MPS2 = 1;

/** From the sensor's axes (y up the screen, z out of it) to the back camera's. */
export function cameraGravity({ x, y, z }: Vector): Vector | null {
  const length = Math.hypot(x, y, z);
  if (!(length >= LEAST_GRAVITY_MPS2)) return null;
  return { x: x / length, y: -y / length, z: -z / length };
}

/** The clockwise quarter turns that bring the ground to a picture's bottom. */
export function turnsToUpright(gravity: Vector | null): number {
  if (!gravity) return 0;
  const towardEachSide = [gravity.y, gravity.x, -gravity.y, -gravity.x];
  return Math.max(
    0,
    towardEachSide.findIndex(share => share > TURNED_FROM),
  );
}

export function turnedVector(vector: Vector, turns: number): Vector {
  const { x, y, z } = vector;
  return turns === 0 ? vector : turnedVector({ x: -y, y: x, z }, turns - 1);
}

export function turnedSize({ width, height }: Size, turns: number): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}
