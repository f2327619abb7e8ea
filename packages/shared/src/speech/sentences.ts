// Splits speech for a screen reader, and guesses how long it takes to say.

const MS_PER_LETTER = 65;
const LEAD_IN_MS = 300;
// A digit or a Chinese, Japanese or Korean character is a syllable or more.
const SYLLABLES = /[\d\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const EXTRA_LETTERS_PER_SYLLABLE = 4;

export function splitSentences(text: string): string[] {
  return text
    .replace(/([.!?](?=\s)|[。！？])/g, '$1\n')
    .split('\n')
    .map(sentence => sentence.trim())
    .filter(Boolean);
}

export function speakingTimeMs(text: string, rate: number): number {
  const syllables = text.match(SYLLABLES)?.length ?? 0;
  const letters = text.length + syllables * EXTRA_LETTERS_PER_SYLLABLE;
  return LEAD_IN_MS + (letters * MS_PER_LETTER) / rate;
}
