// Splits a block at the ends of sentences, so that a pause goes back only a
// little way. A label stays in one part.
import type { Passage } from './Passage';

const MIN_PART_LENGTH = 60;
// Not before a small letter or a digit: "max. 3 a day" is one instruction.
const SENTENCE_END =
  /([.!?]) (?=[A-ZÀ-ÞΑ-ΩЀ-Я\u0620-\u064a\uac00-\ud7af])|([。！？।])/g;

export function speechParts({ text }: Passage): string[] {
  const sentences = text
    .replace(/([^\s\d]-)\n/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(SENTENCE_END, '$&\n')
    .split('\n');
  const parts = [''];
  for (const sentence of sentences) {
    if (parts[parts.length - 1].length >= MIN_PART_LENGTH) parts.push('');
    parts[parts.length - 1] += sentence;
  }
  return parts.map(part => part.trim()).filter(Boolean);
}
