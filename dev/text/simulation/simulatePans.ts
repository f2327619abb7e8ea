// Runs seeded pans through the whole mode, and counts how each block was spoken.
import { APP_LANGUAGE } from '@forefeel/shared';
import { closest } from 'fastest-levenshtein';

import { testApp } from '../../fakes/testApp';
import { Chance } from './chance';
import { planPan } from './pan';
import { SCENES } from './scenes';

const READS_PER_SECOND = [4, 8] as const;

const flatten = (text: string) => text.replace(/\s+/g, ' ');
/** Only case, spaces and the punctuation after a word may differ. */
const wordsOf = (text: string) =>
  text.toLowerCase().replace(/[.,](?= |$)| /g, '');

/** The blocks that were spoken, in order. */
async function hear(blocks: string[], chance: Chance): Promise<string[]> {
  const { durationMs, linesAt } = planPan(blocks, chance);
  let elapsedMs = 0;
  const app = await testApp({
    mode: 'readText',
    services: {
      textEngine: {
        scripts: ['latin'],
        read: async (_, { quarterTurns }) => linesAt(elapsedMs, quarterTurns),
      },
    },
  });
  const { view } = app.core.readText;
  const { speaker } = app.services;
  const { speak } = speaker;
  const heard: string[] = [];
  speaker.speak = (text, language, rate) => {
    // A long block is spoken in parts, and a notice is in the app's own language.
    if (language !== APP_LANGUAGE) {
      const isStart = view.get().text?.startsWith(text);
      heard.push(isStart ? text : `${heard.pop()} ${text}`);
    }
    return speak(text, language, rate);
  };

  const atMoment = (ms: number) => {
    elapsedMs = ms;
    return {};
  };
  await app.film(durationMs, atMoment, chance.between(...READS_PER_SECOND));
  while (view.get().status === 'reading') await app.film(1000, undefined, 1);
  app.core.close();
  return heard;
}

export interface BlockResult {
  text: string;
  /** Every utterance that is nearer to this block than to any other. */
  heard: string[];
  /** Whether one of them has every word and number right. */
  whole: boolean;
}

export async function simulatePans(
  count: number,
  firstSeed = 0,
): Promise<BlockResult[]> {
  const results: BlockResult[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const scene = SCENES[seed % SCENES.length];
    const utterances = await hear(scene, new Chance(seed));
    const texts = scene.map(flatten);
    for (const text of texts) {
      const heard = utterances.filter(each => closest(each, texts) === text);
      const whole = heard.some(each => wordsOf(each) === wordsOf(text));
      results.push({ text, heard, whole });
    }
  }
  return results;
}
