// Reads the detector's guesses at everyday objects, and keeps the good ones.
import { areaOf, shareInside } from '../boxes';
import type { Box, Sighting } from '../description';
import { OBJECTS } from '../tuning';
import { OBJECT_LABELS, type Label } from './labels';

const FIELDS = 6;

interface Guess {
  label: Label;
  score: number;
  box: Box;
}

function readGuesses(output: Float32Array): Guess[] {
  const guesses: Guess[] = [];
  for (let at = 0; at < output.length; at += FIELDS) {
    const [kind, score, left, top, right, bottom] = output.subarray(at);
    const box = { left, top, right, bottom };
    guesses.push({ label: OBJECT_LABELS[kind], score, box });
  }
  return guesses.sort((a, b) => b.score - a.score);
}

function isSure({ label, score, box }: Guess): boolean {
  const needed =
    label === 'dining table' ? OBJECTS.sureTableScore : OBJECTS.sureScore;
  return score >= needed && areaOf(box) >= OBJECTS.sureArea;
}

function isCounted({ score, box }: Guess): boolean {
  return score >= OBJECTS.countedScore && areaOf(box) >= OBJECTS.countedArea;
}

function isSameThing(a: Guess, b: Sighting): boolean {
  const shares = [shareInside(a.box, b.box), shareInside(b.box, a.box)];
  return a.label === b.label && Math.max(...shares) > OBJECTS.sameThingOverlap;
}

/** `output` has a row for each guess: class, score and the box's four edges. */
export function findObjects(output: Float32Array): Sighting[] {
  const sightings: Sighting[] = [];
  for (const guess of readGuesses(output)) {
    const sure = isSure(guess);
    if (!sure && !isCounted(guess)) continue;
    if (sightings.some(other => isSameThing(guess, other))) continue;
    sightings.push({ label: guess.label, box: guess.box, sure });
  }
  return sightings;
}
