// Finds which of a frame's blocks is which of those seen before. It goes by their
// words, since a hand-held camera may move any distance between two readings.
import { pairsOf, type Passage } from '../text/Passage';

const MIN_SHARED_CLUES = 0.25;
const MAX_SHORT_WORDS = 6;
// A clue that many blocks share tells nothing, and following it would cost most.
const MAX_HOLDERS = 12;

interface HasPassage {
  readonly passage: Passage;
}

/** Pairs of words, and in a short text the ends of each word too. */
function cluesOf({ words }: Passage): string[] {
  const clues = pairsOf(words);
  if (words.length > MAX_SHORT_WORDS) return clues;
  for (const word of words)
    clues.push(`<${word.slice(0, 2)}`, `${word.slice(-2)}>`);
  return clues;
}

function indexBy<T>(items: Iterable<T>, keysOf: (item: T) => string[]) {
  const index = new Map<string, T[]>();
  for (const item of items) {
    keysOf(item).forEach(key => {
      const holders = index.get(key);
      if (!holders) index.set(key, [item]);
      else if (holders[holders.length - 1] !== item) holders.push(item);
    });
  }
  return index;
}

/** Gives each new item at most one old one: equal texts first, then the likest. */
export function pairUp<New extends HasPassage, Old extends HasPassage>(
  news: readonly New[],
  olds: readonly Old[],
): Map<New, Old> {
  const pairs = new Map<New, Old>();
  const free = new Set(olds);
  const pair = (item: New, old?: Old) => {
    if (old && !pairs.has(item) && free.delete(old)) pairs.set(item, old);
  };
  const byText = indexBy(olds, old => [old.passage.normalized]);
  news.forEach(item =>
    pair(item, byText.get(item.passage.normalized)?.shift()),
  );
  if (free.size === 0 || pairs.size === news.length) return pairs;

  const byClue = indexBy(free, old => cluesOf(old.passage));
  const offers: { item: New; old: Old; share: number }[] = [];
  for (const item of news.filter(each => !pairs.has(each))) {
    const clues = cluesOf(item.passage);
    const shared = new Map<Old, number>();
    const credit = (old: Old) => shared.set(old, (shared.get(old) ?? 0) + 1);
    clues.forEach(clue => {
      const holders = byClue.get(clue);
      if (holders && holders.length <= MAX_HOLDERS) holders.forEach(credit);
    });
    shared.forEach((count, old) => {
      const share = count / Math.max(clues.length, old.passage.words.length);
      if (
        count >=
        MIN_SHARED_CLUES * Math.min(clues.length, old.passage.words.length)
      )
        offers.push({ item, old, share });
    });
  }
  offers.sort((a, b) => b.share - a.share);
  offers.forEach(({ item, old }) => pair(item, old));
  return pairs;
}
