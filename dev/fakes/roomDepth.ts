// Exact depth of a floor with boxes on it, as a phone's sensor would see it.
import { toRadians, type Frame, type Size } from '@forefeel/shared';

type Span = readonly [number, number];

/** In metres: to the user's right, above the floor, and ahead. */
export interface Box {
  across: Span;
  up: Span;
  ahead: Span;
}

interface Pose extends Partial<Size> {
  heightM?: number;
  pitchDeg?: number;
}

const TAN_X = Math.tan(toRadians(52 / 2));
const TAN_Y = (TAN_X * 4) / 3;
const HORIZON_M = 30;

function crossing([from, to]: Span, origin: number, slope: number): Span {
  const [a, b] = [(from - origin) / slope, (to - origin) / slope];
  return a < b ? [a, b] : [b, a];
}

export function roomDepth(
  boxes: readonly Box[],
  { heightM = 1.2, pitchDeg = 0, width = 48, height = 64 }: Pose = {},
) {
  const [sin, cos] = [Math.sin, Math.cos].map(of => of(toRadians(pitchDeg)));
  const metres = Float32Array.from({ length: width * height }, (_, cell) => {
    const u = ((2 * (cell % width) + 1) / width - 1) * TAN_X;
    const v = ((2 * Math.floor(cell / width) + 1) / height - 1) * TAN_Y;
    const fall = v * cos + sin;
    const hits = boxes.map(box => {
      const spans = [
        crossing(box.across, 0, u),
        crossing(box.up, heightM, -fall),
        crossing(box.ahead, 0, cos - v * sin),
      ];
      const enter = Math.max(...spans.map(span => span[0]));
      const leave = Math.min(...spans.map(span => span[1]));
      return enter > 0 && enter <= leave ? enter : HORIZON_M;
    });
    return Math.min(fall > 0 ? heightM / fall : HORIZON_M, HORIZON_M, ...hits);
  });
  return {
    sensorDepth: { width, height, metres },
    gravity: { x: 0, y: cos, z: sin },
  } satisfies Partial<Frame>;
}
