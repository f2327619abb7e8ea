// The rays of a camera's picture.
import { toRadians } from '../../helpers/numbers';
import type { Frame } from '../../services';

/** Along the longer side of a phone's main camera, or a webcam. */
const USUAL_FOV_DEG = 65;

/** Tangents of half the field of view, across and down. */
export interface Lens {
  tanX: number;
  tanY: number;
}

export function lensOf({
  width,
  height,
  horizontalFovDeg,
}: Pick<Frame, 'width' | 'height' | 'horizontalFovDeg'>): Lens {
  const spanned = horizontalFovDeg ? width : Math.max(width, height);
  const tangent = Math.tan(toRadians(horizontalFovDeg || USUAL_FOV_DEG) / 2);
  return {
    tanX: (tangent * width) / spanned,
    tanY: (tangent * height) / spanned,
  };
}

/** How far each column's or row's ray strays from the axis, per metre. */
export function raySlopes(cells: number, tanHalfFov: number): number[] {
  const slopes: number[] = [];
  for (let cell = 0; cell < cells; cell++) {
    slopes.push(((2 * cell + 1) / cells - 1) * tanHalfFov);
  }
  return slopes;
}
