// Everyday English for the detector's classes, with counts and plurals.
import type { Label } from '../detector/labels';

const EVERYDAY_NAMES: Partial<Record<Label, string>> = {
  airplane: 'plane',
  broccoli: 'piece of broccoli',
  'cell phone': 'phone',
  couch: 'sofa',
  'dining table': 'table',
  donut: 'doughnut',
  'hair drier': 'hair dryer',
  motorcycle: 'motorbike',
  mouse: 'computer mouse',
  'potted plant': 'plant',
  refrigerator: 'fridge',
  remote: 'remote control',
  'sports ball': 'ball',
  // The class holds computer monitors too.
  tv: 'screen',
};

const IRREGULAR_PLURALS: Partial<Record<Label, string>> = {
  broccoli: 'pieces of broccoli',
  knife: 'knives',
  mouse: 'computer mice',
  person: 'people',
  sheep: 'sheep',
};

const NEVER_COUNTED: readonly Label[] = ['scissors', 'skis', 'stairs'];

/** Things hide each other, so a higher count would seldom be right. */
const COUNTS: Record<number, string | undefined> = { 2: 'two', 3: 'three' };

export interface Name {
  words: string;
  plural: boolean;
}

/** `again` is for a kind that the description has already named. */
export function nameOf(label: Label, count: number, again: boolean): Name {
  const noun = EVERYDAY_NAMES[label] ?? label;
  const more = again ? 'more ' : '';
  if (NEVER_COUNTED.includes(label)) {
    return { words: `${more}${noun}`, plural: true };
  }
  if (count === 1) {
    const article = /^[aeiou]/.test(noun) ? 'an' : 'a';
    return { words: `${again ? 'another' : article} ${noun}`, plural: false };
  }
  const ending = /(s|ch|sh)$/.test(noun) ? 'es' : 's';
  const nouns = IRREGULAR_PLURALS[label] ?? `${noun}${ending}`;
  const words = `${COUNTS[count] ?? 'several'} ${more}${nouns}`;
  return { words, plural: true };
}
