// What several frames' readings of one block agree on, word by word. A long
// paragraph is seldom read without a fault, but the faults fall in different places.
import { isCritical } from '../text/criticalWords';
import { editsBetween } from '../text/edits';
import { Passage } from '../text/Passage';

// A reading further than this from the newest is of some other text.
const MAX_DISPUTED_SHARE = 0.4;
const MIN_DISPUTED_WORDS = 2;
// With this many readings, a few ordinary words may go without a majority.
const LENIENT_FROM_READINGS = 4;
const UNDECIDED_SHARE = 0.1;

/** Words `from` up to `to` of a reading. */
interface Choice {
  reading: Passage;
  from: number;
  to: number;
}

/**
 * Where a reading differs from the newest, by slot. Odd slots are the newest's
 * words; even slots are the gaps around them, where it may have missed one.
 */
type Ballot = Map<number, Choice>;

const wordsOf = ({ reading, from, to }: Choice) =>
  reading.words.slice(from, to);

function ballotOf(reading: Passage, newest: Passage): Ballot | [] {
  const ballot: Ballot = new Map();
  if (reading.normalized === newest.normalized) return ballot;
  const limit = Math.max(
    MIN_DISPUTED_WORDS,
    Math.floor(MAX_DISPUTED_SHARE * newest.words.length),
  );
  const edits = editsBetween(newest.words, reading.words, limit);
  if (!edits) return [];
  for (const { firstIndex, secondIndex, removed, added } of edits) {
    const slot = 2 * firstIndex + (removed ? 1 : 0);
    const from = ballot.get(slot)?.from ?? secondIndex;
    ballot.set(slot, { reading, from, to: secondIndex + (added ? 1 : 0) });
  }
  return ballot;
}

/** The slot's candidates with their backers, the most backed first. */
function count(slot: number, ballots: Ballot[], newest: Passage) {
  const own = { reading: newest, from: slot >> 1, to: (slot + 1) >> 1 };
  const candidates: { key: string; choice: Choice; backers: Ballot[] }[] = [];
  for (const ballot of ballots) {
    const choice = ballot.get(slot) ?? own;
    const key = wordsOf(choice).join(' ');
    const known = candidates.find(candidate => candidate.key === key);
    if (known) known.backers.push(ballot);
    else candidates.push({ key, choice, backers: [ballot] });
  }
  return candidates.sort((a, b) => b.backers.length - a.backers.length);
}

function corrected(newest: Passage, corrections: Ballot): Passage {
  const spellings = new Map<Passage, string[]>();
  const spell = (reading: Passage) => {
    const known = spellings.get(reading) ?? reading.spellings();
    spellings.set(reading, known);
    return known;
  };
  const words = [...spell(newest), ''];
  // From the last slot back, so that a gap's words go before a corrected word.
  for (const [slot, choice] of [...corrections].sort((a, b) => b[0] - a[0])) {
    const text = spell(choice.reading).slice(choice.from, choice.to).join('');
    words[slot >> 1] = slot % 2 ? text : text + words[slot >> 1];
  }
  return new Passage(words.join('').trim());
}

/** `readings` has the newest first. Null until a majority backs each word. */
export function consensus(readings: Passage[]): Passage | null {
  const [newest] = readings;
  const ballots = readings.flatMap(reading => ballotOf(reading, newest));
  if (ballots.length < 2) return null;

  const corrections: Ballot = new Map();
  let undecided = 0;
  // One frame must have seen all the critical words together, or the votes
  // could make up a dose from two labels.
  let witnesses = ballots;
  for (const slot of new Set(ballots.flatMap(ballot => [...ballot.keys()]))) {
    const candidates = count(slot, ballots, newest);
    const { choice, backers, key } = candidates[0];
    if (backers.length * 2 <= ballots.length) {
      const isForgiven =
        ballots.length >= LENIENT_FROM_READINGS &&
        ++undecided <= UNDECIDED_SHARE * newest.words.length &&
        !candidates.some(each => wordsOf(each.choice).some(isCritical));
      if (!isForgiven) return null;
    }
    if (key === '' || wordsOf(choice).some(isCritical)) {
      witnesses = witnesses.filter(ballot => backers.includes(ballot));
    }
    if (choice.reading !== newest) corrections.set(slot, choice);
  }
  if (witnesses.length === 0) return null;
  return corrections.size > 0 ? corrected(newest, corrections) : newest;
}
