// What several frames' readings of one block agree on, word by word. A long
// paragraph is seldom read without a fault, but the faults fall in different places.
import { isCritical } from '../text/criticalWords';
import { editsBetween } from '../text/edits';
import { Passage } from '../text/Passage';

// A reading further than this from the newest is of some other text.
const MAX_DISPUTED_SHARE = 0.4;
const MIN_DISPUTED_WORDS = 2;
// This share of a block's ordinary words may fall one vote short. Leaving a word
// out always takes a quorum.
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

interface Candidate {
  key: string;
  choice: Choice;
  backers: Ballot[];
}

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
  const candidates: Candidate[] = [];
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
  const words = newest.spellings.concat('');
  // From the last slot back, so that a gap's words go before a corrected word.
  for (const [slot, choice] of [...corrections].sort((a, b) => b[0] - a[0])) {
    const text = choice.reading.spellings
      .slice(choice.from, choice.to)
      .join('');
    words[slot >> 1] = slot % 2 ? text : text + words[slot >> 1];
  }
  return new Passage(words.join('').trim());
}

/**
 * Whether the winners were really seen together. Otherwise the votes could make
 * up a dose from two labels, or lose a word that frames had run into the next.
 */
function areWitnessed(
  winners: Map<number, Candidate>,
  ballots: Ballot[],
): boolean {
  const backs = (slots: number[]) => (ballot: Ballot) =>
    slots.every(slot => winners.get(slot)?.backers.includes(ballot) ?? true);
  const vital: number[] = [];
  for (const [slot, { key, choice }] of winners) {
    const around = [slot - 2, slot - 1, slot, slot + 1, slot + 2];
    if (key === '' && !ballots.some(backs(around))) return false;
    if (key === '' || wordsOf(choice).some(isCritical)) vital.push(slot);
  }
  return ballots.some(backs(vital));
}

/** `readings` has the newest first. Null until a quorum backs each word. */
export function consensus(readings: Passage[], quorum: number): Passage | null {
  if (readings.length < quorum) return null;
  const newest = readings[0];
  const ballots = readings.flatMap(reading => ballotOf(reading, newest));
  if (ballots.length < quorum) return null;

  const winners = new Map<number, Candidate>();
  const corrections: Ballot = new Map();
  let spare =
    ballots.length > quorum ? UNDECIDED_SHARE * newest.words.length : 0;
  for (const slot of new Set(ballots.flatMap(ballot => [...ballot.keys()]))) {
    const candidates = count(slot, ballots, newest);
    const winner = candidates[0];
    const isDecided =
      winner.backers.length >= quorum ||
      (winner.backers.length >= quorum - 1 &&
        winner.key !== '' &&
        --spare >= 0 &&
        !candidates.some(each => wordsOf(each.choice).some(isCritical)));
    if (!isDecided) return null;
    winners.set(slot, winner);
    if (winner.choice.reading !== newest) corrections.set(slot, winner.choice);
  }
  if (corrections.size === 0) return newest;
  return areWitnessed(winners, ballots) ? corrected(newest, corrections) : null;
}
