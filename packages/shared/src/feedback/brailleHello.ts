// "hello" in braille: six taps a letter, in dot order, long for a raised dot.
import type { Pulse } from './Vibration';

const DOTS = [1, 2, 3, 4, 5, 6];
const CELLS = [
  [1, 2, 5], // h
  [1, 5], // e
  [1, 2, 3], // l
  [1, 2, 3], // l
  [1, 3, 5], // o
];

// The lead-in leaves room for the pulse with which the first mode starts.
const LEAD_IN_MS = 800;
const DOT_MS = 200;
const CELL_MS = DOTS.length * DOT_MS + 400;
const RAISED_MS = 120;
const FLAT_MS = 25;

export const BRAILLE_HELLO: readonly Pulse[] = CELLS.flatMap((raised, cell) =>
  DOTS.map((dot, index) => ({
    atMs: LEAD_IN_MS + cell * CELL_MS + index * DOT_MS,
    durationMs: raised.includes(dot) ? RAISED_MS : FLAT_MS,
  })),
);
