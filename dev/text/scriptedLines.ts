// Lines as an engine would give them, for tests and benchmarks.
import { toRadians, type TextLine } from '@forefeel/shared';

/** The size of a fake frame. */
export const FRAME = { width: 480, height: 640 };

interface Setting {
  /** The top left of the first row, and the height of the letters, in pixels. */
  x?: number;
  y?: number;
  height?: number;
  confidence?: number;
}

/** Sets a text's rows one under another, well inside the frame unless told. */
export function linesOf(text: string, setting: Setting = {}): TextLine[] {
  const { x = 80, y = 200, height = 10, confidence = 0.95 } = setting;
  return text.split('\n').map((row, index) => {
    const right = x + row.length * height * 0.5;
    const top = y + index * height * 1.3;
    const corners = [
      [x, top],
      [right, top],
      [right, top + height],
      [x, top + height],
    ].map(([across, down]) => ({
      x: across / FRAME.width,
      y: down / FRAME.height,
    }));
    return { text: row, confidence, corners };
  });
}

/** Turns lines clockwise about the middle of the frame. */
export function turned(lines: TextLine[], degrees: number): TextLine[] {
  const [cos, sin] = [
    Math.cos(toRadians(degrees)),
    Math.sin(toRadians(degrees)),
  ];
  return lines.map(line => ({
    ...line,
    corners: line.corners.map(corner => {
      const x = (corner.x - 0.5) * FRAME.width;
      const y = (corner.y - 0.5) * FRAME.height;
      return {
        x: 0.5 + (x * cos - y * sin) / FRAME.width,
        y: 0.5 + (x * sin + y * cos) / FRAME.height,
      };
    }),
  }));
}
