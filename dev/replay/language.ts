// `replay language`: the voice for a lone block, on a phone set to English.
import { APP_LANGUAGE, chooseLanguage } from '@forefeel/shared';

import type { Replayer } from './Replayer';

export function createReplayer(): Replayer {
  return {
    async run({ text }) {
      if (text === null) throw new Error('This mode needs text');
      return { language: chooseLanguage(text, APP_LANGUAGE) };
    },
  };
}
