// What the radar learns from one frame.

export const MIN_CONFIDENCE = 0.4;
export const SENSOR_RANGE_M = 5;
export const CAMERA_RANGE_M = 3;

export interface RawReading {
  /** When the frame was captured, on the camera's clock. */
  timestampMs: number;
  /** Given beyond range too; null when the frame told nothing. */
  rawM: number | null;
  azimuthDeg: number;
  confidence: number;
  label: 'person' | null;
  /** The range of whatever measured it: the sensor or the camera alone. */
  maxRangeM: number;
  /** How far the camera looks below the horizon, where that is known. */
  pitchDeg: number | null;
}

export interface DepthReading extends RawReading {
  smoothedM: number | null;
}

export interface TimedDistance {
  timestampMs: number;
  rawM: number;
}

export function isSighted<Reading extends RawReading>(
  reading: Reading,
): reading is Reading & TimedDistance {
  return (
    reading.rawM !== null &&
    Number.isFinite(reading.rawM) &&
    reading.rawM > 0 &&
    reading.confidence >= MIN_CONFIDENCE
  );
}
