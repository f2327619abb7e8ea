// The radar's start, stop and fault, each heard and felt unlike any tick.
import { attempt } from '../helpers/attempt';
import type { Observable } from '../helpers/Store';
import type { CueSound, Strength, TickPlayer } from '../services';
import type { Settings } from '../settings/records';
import type { Pulse, Vibration } from './Vibration';

// Turning ticks down must not hide that the radar has stopped.
const MIN_VOLUME = 0.4;
const PULSE_MS = 250;
const PULSE_GAP_MS = 150;

const pulses = (count: number): Pulse[] =>
  Array.from({ length: count }, (_, index) => ({
    atMs: index * (PULSE_MS + PULSE_GAP_MS),
    durationMs: PULSE_MS,
  }));

const PATTERNS = { stop: pulses(2), fault: pulses(3) };

export class Cues {
  constructor(
    private readonly tickPlayer: TickPlayer,
    private readonly vibration: Vibration,
    private readonly settings: Observable<Settings>,
  ) {}

  /** A given strength is felt even when vibration is turned off. */
  play(cue: CueSound, strength?: Strength): void {
    const volume = Math.max(MIN_VOLUME, this.settings.get().tickVolume);
    attempt(() => this.tickPlayer.cue(cue, volume));
    if (cue === 'start') this.vibration.pulse(PULSE_MS, strength);
    else this.vibration.play(PATTERNS[cue], strength);
  }
}
