// The system's speech engine, held to voices that work offline.
import { Turns, type Speaker } from '@forefeel/shared';
import Tts from '@iternio/react-native-tts';
import { Platform } from 'react-native';

import { chooseVoice, offlineVoices, type OfflineVoice } from './voices';

interface Utterance {
  /** Null until the engine has taken it. */
  id: string | number | null;
  resolve(): void;
  reject(error: Error): void;
}

/** The library's scale: 0.25 is half speed, 0.5 normal and 0.75 double. */
function engineRate(rate: number): number {
  return rate < 1 ? rate / 2 : (rate + 1) / 4;
}

export class PhoneSpeaker implements Speaker {
  private readonly turns = new Turns();
  private readonly voiceIds = new Map<string, string>();
  private voices: OfflineVoice[] | null = null;
  private current: Utterance | null = null;

  constructor(private readonly deviceLanguage: string) {
    // Cancel events are not heeded: on Android the same words have the same id,
    // so a late one would end the utterance that repeats them.
    Tts.addEventListener('tts-finish', ({ utteranceId }) => {
      if (this.current?.id === utteranceId) this.current.resolve();
    });
    // iOS has no such event, and raises an error if it is listened for.
    if (Platform.OS === 'ios') return;
    Tts.addEventListener('tts-error', ({ utteranceId }) => {
      if (this.current?.id !== utteranceId) return;
      this.current.reject(new Error('The speech engine failed'));
    });
  }

  async languages(): Promise<string[]> {
    this.voices = await offlineVoices();
    return [...new Set(this.voices.map(voice => voice.tag))];
  }

  speak(text: string, language: string, rate: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const utterance: Utterance = { id: null, resolve, reject };
      this.current = utterance;
      const send = async () => {
        const options = await this.prepare(language, engineRate(rate));
        if (this.current !== utterance) return;
        utterance.id = await Tts.speak(text, options);
      };
      this.turns.take(send).catch(reject);
    });
  }

  cancel(): void {
    this.current?.resolve();
    this.current = null;
    // It fails only when the engine has not started, and so is silent anyway.
    Tts.stop(false).catch(() => undefined);
  }

  /** iOS takes voice and rate with the text; Android must be set beforehand. */
  private async prepare(language: string, rate: number) {
    const voiceId = await this.voiceFor(language);
    if (Platform.OS === 'ios') return { iosVoiceId: voiceId, rate };
    await Promise.all([Tts.setDefaultVoice(voiceId), Tts.setDefaultRate(rate)]);
    return {};
  }

  /** A language keeps its voice for as long as that stays installed. */
  private async voiceFor(language: string): Promise<string> {
    const voices = (this.voices ??= await offlineVoices());
    const { id } =
      voices.find(voice => voice.id === this.voiceIds.get(language)) ??
      (await chooseVoice(voices, language, this.deviceLanguage));
    this.voiceIds.set(language, id);
    return id;
  }
}
