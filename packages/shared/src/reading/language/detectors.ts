// The two language detectors, in one set of codes. Their tables are large, so
// nothing here touches them until a block is about to be spoken: Metro's inline
// requires then keep them out of the app's launch.
import { eld } from 'eld/extrasmall';
import { franc } from 'franc-min';

/** Each language's code in franc-min, and its letters beyond a to z and а to я. */
const LANGUAGES = new Map([
  ['en', { code: 'eng', letters: 'é' }],
  ['fr', { code: 'fra', letters: 'àâçèéêëîïôùûœ' }],
  ['de', { code: 'deu', letters: 'äöüß' }],
  ['es', { code: 'spa', letters: 'áéíñóúü' }],
  ['it', { code: 'ita', letters: 'àèéìòù' }],
  ['pt', { code: 'por', letters: 'àáâãçéêíóôõú' }],
  ['nl', { code: 'nld', letters: 'éëï' }],
  ['pl', { code: 'pol', letters: 'ąćęłńóśźż' }],
  ['sv', { code: 'swe', letters: 'åäéö' }],
  ['tr', { code: 'tur', letters: 'âçğıöşü\u0307' }],
  ['ru', { code: 'rus', letters: 'ёъыэ' }],
  ['uk', { code: 'ukr', letters: 'ґєії' }],
]);

const SHARED_LETTERS = /[a-zа-щьюя'\u2019]/g;
// A word with a letter that a language lacks counts this much against it.
const FOREIGN_WORD_PENALTY = 0.6;

/** How well the words fit each language by eld: 0 for not at all, 3 for plainly. */
export function fitsOf(
  words: string[],
  languages: string[],
): Map<string, number> {
  const scores = eld.detect(words.join(' ')).getScores();
  const accents = words.map(word => [
    ...word.toLowerCase().replace(SHARED_LETTERS, ''),
  ]);
  return new Map(
    languages.map(language => {
      const score = scores[language] ?? 0;
      const letters = LANGUAGES.get(language)?.letters;
      const foreign = accents.filter(
        each => letters && each.some(letter => !letters.includes(letter)),
      );
      const penalty = (FOREIGN_WORD_PENALTY * foreign.length) / words.length;
      // As odds, scores can be compared by their ratio.
      return [language, (score / (1 - score)) * (1 - penalty)];
    }),
  );
}

export function sentenceLanguage(
  words: string[],
  languages: string[],
): string | undefined {
  const only = languages.flatMap(
    language => LANGUAGES.get(language)?.code ?? [],
  );
  const code = franc(words.join(' '), { only });
  return languages.find(language => LANGUAGES.get(language)?.code === code);
}
