// The phone behind the fake libraries: what tests set, and what they observe.
import type { Clock } from '@forefeel/shared';
import type { PixelFormat } from 'react-native-nitro-image';
import type { DeviceType, PermissionStatus } from 'react-native-vision-camera';

/** Metres at a place in the portrait view, each way from 0 to 1. */
export type Scene = (across: number, down: number) => number;

/** The fake camera shows distance as red, and the fake model reads it back. */
export const METRES_AT_FULL_RED = 8;

export const world = {
  os: 'ios' as 'ios' | 'android',
  clock: undefined as unknown as Clock,
  scene: (() => 7) as Scene,
  /** In the sensor's axes: an upright phone. */
  gravity: { x: 0, y: -9.81, z: 0 },
  cameras: ['wide-angle'] as DeviceType[],
  permission: 'authorized' as PermissionStatus,
  grantsPermission: true,
  /** The order in which iOS happens to draw. */
  drawnOrder: 'BGRA' as PixelFormat,
  headphones: false,
  systemVolume: 0.5,
  thermalState: 0,
};

export function sleep(delayMs: number): Promise<void> {
  return new Promise(resolve => world.clock.after(delayMs, resolve));
}

/** The part of a library's object that we use, checked against its type. */
export function partOf<T>(part: Partial<T>): T {
  return part as T;
}

/** How many of each kind of native object have not been disposed. */
export const alive: Record<string, number> = {};

/** As Nitro's objects do, it throws on any use after `dispose`. */
export function hybrid<T extends { dispose(): void }>(
  kind: string,
  part: Partial<T>,
): T {
  let disposed = false;
  alive[kind] = (alive[kind] ?? 0) + 1;
  return new Proxy(part as T, {
    get(target, key) {
      if (disposed && key in target) throw new Error(`${kind} is disposed`);
      if (key !== 'dispose') return Reflect.get(target, key);
      return () => {
        disposed = true;
        alive[kind]--;
        part.dispose?.();
      };
    },
  });
}
