// Frames for tests: an even grey picture, with sensor depth if it is given.
import type { DepthGrid, Frame } from '@forefeel/shared';

export type FakeView = Partial<Frame> & { grey?: number };

export function fakeFrame(
  timestampMs: number,
  { grey = 128, ...fields }: FakeView = {},
): Frame {
  return {
    timestampMs,
    width: 480,
    height: 640,
    horizontalFovDeg: 52,
    gravity: null,
    sensorDepth: null,
    resized: async ({ width, height }) => ({
      width,
      height,
      rgba: new Uint8Array(width * height * 4).fill(grey),
    }),
    release: () => undefined,
    ...fields,
  };
}

/** A wall that faces the camera and fills its view. */
export function wallAt(distanceM: number): DepthGrid {
  const [width, height] = [15, 20];
  const metres = new Float32Array(width * height).fill(distanceM);
  return { width, height, metres };
}
