// The scripts that the engines read, and the languages that we tell apart in each.
import {
  ARABIC,
  CYRILLIC,
  DEVANAGARI,
  GREEK,
  HAN,
  HANGUL,
  KANA,
  LATIN,
  THAI,
} from '../text/characters';

// A Chinese, Japanese or Korean character says as much as about three letters.
const SYLLABLE_WEIGHT = 3;

function script(letters: string, languages: string, weight = 1) {
  const pattern = new RegExp(`[${letters}][${letters}'\u2019]*`, 'g');
  return { pattern, languages: languages.split(' '), weight };
}

// The first language of each is taken when nothing points to another.
const SCRIPTS = [
  script(LATIN, 'en fr de es it pt nl pl sv tr'),
  script(CYRILLIC, 'ru uk'),
  script(GREEK, 'el'),
  script(ARABIC, 'ar'),
  script(DEVANAGARI, 'hi'),
  script(THAI, 'th'),
  script(HANGUL, 'ko', SYLLABLE_WEIGHT),
  script(HAN + KANA, 'zh ja', SYLLABLE_WEIGHT),
];

export interface ScriptSample {
  languages: string[];
  /** The text's words in that script. */
  words: string[];
}

/** The script that most of the text is in; null if it has no letters that we know. */
export function mainScript(text: string): ScriptSample | null {
  let [main, most]: [ScriptSample | null, number] = [null, 0];
  for (const { pattern, languages, weight } of SCRIPTS) {
    const words = text.match(pattern) ?? [];
    const amount = words.join('').length * weight;
    if (amount > most) [main, most] = [{ languages, words }, amount];
  }
  return main;
}
