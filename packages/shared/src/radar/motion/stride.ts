// How far the phone has moved forward since the last frame. Near things grow in
// the picture faster than far ones, so the two frames are aligned through their
// depth (Lucas and Kanade's method), allowing for the sway of the hand.
import { mean } from '../../helpers/numbers';
import type { Vector } from '../../services';
import { DEPTH_OUTPUT } from '../depthModelShape';
import type { Lens } from '../geometry/lens';
import { isDepth } from '../geometry/scene';
import { dampedFit, meanProduct } from './dampedFit';

const { width: WIDTH, height: HEIGHT } = DEPTH_OUTPUT;
const MIDDLE_X = (WIDTH - 1) / 2;
const MIDDLE_Y = (HEIGHT - 1) / 2;
const STEPS = 3;
/**
 * How firmly each unknown keeps to what was expected where the picture shows
 * little: the stride, roll, shift across, shift down and change of brightness.
 */
const STIFFNESS = [30, 400, 0.3, 0.3, 0];
/** What grain alone can change a cell by, in levels of 255. */
const GRAIN = 2.5;
/** Aligned frames differ by less than this share of neighbouring cells. */
const MISMATCH_SHARE = 0.7;

/** Every other cell of every third row, clear of the picture's edges. */
const LATTICE: number[] = [];
for (let row = 3; row < HEIGHT - 2; row += 3) {
  for (let column = 2 + (row % 2); column < WIDTH - 2; column += 2) {
    LATTICE.push(row * WIDTH + column);
  }
}

export interface EarlierFrame {
  sketch: Float32Array;
  metres: Float32Array;
}

export interface Course {
  lens: Lens;
  /** The way of travel, in the camera's axes. */
  heading: Vector;
  /** The answer where the picture is blank. */
  expectedM: number;
}

export interface Stride {
  metres: number;
  /** Cells of the newer frame, each with the depth that the older one implies. */
  carried: { cell: number; depthM: number }[];
}

/** A map's value at a place measured from its middle; NaN outside it. */
function valueAt(map: Float32Array, x: number, y: number): number {
  if (!(Math.abs(x) < MIDDLE_X && Math.abs(y) < MIDDLE_Y)) return NaN;
  const column = Math.floor(MIDDLE_X + x);
  const row = Math.floor(MIDDLE_Y + y);
  const across = MIDDLE_X + x - column;
  const at = row * WIDTH + column;
  const below = at + WIDTH;
  const upper = map[at] + across * (map[at + 1] - map[at]);
  const lower = map[below] + across * (map[below + 1] - map[below]);
  return upper + (MIDDLE_Y + y - row) * (lower - upper);
}

/** Each has its slope of brightness, and how a stride and a roll would move it. */
function landmarksOf(
  { metres }: EarlierFrame,
  sketch: Float32Array,
  { lens, heading }: Course,
) {
  const focalX = WIDTH / 2 / lens.tanX;
  const focalY = HEIGHT / 2 / lens.tanY;
  return LATTICE.filter(cell => isDepth(metres[cell])).map(cell => {
    const x = (cell % WIDTH) - MIDDLE_X;
    const y = Math.floor(cell / WIDTH) - MIDDLE_Y;
    return {
      cell,
      x,
      y,
      across: (sketch[cell + 1] - sketch[cell - 1]) / 2,
      down: (sketch[cell + WIDTH] - sketch[cell - WIDTH]) / 2,
      strideX: (heading.x * focalX - heading.z * x) / metres[cell],
      strideY: (heading.y * focalY - heading.z * y) / metres[cell],
      rollX: (-y * focalX) / focalY,
      rollY: (x * focalY) / focalX,
    };
  });
}

/** Null if the two frames do not show the same view. */
export function findStride(
  before: EarlierFrame,
  sketch: Float32Array,
  course: Course,
): Stride | null {
  const marks = landmarksOf(before, sketch, course);
  const across = marks.map(at => at.across);
  const down = marks.map(at => at.down);
  const effects = [
    marks.map(at => at.across * at.strideX + at.down * at.strideY),
    marks.map(at => at.across * at.rollX + at.down * at.rollY),
    across,
    down,
    marks.map(() => 1),
  ];
  let motion = [course.expectedM, 0, 0, 0, 0];
  const improve = dampedFit(effects, motion, STIFFNESS);
  const lookBack = (map: Float32Array, at: (typeof marks)[number]) =>
    valueAt(
      map,
      at.x + motion[0] * at.strideX + motion[1] * at.rollX + motion[2],
      at.y + motion[0] * at.strideY + motion[1] * at.rollY + motion[3],
    );
  const differences = () =>
    marks.map(
      at => sketch[at.cell] - motion[4] - lookBack(before.sketch, at) || 0,
    );

  for (let step = 0; step < STEPS; step++) {
    motion = improve(motion, differences());
  }
  const mismatch = mean(differences().map(Math.abs));
  const contrast = Math.sqrt(
    meanProduct(across, across) + meanProduct(down, down),
  );
  if (!(mismatch < MISMATCH_SHARE * contrast + GRAIN)) return null;
  const [metres] = motion;
  return {
    metres,
    carried: marks.map(at => ({
      cell: at.cell,
      depthM: lookBack(before.metres, at) - metres * course.heading.z,
    })),
  };
}
