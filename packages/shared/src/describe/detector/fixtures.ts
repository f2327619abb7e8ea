// Finds doors, stairs and other fixtures as regions of the detector's cells.
import type { Size } from '../../services';
import type { Box, Sighting } from '../description';
import { FIXTURES, REGION_CHANCE, SURE_CELLS } from '../tuning';
import { FIXTURE_LABELS } from './labels';
import { CELL_SIDE, DETECTOR_SIDE } from './letterbox';

const GRID_SIDE = DETECTOR_SIDE / CELL_SIDE;

interface Cell {
  column: number;
  row: number;
  chance: number;
}

function likelyCells(output: Float32Array, kind: number, grid: Size): Cell[] {
  const cells: Cell[] = [];
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const at = (row * GRID_SIDE + column) * FIXTURE_LABELS.length + kind;
      if (output[at] >= REGION_CHANCE) {
        cells.push({ column, row, chance: output[at] });
      }
    }
  }
  return cells;
}

/** Gathers neighbouring cells, also across the gap between a double door's leaves. */
function regionsOf(cells: Cell[]): Cell[][] {
  // The spare columns keep a row's end from touching the next row's start.
  const stride = GRID_SIDE + 2;
  const placeOf = ({ column, row }: Cell) => row * stride + column;
  const unvisited = new Map(cells.map(cell => [placeOf(cell), cell]));
  const regions: Cell[][] = [];
  for (const first of cells) {
    if (!unvisited.delete(placeOf(first))) continue;
    const region = [first];
    for (let next = 0; next < region.length; next++) {
      for (const step of [-2, -1, 1, 2, -stride, stride]) {
        const place = placeOf(region[next]) + step;
        const neighbour = unvisited.get(place);
        if (neighbour) region.push(neighbour);
        unvisited.delete(place);
      }
    }
    regions.push(region);
  }
  return regions;
}

function boxAround(region: Cell[], grid: Size): Box {
  const columns = region.map(cell => cell.column);
  const rows = region.map(cell => cell.row);
  return {
    left: Math.min(...columns) / grid.width,
    top: Math.min(...rows) / grid.height,
    right: (Math.max(...columns) + 1) / grid.width,
    bottom: (Math.max(...rows) + 1) / grid.height,
  };
}

/** `output` has each kind's chance for each cell of the detector's square. */
export function findFixtures(output: Float32Array, fitted: Size): Sighting[] {
  const grid = {
    width: fitted.width / CELL_SIDE,
    height: fitted.height / CELL_SIDE,
  };
  return FIXTURE_LABELS.flatMap((label, kind) => {
    const { chance, most } = FIXTURES[label];
    const isSure = (cell: Cell) => cell.chance >= chance;
    return regionsOf(likelyCells(output, kind, grid))
      .filter(region => region.filter(isSure).length >= SURE_CELLS)
      .sort((a, b) => b.length - a.length)
      .slice(0, most)
      .map(region => ({ label, box: boxAround(region, grid), sure: true }));
  });
}
