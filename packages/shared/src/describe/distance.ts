// How far away a sighted thing is, where depth can be trusted.
import { percentile } from '../helpers/numbers';
import type { DepthGrid } from '../services';
import { areaOf } from './boxes';
import type { Box } from './description';
import { DISTANCE } from './tuning';

export interface Depth {
  grid: DepthGrid;
  /** Beyond this, whatever measured it is only guessing. */
  maxRangeM: number;
}

/** The cells along one axis that the centre part of a span touches. */
function coreCells(start: number, end: number, cells: number): number[] {
  const margin = ((end - start) * (1 - DISTANCE.coreShare)) / 2;
  const first = Math.max(0, Math.floor((start + margin) * cells));
  const last = Math.min(cells, Math.ceil((end - margin) * cells));
  return Array.from({ length: last - first }, (_, step) => first + step);
}

/**
 * The distance to the near part of what is in `box`, or null if in doubt.
 * Smaller things among `others` may stand in front, so they are left out.
 */
export function distanceTo(
  box: Box,
  others: readonly Box[],
  { grid, maxRangeM }: Depth,
): number | null {
  const smaller = others.filter(other => areaOf(other) < areaOf(box));
  const rows = coreCells(box.top, box.bottom, grid.height);
  const columns = coreCells(box.left, box.right, grid.width);
  const known: number[] = [];
  for (const row of rows) {
    const y = (row + 0.5) / grid.height;
    const inRow = smaller.filter(({ top, bottom }) => y > top && y < bottom);
    for (const column of columns) {
      const x = (column + 0.5) / grid.width;
      const hidden = inRow.some(({ left, right }) => x > left && x < right);
      const metres = grid.metres[row * grid.width + column];
      if (metres > 0 && !hidden) known.push(metres);
    }
  }
  const knownShare = known.length / (rows.length * columns.length);
  if (!(knownShare >= DISTANCE.minKnownShare)) return null;
  const distanceM = percentile(known, DISTANCE.nearPercentile);
  return distanceM <= maxRangeM ? distanceM : null;
}
