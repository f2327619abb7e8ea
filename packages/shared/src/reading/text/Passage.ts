// A block's text, with the forms of it that comparisons need.
import { DIGIT, LETTER, SYMBOL, UNSPACED } from './characters';

// A number keeps its sign and points, so ".5", "2.5" and "25" all differ, and
// parts from its unit, so "5mg" is "5 mg".
const NUMBER = `[-\u2212.,]?[${DIGIT}]+(?:[.,:/\u00b7\u066b][${DIGIT}]+)*`;
const SPACED_WORD = `[${LETTER}][${LETTER}${DIGIT}]*(?:['\u2019][${LETTER}]+)?`;
const JAPANESE_NEGATION = 'ない|ません';
const WORD = new RegExp(
  `${SPACED_WORD}|${NUMBER}|${JAPANESE_NEGATION}|[${UNSPACED}${SYMBOL}]`,
  'g',
);

export function pairsOf(words: string[]): string[] {
  return words.slice(1).map((word, index) => words[index] + word);
}

export class Passage {
  /** In lower case, with white space collapsed and one kind of apostrophe. */
  readonly normalized: string;
  private cachedWords: string[] | null = null;
  private cachedSpellings: string[] | null = null;
  private cachedDigits: string | null = null;
  private cachedPairs: Set<string> | null = null;

  /** `text` is as it was recognised, with single spaces, and a line break between rows. */
  constructor(readonly text: string) {
    this.normalized = text
      .toLowerCase()
      .replace(/\s{2,}|[^\S ]/g, ' ')
      .replace(/\u2019/g, "'")
      .trim();
  }

  /** In lower case, without punctuation. */
  get words(): string[] {
    return (this.cachedWords ??= this.normalized.match(WORD) ?? []);
  }

  /** Each word run together with the next: few of these recur in another text. */
  get pairs(): Set<string> {
    return (this.cachedPairs ??= new Set(pairsOf(this.words)));
  }

  get digits(): string {
    return (this.cachedDigits ??= this.normalized.replace(/\D+/g, ''));
  }

  get rows(): Passage[] {
    return this.text.split('\n').map(row => new Passage(row));
  }

  /** For each word, its share of the original text, up to the next word. */
  get spellings(): string[] {
    if (this.cachedSpellings) return this.cachedSpellings;
    const parts = `${this.text} `.replace(WORD, '\t$&').split('\t');
    parts.splice(0, 2, parts.slice(0, 2).join(''));
    return (this.cachedSpellings = parts);
  }
}
