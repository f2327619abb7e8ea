// Character ranges for regular expressions. They are spelled out because
// Unicode property escapes are missing from older Hermes versions.

export const DIGIT =
  '0-9\u00bc-\u00be\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u2150-\u215e\uff10-\uff19';

export const LATIN =
  'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u1e00-\u1eff';
export const GREEK = '\u0386-\u03ff';
export const CYRILLIC = '\u0400-\u052f';
export const HEBREW = '\u0591-\u05f2';
export const ARABIC = '\u0620-\u065f\u066e-\u06d3';
export const DEVANAGARI = '\u0900-\u0963';
export const THAI = '\u0e01-\u0e4e';
export const HANGUL = '\uac00-\ud7af';
export const KANA = '\u3041-\u30fa\u30fc\uff66-\uff9f';
export const HAN = '\u3005\u3400-\u9fff';
const OTHER_LETTERS =
  '\u00b5\u0300-\u036f\u0531-\u0587\u0980-\u1dff\uff21-\uff3a\uff41-\uff5a';

/** Letters of the scripts that put spaces between words. */
export const LETTER = [
  LATIN,
  GREEK,
  CYRILLIC,
  HEBREW,
  ARABIC,
  DEVANAGARI,
  THAI,
  HANGUL,
  OTHER_LETTERS,
].join('');
/** Scripts with no spaces, in which each character counts as a word. */
export const UNSPACED = KANA + HAN;

export const CURRENCY = '$\u00a2-\u00a5\u20a0-\u20bf';
/** Signs that change what a number means. */
export const SYMBOL = `${CURRENCY}%+<>\u00b0\u2103\u2109\u2264\u2265\u3380-\u33df`;

/** How many characters of the text a global pattern matches. */
export function countMatched(text: string, pattern: RegExp): number {
  return text.match(pattern)?.join('').length ?? 0;
}
