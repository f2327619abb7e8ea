// The camera as the core sees it: upright frames, asked for one at a time.
import type { Mode } from '../modes/mode';

export interface Size {
  width: number;
  height: number;
}

/** Upright pixels, four bytes each, with no row padding. */
export interface Picture extends Size {
  rgba: Uint8Array;
}

/** Camera axes: x to the right, y down the picture, z into the scene. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Depth over a whole upright frame, row by row, at most 64 cells a side. */
export interface DepthGrid extends Size {
  /** Along the optical axis. NaN, zero or less is no value. */
  metres: Float32Array;
}

/** One upright capture, held in memory until it is released. */
export interface Frame extends Size {
  /** When it was captured, on the camera's own clock. */
  timestampMs: number;
  /** Across the upright picture; null when the camera does not say. */
  horizontalFovDeg: number | null;
  /** Unit vector toward the ground: (0, 1, 0) for a level camera. */
  gravity: Vector | null;
  /** A depth sensor's view of the same moment; null if it has no fresh one. */
  sensorDepth: DepthGrid | null;
  /** The whole frame, smoothly stretched to the size. */
  resized(size: Size): Promise<Picture>;
  release(): void;
}

export interface CameraFeed {
  /**
   * The first frame captured after the call; frames that nobody waits for are
   * dropped. One call is open at a time. It may reject or never answer.
   */
  next(): Promise<Frame>;
  /** Drops every other frame. */
  setHalfRate(halved: boolean): void;
  /** Lights the torch until the feed closes. Rejects when there is none. */
  lightTorch(): Promise<void>;
  close(): void;
}

export type CameraPermission = 'granted' | 'denied' | 'unasked';

export interface Camera {
  permission(): CameraPermission;
  requestPermission(): Promise<void>;
  /** Starts the camera, set up for the mode. One feed is open at a time. */
  open(mode: Mode): CameraFeed;
}
