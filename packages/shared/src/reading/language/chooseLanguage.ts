// The language in which a block is spoken.
import { baseLanguage } from '../../speech/languages';
import { KANA } from '../text/characters';
import { fitsOf, sentenceLanguage } from './detectors';
import { mainScript } from './scripts';
import { signLanguages } from './signWords';

const SAMPLE_LENGTH = 300;
const SENTENCE_WORDS = 7;
// franc-min's answer stands unless eld rates it below this share of its best fit.
const SENTENCE_SHARE = 0.9;
// Under `minFit` the words are likely a name, which belongs to no language. Those
// languages over `closeShare` of the best fit cannot be told apart.
const USUAL = { minFit: 1.2, closeShare: 0.8 };
// A lone word, or a label whose numbers would be lost in a foreign voice.
const RISKY = { minFit: 2.5, closeShare: 0.6 };
const MIN_WORD_LETTERS = 3;

const HAS_KANA = new RegExp(`[${KANA}]`);

/** The languages that the text may be in, the likeliest first. */
function candidates(text: string, deviceBase: string): string[] | null {
  const sample = mainScript(text.slice(0, SAMPLE_LENGTH).normalize());
  if (!sample) return null;
  const { words, languages } = sample;
  if (words.some(word => HAS_KANA.test(word))) return ['ja'];
  const onSigns = signLanguages(words);
  if (onSigns.length > 0) return onSigns;

  // The user's own language is always in the running, listed or not.
  const fits = fitsOf(words, [...languages, deviceBase]);
  const fitOf = (language: string) => fits.get(language) ?? 0;
  const best = Math.max(...fits.values());
  const isSentence = words.length >= SENTENCE_WORDS;
  const verdict = isSentence && sentenceLanguage(words, languages);
  if (verdict && fitOf(verdict) >= SENTENCE_SHARE * best) return [verdict];

  const isRisky =
    words.filter(word => word.length >= MIN_WORD_LETTERS).length < 2 ||
    (!isSentence && /\d/.test(text));
  const { minFit, closeShare } = isRisky ? RISKY : USUAL;
  const close = [...fits.keys()].filter(
    each => fitOf(each) > closeShare * best,
  );
  return (best >= minFit ? close : [...close, ...languages]).sort(
    (a, b) => fitOf(b) - fitOf(a),
  );
}

/**
 * A BCP-47 tag. Where the text leaves a choice, it goes to the language of the
 * `neighbours` if that is plain, and otherwise to the device's.
 */
export function chooseLanguage(
  text: string,
  deviceTag: string,
  neighbours = '',
): string {
  const device = baseLanguage(deviceTag);
  const possible = candidates(text, device) ?? [device];
  const around = possible.length > 1 ? candidates(neighbours, device) : null;
  const favoured = [...(around?.length === 1 ? around : []), device];
  const language =
    favoured.find(each => possible.includes(each)) ?? possible[0];
  return language === device ? deviceTag : language;
}
