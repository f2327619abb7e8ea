// A depth grid with the rays that place its cells in space.
import type { DepthGrid, Vector } from '../../services';
import { raySlopes, type Lens } from './lens';

export interface Scene extends DepthGrid {
  columnSlopes: number[];
  rowSlopes: number[];
}

export function sceneOf(grid: DepthGrid, lens: Lens): Scene {
  return {
    ...grid,
    columnSlopes: raySlopes(grid.width, lens.tanX),
    rowSlopes: raySlopes(grid.height, lens.tanY),
  };
}

export function isDepth(metres: number): boolean {
  return metres > 0 && metres < Infinity;
}

/** How far a cell's point lies from the camera along a unit direction. */
export function reach(
  scene: Scene,
  column: number,
  row: number,
  { x, y, z }: Vector,
): number {
  return (
    scene.metres[row * scene.width + column] *
    (x * scene.columnSlopes[column] + y * scene.rowSlopes[row] + z)
  );
}
