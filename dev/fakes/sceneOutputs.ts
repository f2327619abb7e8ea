// What the detector and signature models would give for a made-up scene.
import { toRadians, type Size } from '@forefeel/shared';
import type { Box } from '@forefeel/shared/src/describe/description';
import {
  FIXTURE_LABELS,
  OBJECT_LABELS,
  type Label,
} from '@forefeel/shared/src/describe/detector/labels';
import {
  CELL_SIDE,
  DETECTOR_SIDE,
} from '@forefeel/shared/src/describe/detector/letterbox';
import type { Flaw } from '@forefeel/shared/src/describe/glance';

const GRID_SIDE = DETECTOR_SIDE / CELL_SIDE;

interface MadeUpThing {
  label: Label;
  box: Box;
  score?: number;
  /** For a kind that both parts of the detector know. */
  asFixture?: boolean;
}

function cellsIn({ left, top, right, bottom }: Box, fitted: Size): number[] {
  return [...Array(GRID_SIDE ** 2).keys()].filter(cell => {
    const x = (((cell % GRID_SIDE) + 0.5) * CELL_SIDE) / fitted.width;
    const y =
      ((Math.floor(cell / GRID_SIDE) + 0.5) * CELL_SIDE) / fitted.height;
    return x > left && x < right && y > top && y < bottom;
  });
}

export function detectorOutputs(fitted: Size, things: MadeUpThing[]) {
  const objects = new Float32Array(100 * 6);
  const fixtures = new Float32Array(GRID_SIDE ** 2 * FIXTURE_LABELS.length);
  things.forEach(({ label, box, score = 0.999, asFixture }, row) => {
    const object = OBJECT_LABELS.findIndex(each => each === label);
    const fixture = FIXTURE_LABELS.findIndex(each => each === label);
    if (object >= 0 && !asFixture) {
      const { left, top, right, bottom } = box;
      return objects.set([object, score, left, top, right, bottom], row * 6);
    }
    for (const cell of cellsIn(box, fitted)) {
      fixtures[cell * FIXTURE_LABELS.length + fixture] = score;
    }
  });
  return [objects, fixtures];
}

/** Views are 0.25 apart after a turn of about 41 degrees. */
export function signatureOutputs(headingDeg: number, flaw?: Flaw) {
  const signature = new Float32Array(448);
  const heading = toRadians(headingDeg);
  signature.set([Math.cos(heading), Math.sin(heading)]);
  const flaws: Flaw[] = ['dark', 'blank', 'blurred'];
  return [signature, Float32Array.from(flaws, each => Number(each !== flaw))];
}
