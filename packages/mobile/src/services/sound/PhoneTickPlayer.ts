// Ticks, the alarm and the cues, from the bundled sound files.
import type { CueSound, Placement, TickPlayer } from '@forefeel/shared';
import Sound from 'react-native-sound';

import alarm from '../../assets/sounds/alarm.wav';
import fault from '../../assets/sounds/fault.wav';
import start from '../../assets/sounds/start.wav';
import stop from '../../assets/sounds/stop.wav';
import tick from '../../assets/sounds/tick.wav';
import warm from '../../assets/sounds/warm.wav';
import { Clip } from './Clip';

// A player ignores `play` until its sound has been heard, which over Bluetooth
// takes as long as three of the fastest ticks.
const TICK_PLAYERS = 5;

export class PhoneTickPlayer implements TickPlayer {
  private readonly ticks: Clip[];
  private readonly cues: Record<CueSound, Clip>;
  private readonly tone: Clip;
  private readonly hum: Clip;
  private ticksPlayed = 0;

  constructor() {
    // Sounds on a silenced iPhone, and beside other apps' audio. It must come
    // before any sound loads.
    Sound.setCategory('Playback', true);
    this.cues = {
      start: new Clip(start),
      stop: new Clip(stop),
      fault: new Clip(fault),
    };
    this.ticks = Array.from({ length: TICK_PLAYERS }, () => new Clip(tick));
    this.tone = new Clip(alarm, { loop: true });
    this.hum = new Clip(warm, { loop: true });
  }

  tick(placement: Placement): void {
    this.ticks[this.ticksPlayed++ % TICK_PLAYERS].play(placement);
  }

  alarm(placement: Placement): void {
    this.tone.play(placement);
  }

  stopAlarm(): void {
    this.tone.stop();
  }

  cue(sound: CueSound, volume: number): void {
    this.cues[sound].play({ pan: 0, volume });
  }

  keepWarm(wanted: boolean): void {
    if (wanted) this.hum.play({ pan: 0, volume: 1 });
    else this.hum.stop();
  }

  systemVolume(): Promise<number> {
    return this.tone.systemVolume();
  }
}
