// Turns LiDAR's buffer, which lies as the sensor does, into an upright grid.
import type { DepthGrid } from '@forefeel/shared';

import { turnedSize } from './upright';
import type { Capture } from './worklets';

const LONG_SIDE_CELLS = 64;

/**
 * The buffer's shape decides, because a depth connection that cannot rotate
 * still calls itself portrait. An iPhone's sensor has the scene's top at left.
 */
function turnsToPortrait({ width, height, orientation }: Capture): number {
  if (width > height) return orientation === 'right' ? 3 : 1;
  return orientation === 'down' ? 2 : 0;
}

/** The offset in the buffer of the middle of each cell along one side. */
function offsets(cells: number, pixels: number, step: number): number[] {
  return Array.from(
    { length: cells },
    (_, cell) => Math.floor(((cell + 0.5) * pixels) / cells) * step,
  );
}

/** `frameTurns` are the clockwise turns that the portrait picture is given. */
export function depthGrid(depth: Capture, frameTurns: number): DepthGrid {
  const turns = (turnsToPortrait(depth) + frameTurns) % 4;
  const stride = depth.bytesPerRow / Float32Array.BYTES_PER_ELEMENT;
  const source = new Float32Array(depth.buffer, 0, stride * depth.height);
  const lastColumn = depth.width - 1;
  const lastRow = (depth.height - 1) * stride;
  const { topLeft, right, down } = [
    { topLeft: 0, right: 1, down: stride },
    { topLeft: lastRow, right: -stride, down: 1 },
    { topLeft: lastRow + lastColumn, right: -1, down: -stride },
    { topLeft: lastColumn, right: stride, down: -1 },
  ][turns];

  const full = turnedSize(depth, turns);
  const scale = LONG_SIDE_CELLS / Math.max(full.width, full.height);
  const width = Math.round(full.width * scale);
  const height = Math.round(full.height * scale);
  const columns = offsets(width, full.width, right);
  const rows = offsets(height, full.height, down);
  const metres = new Float32Array(width * height);
  for (let row = 0, cell = 0; row < height; row++) {
    const rowStart = topLeft + rows[row];
    for (let column = 0; column < width; column++) {
      metres[cell++] = source[rowStart + columns[column]];
    }
  }
  return { width, height, metres };
}
