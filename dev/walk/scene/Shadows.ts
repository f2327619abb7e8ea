// Finds what a ray of light meets, taking each part as its bounding box.
import { Box3, Ray, Vector3 } from 'three';

import { ROOM } from '../layout';
import type { Part } from './parts';

const ROOM_BOX = new Box3(
  new Vector3(),
  new Vector3(ROOM.widthM, ROOM.heightM, ROOM.lengthM),
);

interface Piece {
  whole: Box3;
  parts: Box3[];
}

function pieceOf(parts: Part[]): Piece {
  const boxes = parts
    .filter(({ finish }) => !finish.glows)
    .map(({ geometry }) => {
      geometry.computeBoundingBox();
      return geometry.boundingBox!;
    });
  return {
    whole: boxes.reduce((whole, box) => whole.union(box), new Box3()),
    parts: boxes,
  };
}

export class Shadows {
  private readonly pieces: Piece[];
  private readonly ray = new Ray();
  private readonly hit = new Vector3();
  private readonly reach = new Box3();

  constructor(pieces: Part[][]) {
    this.pieces = pieces.map(pieceOf);
  }

  /** How far a ray gets, up to `limitM`. It passes out of a box it starts in. */
  freeRunM(from: Vector3, direction: Vector3, limitM: number): number {
    const { ray, hit, reach } = this;
    const distanceTo = (box: Box3) =>
      ray.intersectBox(box, hit)?.distanceTo(from) ?? Infinity;
    ray.set(from, direction);
    let runM = Math.min(limitM, distanceTo(ROOM_BOX));
    reach.set(from, from).expandByPoint(ray.at(runM, hit));
    for (const { whole, parts } of this.pieces) {
      if (!reach.intersectsBox(whole) || !ray.intersectsBox(whole)) continue;
      for (const part of parts) {
        if (!reach.intersectsBox(part) || part.containsPoint(from)) continue;
        runM = Math.min(runM, distanceTo(part));
      }
    }
    return runM;
  }
}
