// The native half of react-native-sound, as patched; its JavaScript is real.
import type { Spec as Android } from 'react-native-sound/src/NativeSoundAndroid';
import type { Spec as Ios } from 'react-native-sound/src/NativeSoundIOS';

import { partOf, sleep, world } from './world';

const LOAD_MS = 30;
/** From `play` until a player is free again, as over Bluetooth. */
const BUSY_MS = 360;

interface Player {
  name: string;
  left: number;
  right: number;
  pan: number;
  loop: boolean;
  playing: boolean;
}

export const audio = {
  category: [] as unknown[],
  players: new Map<number, Player>(),
  /** Each start of a sound, with its loudness in each ear. */
  heard: [] as { name: string; atMs: number; left: number; right: number }[],
  faults: { load: false, play: false },
  playing: () =>
    [...audio.players.values()]
      .filter(player => player.playing)
      .map(player => player.name),
};

const playerOf = (key: number) => audio.players.get(key) as Player;

function ears({ left, right, pan }: Player) {
  return world.os === 'android'
    ? { left, right }
    : { left: left * Math.min(1, 1 - pan), right: left * Math.min(1, 1 + pan) };
}

export const RNSound = partOf<Android & Ios>({
  addListener() {},
  removeListeners() {},
  getDirectories: () => partOf({}),
  setCategory: (...category) => void (audio.category = category),
  getSystemVolume: answer => answer(world.systemVolume),
  prepare(file, key, _options, done: (error: unknown) => void) {
    const name = /^(?:src_assets_sounds_(\w+)|file:.*\/(\w+)\.wav)$/.exec(file);
    void sleep(LOAD_MS).then(() => {
      if (!name || audio.faults.load) return done({ code: -1 });
      const silent = { left: 1, right: 1, pan: 0, loop: false, playing: false };
      audio.players.set(key, { name: name[1] ?? name[2], ...silent });
      done(null);
    });
  },
  setVolume: (key, left, right) =>
    Object.assign(playerOf(key), { left, right }),
  setPan: (key, pan) => void (playerOf(key).pan = pan),
  setLooping: (key, loop) => void (playerOf(key).loop = loop),
  setNumberOfLoops: (key, loops) => void (playerOf(key).loop = loops < 0),
  play(key, onEnd) {
    const player = playerOf(key);
    if (audio.faults.play) return onEnd(false);
    if (player.playing) return;
    player.playing = true;
    const { name, loop } = player;
    audio.heard.push({ name, atMs: world.clock.now(), ...ears(player) });
    if (loop) return;
    world.clock.after(BUSY_MS, () => {
      player.playing = false;
      onEnd(true);
    });
  },
  stop: key => void (playerOf(key).playing = false),
  release: key => void audio.players.delete(key),
});
