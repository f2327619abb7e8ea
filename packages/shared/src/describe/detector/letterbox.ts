// Fits a frame into the detector's square without changing its shape.
import type { Picture, Size } from '../../services';

export const DETECTOR_SIDE = 512;
/** The detector sees in square cells of this many pixels a side. */
export const CELL_SIDE = 32;

/** The nearest size in whole cells whose longer edge fills the square. */
export function fittedSize({ width, height }: Size): Size {
  const cellsPerPixel = DETECTOR_SIDE / CELL_SIDE / Math.max(width, height);
  const fit = (edge: number) =>
    Math.max(1, Math.round(edge * cellsPerPixel)) * CELL_SIDE;
  return { width: fit(width), height: fit(height) };
}

/** The picture at the top left. The model ignores the transparent rest. */
export function letterbox({ width, height, rgba }: Picture): Uint8Array {
  const square = new Uint8Array(DETECTOR_SIDE * DETECTOR_SIDE * 4);
  const rowBytes = width * 4;
  for (let row = 0; row < height; row++) {
    const pixels = rgba.subarray(row * rowBytes, (row + 1) * rowBytes);
    square.set(pixels, row * DETECTOR_SIDE * 4);
  }
  // It reads the alpha of each cell's first pixel, which a camera may not set.
  for (let row = 0; row < height; row += CELL_SIDE) {
    for (let column = 0; column < width; column += CELL_SIDE) {
      square[(row * DETECTOR_SIDE + column) * 4 + 3] = 255;
    }
  }
  return square;
}
