// Whether a text, perhaps cut by the frame's edge, is a part of another.
import { pairsOf, type Passage } from './Passage';
import { isSameWord, sharesPairs } from './similarity';

/** Which ends of a row may go on outside the frame. */
export interface OpenEnds {
  start: boolean;
  end: boolean;
}

/** Words that follow each other with nothing hidden between them. */
interface Run extends OpenEnds {
  words: string[];
}

const CLOSED: OpenEnds = { start: false, end: false };
const OPEN: OpenEnds = { start: true, end: true };

// Half a letter is often read as another, so the outermost one proves nothing.
// A digit or a lone letter is believed: "Vitamin D" is no part of "Vitamin C".
const lessFirstLetter = (word: string) => word.replace(/^\D(?=.)/, '');
const lessLastLetter = (word: string) => word.replace(/(.)\D$/, '$1');

/** The run's words, less any letter at an open end. */
function trusted({ words, start, end }: Run): Run {
  const sure = [...words];
  const last = words.length - 1;
  if (start) sure[0] = lessFirstLetter(sure[0]);
  if (end) sure[last] = lessLastLetter(sure[last]);
  return { words: sure, start, end };
}

function holdsRun(whole: string[], { words, start, end }: Run): boolean {
  const fits = (word: string, index: number, other: string) => {
    const openStart = start && index === 0;
    const openEnd = end && index === words.length - 1;
    if (openStart && openEnd) return other.includes(word);
    if (openStart) return other.endsWith(word);
    return openEnd ? other.startsWith(word) : isSameWord(word, other);
  };
  for (let offset = 0; offset + words.length <= whole.length; offset++) {
    let index = 0;
    while (
      index < words.length &&
      fits(words[index], index, whole[offset + index])
    )
      index++;
    if (index === words.length) return true;
  }
  return false;
}

/** A test for holding all of a passage, unbroken. */
export function holdsWhole({ words }: Passage): (whole: Passage) => boolean {
  const run = { words, ...CLOSED };
  const pairs = pairsOf(words);
  const mayHold = (whole: Passage) =>
    pairs.length > 2
      ? whole.pairs.has(pairs[0]) || whole.pairs.has(pairs[pairs.length - 1])
      : words.some(word => whole.normalized.includes(word));
  return whole => mayHold(whole) && holdsRun(whole.words, run);
}

/** A test for holding all that can be seen of a cut block. */
export function holdsPart(
  part: Passage,
  ends: readonly OpenEnds[],
): (whole: Passage) => boolean {
  const joined: Run[] = [];
  part.rows.forEach(({ words }, index) => {
    const { start, end } = ends[index] ?? OPEN;
    const previous = joined[joined.length - 1];
    if (previous && !previous.end && !start) {
      previous.words.push(...words);
      previous.end = end;
    } else if (words.length > 0) {
      joined.push({ words, start, end });
    }
  });
  const runs = joined.map(trusted);
  const mayHold = sharesPairs(
    runs.flatMap(run => pairsOf(run.words.slice(1, -1))),
  );
  const longest = runs
    .flatMap(run => run.words)
    .sort((a, b) => b.length - a.length)
    .slice(0, 2);
  return whole =>
    mayHold(whole) &&
    longest.some(word => whole.normalized.includes(word)) &&
    runs.every(run => holdsRun(whole.words, run));
}
