// Stand-ins for every service, which record what the user would hear and feel.
import {
  speakingTimeMs,
  Store,
  type CueSound,
  type Placement,
  type RecordKey,
  type Services,
  type Strength,
} from '@forefeel/shared';

import { ManualCamera } from './ManualCamera';
import { ManualClock } from './ManualClock';

export type Output =
  | { kind: 'speak'; text: string; language: string; rate: number }
  | { kind: 'announce'; text: string; interrupt: boolean }
  | ({ kind: 'tick' | 'alarm' } & Placement)
  | { kind: 'cue'; sound: CueSound; volume: number }
  | { kind: 'tap' | 'hold'; strength: Strength }
  | { kind: 'pulse'; strength: Strength; durationMs: number }
  | { kind: 'cancelSpeech' | 'stopAlarm' | 'stopHold' };

export type LoggedOutput = Output & { atMs: number };

export function fakeServices(clock = new ManualClock()) {
  const log: LoggedOutput[] = [];
  const record = (output: Output) =>
    void log.push({ ...output, atMs: clock.now() });
  const timeToSay = (text: string, rate: number) =>
    new Promise<void>(done => clock.after(speakingTimeMs(text, rate), done));
  const stored = new Map<RecordKey, string>();
  const state = { awake: false, warm: false, voices: ['en-GB', 'fr-FR'] };

  const services = {
    clock,
    camera: new ManualCamera(),
    models: {
      load: name => Promise.reject(new Error(`No ${name} model was handed in`)),
    },
    textEngine: { scripts: ['latin'], read: async () => [] },
    speaker: {
      languages: async () => state.voices,
      speak(text, language, rate) {
        record({ kind: 'speak', text, language, rate });
        return timeToSay(text, rate);
      },
      cancel: () => record({ kind: 'cancelSpeech' }),
    },
    screenReader: {
      enabled: new Store(false),
      reportsFinish: true,
      announce(text, { interrupt }) {
        record({ kind: 'announce', text, interrupt });
        return timeToSay(text, 1);
      },
    },
    haptics: {
      available: new Store(true),
      tap: strength => record({ kind: 'tap', strength }),
      pulse: (strength, durationMs) =>
        record({ kind: 'pulse', strength, durationMs }),
      hold: strength => record({ kind: 'hold', strength }),
      stop: () => record({ kind: 'stopHold' }),
    },
    tickPlayer: {
      tick: placement => record({ kind: 'tick', ...placement }),
      alarm: placement => record({ kind: 'alarm', ...placement }),
      stopAlarm: () => record({ kind: 'stopAlarm' }),
      cue: (sound, volume) => record({ kind: 'cue', sound, volume }),
      keepWarm: warm => void (state.warm = warm),
    },
    device: {
      language: 'en-GB',
      foreground: new Store(true),
      hot: new Store(false),
      headphones: new Store(false),
      muted: new Store(false),
      keepAwake: awake => void (state.awake = awake),
      openSystemSettings: () => undefined,
    },
    storage: {
      read: async key => stored.get(key) ?? null,
      write: async (key, json) => void stored.set(key, json),
    },
  } satisfies Services;

  return {
    services,
    log,
    stored,
    state,
    /** The logged outputs of some kinds, in order. */
    outputs: (...kinds: Output['kind'][]) =>
      log.filter(output => kinds.includes(output.kind)),
    /** Everything said, by the speech engine or the screen reader. */
    spoken: () => log.flatMap(output => ('text' in output ? output.text : [])),
  };
}
