// Finds what a ray of light meets, taking each part as its bounding box.
import { Box3, Vector3 } from 'three';

import { ROOM } from '../layout';
import type { Part } from './parts';

/** Anything thinner, such as a print or a knife, casts no shadow worth baking. */
const THINNEST_M = 0.012;

function pieceOf(parts: Part[]) {
  const boxes = parts
    .filter(({ finish }) => !finish.glows)
    .map(({ geometry }) => {
      geometry.computeBoundingBox();
      return geometry.boundingBox!;
    })
    .filter(box => Math.min(...box.getSize(new Vector3())) >= THINNEST_M);
  const whole = boxes.reduce((all, box) => all.union(box), new Box3());
  return { whole, boxes };
}

export class Shadows {
  private readonly pieces: ReturnType<typeof pieceOf>[];

  constructor(pieces: Part[][]) {
    this.pieces = pieces.map(pieceOf);
  }

  /** The boxes within a region, less any that the point is inside. */
  castersOn(point: Vector3, region: Box3): Box3[] {
    const casters: Box3[] = [];
    for (const { whole, boxes } of this.pieces) {
      if (!region.intersectsBox(whole)) continue;
      for (const box of boxes) {
        if (region.intersectsBox(box) && !box.containsPoint(point)) {
          casters.push(box);
        }
      }
    }
    return casters;
  }
}

/**
 * How far a ray gets before it meets a box or leaves the room. It is written out
 * because it runs a million times while the visitor waits.
 */
export function freeRunM(from: Vector3, way: Vector3, boxes: Box3[]): number {
  const { x, y, z } = from;
  const perX = 1 / way.x;
  const perY = 1 / way.y;
  const perZ = 1 / way.z;
  let runM = Math.min(
    ((perX > 0 ? ROOM.widthM : 0) - x) * perX,
    ((perY > 0 ? ROOM.heightM : 0) - y) * perY,
    ((perZ > 0 ? ROOM.lengthM : 0) - z) * perZ,
  );
  for (const { min, max } of boxes) {
    const entersX = ((perX > 0 ? min.x : max.x) - x) * perX;
    const leavesZ = ((perZ > 0 ? max.z : min.z) - z) * perZ;
    if (entersX > leavesZ) continue;
    const entersZ = ((perZ > 0 ? min.z : max.z) - z) * perZ;
    const leavesX = ((perX > 0 ? max.x : min.x) - x) * perX;
    if (entersZ > leavesX) continue;
    const entersY = ((perY > 0 ? min.y : max.y) - y) * perY;
    const leavesY = ((perY > 0 ? max.y : min.y) - y) * perY;
    const entersM = Math.max(entersX, entersY, entersZ);
    const leavesM = Math.min(leavesX, leavesY, leavesZ, runM);
    if (entersM >= 0 && entersM < leavesM) runM = entersM;
  }
  return runM;
}
