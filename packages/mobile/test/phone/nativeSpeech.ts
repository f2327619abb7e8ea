// The native half of @iternio/react-native-tts; its JavaScript is real.
import type { SpeakOptions, Voice } from '@iternio/react-native-tts';
import { DeviceEventEmitter } from 'react-native';

import { sleep, world } from './world';

const ANDROID_START_MS = 200;
const UTTERANCE_MS = 500;

const voice = (id: string, language: string, more?: Partial<Voice>): Voice => ({
  id,
  name: id,
  language,
  quality: 300,
  latency: 200,
  networkConnectionRequired: false,
  notInstalled: false,
  ...more,
});

export const engine = {
  voices: [
    voice('en-online', 'en-US', {
      quality: 500,
      networkConnectionRequired: true,
    }),
    voice('en-novelty', 'en-US'),
    voice('en-plain', 'en-US'),
    voice('fr-canada', 'fr-CA'),
    voice('fr-france', 'fr-FR'),
    voice('de-online', 'de-DE', { networkConnectionRequired: true }),
    voice('it-absent', 'it-IT', { notInstalled: true }),
    voice('es-vocalizer', 'spa-ESP'),
  ],
  /** The voice that the user chose in the system's settings. */
  currentId: 'en-plain',
  spoken: [] as { text: string; voiceId: string; rate?: number }[],
  failing: false,
};

let androidRate = 1;
let speaking: { id: string | number; cancel(): void } | null = null;

async function whenReady<T>(answer: () => T): Promise<T> {
  if (world.os === 'android' && world.clock.now() < ANDROID_START_MS) {
    throw new Error('TTS is not ready');
  }
  return answer();
}

const emit = (event: string, utteranceId: string | number) =>
  DeviceEventEmitter.emit(event, { utteranceId });

export const TextToSpeech = {
  addListener(event: string): void {
    if (world.os === 'ios' && event === 'tts-error') {
      throw new Error('`tts-error` is not a supported event type');
    }
  },
  removeListeners(): void {},
  getInitStatus: async () => {
    const waitMs = ANDROID_START_MS - world.clock.now();
    if (waitMs > 0) await sleep(waitMs);
  },
  voices: () => whenReady(() => [...engine.voices]),
  getDefaultVoiceIdentifier: () => whenReady(() => engine.currentId),
  setDefaultVoice: (id: string) => whenReady(() => (engine.currentId = id)),
  setDefaultRate: (rate: number) =>
    whenReady(() => (androidRate = rate < 0.5 ? rate * 2 : rate * 4 - 1)),

  speak: (text: string, { iosVoiceId, rate }: SpeakOptions) =>
    whenReady(() => {
      const isIos = world.os === 'ios';
      const count = engine.spoken.push({
        text,
        voiceId: iosVoiceId ?? engine.currentId,
        rate: isIos ? rate : androidRate,
      });
      const id = isIos ? count : `hash of ${text}`;
      const cancel = world.clock.after(UTTERANCE_MS, () => {
        speaking = null;
        emit(engine.failing ? 'tts-error' : 'tts-finish', id);
      });
      speaking = { id, cancel };
      return id;
    }),

  stop: () =>
    whenReady(() => {
      if (!speaking) return;
      const { id, cancel } = speaking;
      speaking = null;
      cancel();
      // iOS may report a stopped utterance as finished.
      const event = world.os === 'ios' ? 'tts-finish' : 'tts-cancel';
      world.clock.after(20, () => emit(event, id));
    }),
};
