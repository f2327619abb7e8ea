// How far away a sighted thing is, where depth can be trusted.
import { percentile } from '../helpers/numbers';
import type { Lens } from '../radar/geometry/lens';
import type { DepthGrid } from '../services';
import { areaOf } from './boxes';
import type { Box, Sighting } from './description';
import { DISTANCE } from './tuning';

export interface Depth {
  grid: DepthGrid;
  lens: Lens;
  /** Beyond this, whatever measured it is only guessing. */
  maxRangeM: number;
}

type Subject = Pick<Sighting, 'label' | 'box'>;

/** The cells along one axis that the centre part of a span touches. */
function coreCells(start: number, end: number, cells: number): number[] {
  const margin = ((end - start) * (1 - DISTANCE.coreShare)) / 2;
  const first = Math.max(0, Math.floor((start + margin) * cells));
  const last = Math.min(cells, Math.ceil((end - margin) * cells));
  return Array.from({ length: last - first }, (_, step) => first + step);
}

function nearDepthIn(box: Box, hiders: Box[], grid: DepthGrid): number | null {
  const rows = coreCells(box.top, box.bottom, grid.height);
  const columns = coreCells(box.left, box.right, grid.width);
  const known: number[] = [];
  for (const row of rows) {
    const y = (row + 0.5) / grid.height;
    const inRow = hiders.filter(({ top, bottom }) => y > top && y < bottom);
    for (const column of columns) {
      const x = (column + 0.5) / grid.width;
      const hidden = inRow.some(({ left, right }) => x > left && x < right);
      const metres = grid.metres[row * grid.width + column];
      if (metres > 0 && !hidden) known.push(metres);
    }
  }
  const knownShare = known.length / (rows.length * columns.length);
  if (!(knownShare >= DISTANCE.minKnownShare)) return null;
  return percentile(known, DISTANCE.nearPercentile);
}

function isLifeSize(
  { label, box }: Subject,
  distanceM: number,
  lens: Lens,
): boolean {
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  if (Math.max(width, height) >= DISTANCE.fillsFrameShare) return true;
  const sizeM = 2 * distanceM * Math.max(width * lens.tanX, height * lens.tanY);
  return sizeM >= (DISTANCE.leastSizeM[label] ?? 0);
}

function nearestPart({ label, box }: Subject): Box {
  if (label !== 'stairs') return box;
  const stepHeight = (box.bottom - box.top) * DISTANCE.firstStepShare;
  return { ...box, top: box.bottom - stepHeight };
}

/**
 * The distance to the near part of a thing, or null if in doubt. Smaller things
 * among `others` may stand in front of it, so their cells are left out.
 */
export function distanceTo(
  subject: Subject,
  others: readonly Subject[],
  { grid, lens, maxRangeM }: Depth,
): number | null {
  const smaller = others
    .map(other => other.box)
    .filter(box => areaOf(box) < areaOf(subject.box));
  const distanceM = nearDepthIn(nearestPart(subject), smaller, grid);
  if (distanceM === null || distanceM > maxRangeM) return null;
  return isLifeSize(subject, distanceM, lens) ? distanceM : null;
}
