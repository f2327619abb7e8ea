// Tells text from the gibberish that engines find in railings, leaves and print
// that is the wrong way up.
import type { TextLine } from '../../services';
import {
  countMatched,
  DIGIT,
  HANGUL,
  LETTER,
  SYMBOL,
  UNSPACED,
} from '../text/characters';
import { isCritical, isGoverning } from '../text/criticalWords';
import type { Passage } from '../text/Passage';

const MIN_CHARACTERS = 2;
// Apple Vision gives 0.3, 0.5 or 1, and 0.3 even to good Chinese, Japanese or Korean.
const MIN_CONFIDENCE = { usual: 0.4, eastAsian: 0.29 };
const MAX_STRAY_SHARE = 0.34;
const SCRAP = {
  wordShare: 0.45,
  figureWords: 3,
  fairlySure: 0.5,
  verySure: 0.9,
};
const WELL_READ = { characters: 4, share: 0.6, confidence: 0.65 };

const MEANINGFUL = `${LETTER}${DIGIT}${UNSPACED}`;
const ENOUGH_CHARACTERS = new RegExp(
  `(?:[${MEANINGFUL}${SYMBOL}][^${MEANINGFUL}${SYMBOL}]*){${MIN_CHARACTERS}}`,
);
const STRAY = /[|\\_~^`=*{}[\]<>]+/g;
// Upright strokes alone, or one small letter over and over.
const PATTERN = /^[il|\s]+$|^[Il|\s]{4,}$|^([a-z])(?:\s|\1)+$/;
const LETTERED_WORD = new RegExp(`[${UNSPACED}${HANGUL}]{2,}|[${LETTER}]{3,}`);
const WORD_LIKE = new RegExp(
  `${LETTERED_WORD.source}|[${DIGIT}][${DIGIT}.,:]{2,}`,
  'g',
);
const TWO_LETTER_SIGN = /^(wc|up|in|on|go|ok)$/i;
const LONG_WORD = new RegExp(`[${LETTER}]{4}`);
const EAST_ASIAN = new RegExp(`[${UNSPACED}${HANGUL}]{2}`);

function isConfident(text: string, confidence: number): boolean {
  return (
    confidence >= MIN_CONFIDENCE.usual ||
    (confidence >= MIN_CONFIDENCE.eastAsian && EAST_ASIAN.test(text))
  );
}

/**
 * With no long word to vouch for it, a block must be very sure, or fairly sure and
 * like "Way out", "42" or "5 mg".
 */
function isCredibleScrap(
  { text, words }: Passage,
  confidence: number,
): boolean {
  const isMostlyWords =
    countMatched(text, WORD_LIKE) > SCRAP.wordShare * text.length;
  const isFigure =
    words.length <= SCRAP.figureWords &&
    words.some(isGoverning) &&
    words.every(isCritical);
  return (
    confidence >=
    (isMostlyWords || isFigure || TWO_LETTER_SIGN.test(text)
      ? SCRAP.fairlySure
      : SCRAP.verySure)
  );
}

/** Judges a whole block: a doubtful line inside a good one may be the "not". */
export function isLegible(passage: Passage, confidence: number): boolean {
  const { text } = passage;
  return (
    isConfident(text, confidence) &&
    ENOUGH_CHARACTERS.test(text) &&
    countMatched(text, STRAY) <= MAX_STRAY_SHARE * text.length &&
    !PATTERN.test(text) &&
    (LONG_WORD.test(text) ||
      EAST_ASIAN.test(text) ||
      isCredibleScrap(passage, confidence))
  );
}

export interface Quality {
  /** Characters in likely words, each weighted by its line's confidence. */
  score: number;
  /** Good enough that no other turn or script is worth trying. */
  wellRead: boolean;
}

export function qualityOf(lines: readonly TextLine[]): Quality {
  let [score, inWords, characters] = [0, 0, 0];
  for (const { text, confidence } of lines) {
    const count = isConfident(text, confidence)
      ? countMatched(text, WORD_LIKE)
      : 0;
    score += count * confidence;
    inWords += count;
    characters += text.length >= MIN_CHARACTERS ? text.length : 0;
  }
  const wellRead =
    inWords >= WELL_READ.characters &&
    inWords >= WELL_READ.share * characters &&
    score >= WELL_READ.confidence * inWords;
  // Digits alone look like digits whichever way up they are.
  const hasLetters = lines.some(line => LETTERED_WORD.test(line.text));
  return { score: hasLetters ? score : 0, wellRead };
}
