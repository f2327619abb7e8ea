// Reads the detector's guesses at everyday objects, and keeps the good ones.
import { areaOf, shareInside } from '../boxes';
import type { Sighting } from '../description';
import { OBJECTS } from '../tuning';
import { OBJECT_LABELS, type Label } from './labels';

const FIELDS = 6;
const SCREENS: readonly Label[] = ['tv', 'laptop'];

interface Guess extends Sighting {
  score: number;
}

function readGuess(row: Float32Array): Guess | null {
  const [kind, score, left, top, right, bottom] = row;
  const label = OBJECT_LABELS[kind];
  const box = { left, top, right, bottom };
  const area = areaOf(box);
  const reaches = (bar: typeof OBJECTS.counted) =>
    score >= bar.score && area >= bar.area;
  const sure =
    OBJECTS.sure.some(reaches) ||
    (label === 'dining table' && reaches(OBJECTS.sureTable));
  return sure || reaches(OBJECTS.counted) ? { label, box, score, sure } : null;
}

function repeats(guess: Guess, better: Guess): boolean {
  const shares = [
    shareInside(guess.box, better.box),
    shareInside(better.box, guess.box),
  ];
  if (guess.label === better.label && guess.score < OBJECTS.wholeScore) {
    return Math.max(...shares) > OBJECTS.partShare;
  }
  // Seen from close by, a dish and the table under it have the same box.
  const tables = [guess, better].filter(each => each.label === 'dining table');
  return tables.length !== 1 && Math.min(...shares) > OBJECTS.sameBoxShare;
}

/** Someone on television is not in the room. */
function isOnScreen({ label, box }: Guess, others: Guess[]): boolean {
  const screens = others.filter(other => SCREENS.includes(other.label));
  return (
    label === 'person' &&
    screens.some(screen => shareInside(box, screen.box) > OBJECTS.onScreenShare)
  );
}

/** `output` has a row for each guess: class, score and the box's four edges. */
export function findObjects(output: Float32Array): Sighting[] {
  const guesses: Guess[] = [];
  for (let at = 0; at < output.length; at += FIELDS) {
    const guess = readGuess(output.subarray(at, at + FIELDS));
    if (guess) guesses.push(guess);
  }
  guesses.sort((a, b) => Number(b.sure) - Number(a.sure) || b.score - a.score);
  const kept: Guess[] = [];
  for (const guess of guesses) {
    if (!kept.some(better => repeats(guess, better))) kept.push(guess);
  }
  return kept.filter(guess => !isOnScreen(guess, kept));
}
