// Speech by the browser's offline voices. Where it has none, and for the screen
// reader's channel, words are captions that take as long as speech would.
import {
  baseLanguage,
  speakingTimeMs,
  Store,
  type Cancel,
  type Clock,
  type ScreenReader,
  type Speaker,
} from '@forefeel/shared';

import type { HostEvents } from './HostEvents';
import type { Switches } from './PhoneSystem';

export interface SpeechOptions {
  voices: () => SpeechSynthesisVoice[];
  /** The languages that count as having a voice even when they have none. */
  captionLanguages?: string[];
}

/** Other voices would send the words to a server. */
export function offlineVoices(): SpeechSynthesisVoice[] {
  const rank = (voice: SpeechSynthesisVoice) =>
    2 * Number(voice.default) + Number(voice.lang === navigator.language);
  return speechSynthesis
    .getVoices()
    .filter(voice => voice.localService)
    .sort((a, b) => rank(b) - rank(a));
}

export function browserSpeech(
  { voices, captionLanguages = ['en-GB', 'fr-FR'] }: SpeechOptions,
  parts: { clock: Clock; events: HostEvents; switches: Switches },
) {
  const { clock, events, switches } = parts;
  /** The last words that no voice said, for the visitor's own screen reader. */
  const unvoiced = new Store({ id: 0, text: '', language: 'en' });
  let stopSpeaking: Cancel | null = null;

  // Browsers start to list their voices only when first asked.
  voices();

  function caption(
    text: string,
    language: string,
    rate: number,
    done: () => void,
  ): Cancel {
    unvoiced.set({ id: unvoiced.get().id + 1, text, language });
    return clock.after(speakingTimeMs(text, rate), done);
  }

  const speaker: Speaker = {
    languages: async () => [
      ...voices().map(voice => voice.lang),
      ...captionLanguages,
    ],
    speak: (text, language, rate) =>
      new Promise((resolve, reject) => {
        events.emit({ kind: 'speak', text, language, rate });
        const voice = voices().find(
          ({ lang }) => baseLanguage(lang) === baseLanguage(language),
        );
        if (!voice) {
          stopSpeaking = caption(text, language, rate, resolve);
          return;
        }
        stopSpeaking = () => speechSynthesis.cancel();
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {
            voice,
            rate,
            volume: switches.muted.get() ? 0 : 1,
            onend: () => resolve(),
            onerror: reject,
          }),
        );
      }),
    cancel() {
      events.emit({ kind: 'cancelSpeech' });
      stopSpeaking?.();
    },
  };

  const screenReader: ScreenReader = {
    enabled: switches.screenReader,
    reportsFinish: true,
    announce: (text, { interrupt }) =>
      new Promise(resolve => {
        events.emit({ kind: 'announce', text, interrupt });
        caption(text, 'en', 1, resolve);
      }),
  };

  return { speaker, screenReader, unvoiced };
}
