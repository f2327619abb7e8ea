// One bundled sound on one of react-native-sound's players.
import type { Placement } from '@forefeel/shared';
import { Image } from 'react-native';
import Sound from 'react-native-sound';

const FOREVER = -1;

export class Clip {
  private sound: Sound;
  private failed = false;
  /** What was asked for while the file was still loading. */
  private awaited: Placement | null = null;

  constructor(
    private readonly asset: number,
    private readonly options = { loop: false },
  ) {
    this.sound = this.load();
  }

  /**
   * Starts the sound, or only moves it if it is playing. After a failure it
   * throws, and starts over on a new player.
   */
  play(placement: Placement): void {
    if (this.failed) {
      this.failed = false;
      this.sound.release();
      this.sound = this.load();
      throw new Error('A sound could not be played');
    }
    this.awaited = this.sound.isLoaded() ? null : placement;
    if (this.awaited) return;
    this.sound
      .setVolume(placement.volume)
      .setPan(placement.pan)
      .play(finished => (this.failed = !finished));
  }

  stop(): void {
    this.awaited = null;
    this.sound.stop();
  }

  /** 0 to 1. The library offers this only through a player. */
  systemVolume(): Promise<number> {
    return new Promise(resolve => this.sound.getSystemVolume(resolve));
  }

  private load(): Sound {
    const { uri } = Image.resolveAssetSource(this.asset);
    return new Sound(uri, '', error => {
      this.failed = Boolean(error);
      if (this.failed) return;
      if (this.options.loop) this.sound.setNumberOfLoops(FOREVER);
      if (this.awaited) this.play(this.awaited);
    });
  }
}
