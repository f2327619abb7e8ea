// What the user hears and feels.
import type { Observable } from '../helpers/Store';

export interface Speaker {
  /** BCP-47 tags of the voices that work offline. */
  languages(): Promise<string[]>;
  /** `rate` is 0.5 to 2. Resolves when spoken; may reject or never answer. */
  speak(text: string, language: string, rate: number): Promise<void>;
  cancel(): void;
}

export interface ScreenReader {
  readonly enabled: Observable<boolean>;
  /** Whether `announce` normally resolves when the text has been spoken. */
  readonly reportsFinish: boolean;
  /** Never answers where the system reports no finish. */
  announce(text: string, options: { interrupt: boolean }): Promise<void>;
}

export type Strength = 'low' | 'high';

export interface Haptics {
  readonly available: Observable<boolean>;
  tap(strength: Strength): void;
  pulse(strength: Strength, durationMs: number): void;
  /** Vibrates without a break until `stop`. */
  hold(strength: Strength): void;
  stop(): void;
}

/** Soft sounds unlike any tick: the radar starts, stops or cannot see. */
export type CueSound = 'start' | 'stop' | 'fault';

export interface Placement {
  /** -1 (left) to 1 (right). */
  pan: number;
  /** 0 to 1. */
  volume: number;
}

export interface TickPlayer {
  /** Throws when the sound cannot be played, as do `alarm` and `cue`. */
  tick(placement: Placement): void;
  /**
   * Starts the looping tone or moves it. It is called again several times a
   * second, so a tone that the system has paused is started again.
   */
  alarm(placement: Placement): void;
  stopAlarm(): void;
  cue(sound: CueSound, volume: number): void;
  /** Keeps the audio route from dozing through a first tick. */
  keepWarm(warm: boolean): void;
}
