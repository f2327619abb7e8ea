// Plays the app's own sound files through Web Audio: aloud, or into a recording.
import type { Placement } from '@forefeel/shared';

import type { HostEvent, HostEvents } from './HostEvents';

const NAMES = ['tick', 'alarm', 'start', 'stop', 'fault', 'warm'] as const;
const CENTRED = { pan: 0, volume: 1 };

type SoundName = (typeof NAMES)[number];
type Sounds = Record<SoundName, AudioBuffer>;

interface Playing {
  source: AudioBufferSourceNode;
  place(placement: Placement, atS: number): void;
}

async function decode(context: BaseAudioContext, name: SoundName) {
  const response = await fetch(
    new URL(
      `../../../packages/mobile/src/assets/sounds/${name}.wav`,
      import.meta.url,
    ),
  );
  return [name, await context.decodeAudioData(await response.arrayBuffer())];
}

export class Loudspeaker {
  soundsPlaying = 0;
  private readonly systemVolume: GainNode;
  private readonly loops = new Map<SoundName, Playing>();

  static async on(context: BaseAudioContext): Promise<Loudspeaker> {
    const sounds = await Promise.all(NAMES.map(name => decode(context, name)));
    return new Loudspeaker(context, Object.fromEntries(sounds));
  }

  private constructor(
    private readonly context: BaseAudioContext,
    private readonly sounds: Sounds,
  ) {
    this.systemVolume = new GainNode(context);
    this.systemVolume.connect(context.destination);
  }

  play(event: HostEvent, atS = this.context.currentTime): void {
    switch (event.kind) {
      case 'tick':
        return void this.start('tick', event, atS);
      case 'cue':
        return void this.start(event.sound, { ...event, pan: 0 }, atS);
      case 'alarm':
        return this.loop('alarm', event, atS);
      case 'stopAlarm':
        return this.endLoop('alarm', atS);
      case 'warm':
        return event.warm
          ? this.loop('warm', CENTRED, atS)
          : this.endLoop('warm', atS);
      case 'mute':
        this.systemVolume.gain.setValueAtTime(event.muted ? 0 : 1, atS);
    }
  }

  private loop(name: SoundName, placement: Placement, atS: number): void {
    const playing = this.loops.get(name) ?? this.start(name, placement, atS);
    playing.source.loop = true;
    playing.place(placement, atS);
    this.loops.set(name, playing);
  }

  private endLoop(name: SoundName, atS: number): void {
    this.loops.get(name)?.source.stop(atS);
    this.loops.delete(name);
  }

  private start(name: SoundName, placement: Placement, atS: number): Playing {
    const { context } = this;
    const buffer = this.sounds[name];
    const source = new AudioBufferSourceNode(context, { buffer });
    const level = new GainNode(context, { gain: placement.volume });
    const panner = new StereoPannerNode(context, { pan: placement.pan });
    source.connect(level).connect(panner).connect(this.systemVolume);
    source.onended = () => {
      panner.disconnect();
      this.soundsPlaying--;
    };
    source.start(atS);
    this.soundsPlaying++;
    return {
      source,
      place({ pan, volume }, whenS) {
        level.gain.setValueAtTime(volume, whenS);
        panner.pan.setValueAtTime(pan, whenS);
      },
    };
  }
}

/** Sounds each event from the first press on the page, as browsers require. */
export async function playAloud(events: HostEvents): Promise<Loudspeaker> {
  const context = new AudioContext();
  const loudspeaker = await Loudspeaker.on(context);
  addEventListener('click', () => void context.resume(), { capture: true });
  events.subscribe(event => loudspeaker.play(event));
  return loudspeaker;
}
