// The speech engine's voices. One that needs the network is never listed, as
// the system would send it the user's mail.
import { baseLanguage } from '@forefeel/shared';
import Tts from '@iternio/react-native-tts';

export interface OfflineVoice {
  id: string;
  /** BCP-47. */
  tag: string;
}

// Some Android engines name their languages in three letters.
const TWO_LETTER_CODES: Record<string, string | undefined> = {
  ara: 'ar',
  deu: 'de',
  ell: 'el',
  eng: 'en',
  fra: 'fr',
  hin: 'hi',
  ita: 'it',
  jpn: 'ja',
  kor: 'ko',
  nld: 'nl',
  pol: 'pl',
  por: 'pt',
  rus: 'ru',
  spa: 'es',
  swe: 'sv',
  tha: 'th',
  tur: 'tr',
  ukr: 'uk',
  zho: 'zh',
};

/** Where a language's usual region is not its own code, as it is in fr-FR. */
const USUAL_REGIONS: Record<string, string | undefined> = {
  en: 'US',
  zh: 'CN',
};

/** The best first. */
export async function offlineVoices(): Promise<OfflineVoice[]> {
  await Tts.getInitStatus();
  const voices = await Tts.voices();
  return voices
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .sort((a, b) => b.quality - a.quality)
    .map(({ id, language }) => ({
      id,
      tag: TWO_LETTER_CODES[baseLanguage(language)] ?? language,
    }));
}

/** The user's own choice where it fits, in the accent nearest the phone's. */
export async function chooseVoice(
  voices: OfflineVoice[],
  language: string,
  deviceLanguage: string,
): Promise<OfflineVoice> {
  const base = baseLanguage(language);
  const fitting = voices.filter(({ tag }) => baseLanguage(tag) === base);
  if (fitting.length === 0) throw new Error(`No offline voice for ${language}`);

  const usual = `${base}-${USUAL_REGIONS[base] ?? base.toUpperCase()}`;
  const [nearest = fitting[0]] = [deviceLanguage, language, usual].flatMap(
    wanted => fitting.filter(({ tag }) => tag === wanted),
  );
  // This also passes over iOS's novelty voices, which sing or whisper.
  const defaultId = await Tts.getDefaultVoiceIdentifier(nearest.tag).catch(
    () => null,
  );
  return fitting.find(({ id }) => id === defaultId) ?? nearest;
}
