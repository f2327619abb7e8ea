// VisionCamera's frames and depth maps, laid out as each platform lays them.
// A buffer is the camera's again once disposed, and is then overwritten.
import type { Depth, Frame, FramePlane } from 'react-native-vision-camera';

import { hybrid, METRES_AT_FULL_RED, partOf, world } from './world';

export const PORTRAIT = { width: 90, height: 120 };
export const LONG_SIDE_FOV_DEG = 70;
const DEPTH = { width: 120, height: 90 };
const GREEN = 120;
const BLUE = 250;
const ROW_ALIGNMENT = 64;
/** If padding or a reused buffer is ever read, it looks like a collision. */
const JUNK_M = 0.1;

const paddedRow = (width: number) =>
  Math.ceil((4 * width) / ROW_ALIGNMENT) * ROW_ALIGNMENT;

function timestamp(): number {
  const sinceBootMs = 5_000_000 + world.clock.now();
  return world.os === 'ios' ? sinceBootMs / 1e3 : sinceBootMs * 1e6;
}

/** `rotated` is whether the output asked for physical rotation. */
export function captureFrame(rotated: boolean): Frame {
  const isIos = world.os === 'ios';
  const { width, height } = PORTRAIT;
  const bytesPerRow = paddedRow(width);
  const lastRow = isIos ? bytesPerRow + ROW_ALIGNMENT : 4 * width;
  const bytes = new Uint8Array(bytesPerRow * (height - 1) + lastRow);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const metres = world.scene((x + 0.5) / width, (y + 0.5) / height);
      const at = y * bytesPerRow + 4 * x;
      bytes[at + (isIos ? 2 : 0)] = (255 * metres) / METRES_AT_FULL_RED + 0.5;
      bytes[at + 1] = GREEN;
      bytes[at + (isIos ? 0 : 2)] = BLUE;
      bytes[at + 3] = 255;
    }
  }
  const pixels = { bytesPerRow, getPixelBuffer: () => bytes.buffer };
  const focal = height / 2 / Math.tan((LONG_SIDE_FOV_DEG * Math.PI) / 360);
  return hybrid<Frame>('frame', {
    ...pixels,
    width,
    height,
    timestamp: timestamp(),
    orientation: rotated ? 'up' : 'left',
    pixelFormat: isIos ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
    cameraIntrinsicMatrix: isIos
      ? [focal, 0, 0, 0, focal, 0, width / 2, height / 2, 1]
      : undefined,
    getPlanes: () => (isIos ? [] : [partOf<FramePlane>(pixels)]),
    dispose: () => void bytes.fill(0),
  });
}

/** Landscape, with the scene's top at its left, and half floats until converted. */
export function captureDepth(): Depth {
  const { width, height } = DEPTH;
  const shape = {
    width,
    height,
    timestamp: timestamp(),
    orientation: 'left',
    depthDataAccuracy: 'absolute',
  } as const;
  const convert: Depth['convert'] = pixelFormat => {
    if (pixelFormat !== 'depth-32-bit') throw new Error('Not metres');
    const stride = paddedRow(width) / 4;
    const metres = new Float32Array(stride * height + 16).fill(JUNK_M);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const across = 1 - (y + 0.5) / height;
        metres[y * stride + x] = world.scene(across, (x + 0.5) / width);
      }
    }
    return hybrid<Depth>('depth', {
      ...shape,
      pixelFormat,
      bytesPerRow: 4 * stride,
      getDepthData: () => metres.buffer,
      dispose: () => void metres.fill(JUNK_M),
    });
  };
  return hybrid<Depth>('depth', {
    ...shape,
    pixelFormat: 'disparity-16-bit',
    convert,
  });
}
