// Whether two texts are the same, allowing for misread characters but never for
// a different number, unit or negation.
import { areOpposites, isCritical, isGoverning } from './criticalWords';
import { editsBetween } from './edits';
import { pairsOf, type Passage } from './Passage';

const SIMILAR_PERCENT = 90;
const MIN_FORGIVEN_LETTERS = 5;
const PROBE = { pairs: 12, hits: 2 };

function allowedEdits(a: number, b: number): number {
  return Math.floor(((a > b ? a : b) * (100 - SIMILAR_PERCENT)) / 100);
}

/** Equal, or long enough that one edit between them is only a misreading. */
export function isSameWord(a: string, b: string): boolean {
  if (a === b) return true;
  return (
    a.length >= MIN_FORGIVEN_LETTERS &&
    b.length >= MIN_FORGIVEN_LETTERS &&
    (a[0] === b[0] || a[a.length - 1] === b[b.length - 1]) &&
    editsBetween(a, b, 1) !== null &&
    !isCritical(a) &&
    !isCritical(b) &&
    !areOpposites(a, b)
  );
}

/**
 * A quick test that spares the edit distance for unrelated texts: whether a
 * passage has a few of a sample of these word pairs. Too few to sample, and all pass.
 */
export function sharesPairs(pairs: string[]): (other: Passage) => boolean {
  if (pairs.length < PROBE.pairs) return () => true;
  const step = Math.floor(pairs.length / PROBE.pairs);
  return ({ pairs: known }) => {
    let hits = 0;
    for (let index = 0; index < pairs.length; index += step) {
      if (known.has(pairs[index]) && ++hits === PROBE.hits) return true;
    }
    return false;
  };
}

function matters(words: string[], index: number): boolean {
  return (
    isCritical(words[index]) ||
    isGoverning(words[index - 1] ?? '') ||
    isGoverning(words[index + 1] ?? '')
  );
}

function haveSameWords(a: string[], b: string[]): boolean {
  const limit = allowedEdits(a.length, b.length);
  if (Math.abs(a.length - b.length) > limit) return false;
  const changesMeaning = editsBetween(a, b, limit, isSameWord)?.some(
    ({ removed, added, firstIndex, secondIndex }) =>
      (removed && matters(a, firstIndex)) ||
      (added && matters(b, secondIndex)) ||
      areOpposites(removed, added),
  );
  return changesMeaning === false;
}

/** A test for being at least 90% like the passage, by words and by characters. */
export function sameTextAs(passage: Passage): (other: Passage) => boolean {
  const { normalized, words, digits } = passage;
  const mayMatch = sharesPairs(pairsOf(words));
  return other => {
    if (digits !== other.digits) return false;
    const limit = allowedEdits(normalized.length, other.normalized.length);
    return (
      Math.abs(normalized.length - other.normalized.length) <= limit &&
      mayMatch(other) &&
      haveSameWords(words, other.words) &&
      editsBetween(normalized, other.normalized, limit) !== null
    );
  };
}
