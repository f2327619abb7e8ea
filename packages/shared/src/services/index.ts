// Everything outside the core. A phone, a browser or a replay hands these in.
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Device, RecordStorage } from './device';
import type { ModelRuntime } from './models';
import type { Haptics, ScreenReader, Speaker, TickPlayer } from './outputs';
import type { TextEngine } from './textEngine';

export type * from './camera';
export * from './clock';
export type * from './device';
export type * from './models';
export type * from './outputs';
export type * from './textEngine';

export interface Services {
  clock: Clock;
  camera: Camera;
  models: ModelRuntime;
  textEngine: TextEngine;
  speaker: Speaker;
  screenReader: ScreenReader;
  haptics: Haptics;
  tickPlayer: TickPlayer;
  device: Device;
  storage: RecordStorage;
}
