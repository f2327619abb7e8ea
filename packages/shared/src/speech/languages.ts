// The languages that the app can name aloud.

/** The language of the app's own words. */
export const APP_LANGUAGE = 'en';

const NAMES: Record<string, string | undefined> = {
  ar: 'Arabic',
  de: 'German',
  el: 'Greek',
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  hi: 'Hindi',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ru: 'Russian',
  sv: 'Swedish',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  zh: 'Chinese',
};

/** "fr" for "fr-CA" or "fr_CA". */
export function baseLanguage(tag: string): string {
  return tag.split(/[-_]/)[0].toLowerCase();
}

export function languageName(tag: string): string {
  return NAMES[baseLanguage(tag)] ?? tag;
}
