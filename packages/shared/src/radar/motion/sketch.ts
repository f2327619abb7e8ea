// A frame's brightness, with one value for each cell of the depth model.
import type { Picture } from '../../services';
import { DEPTH_OUTPUT } from '../depthModelShape';

const GREEN = 1;

export function sketchOf({ rgba, width, height }: Picture): Float32Array {
  const sketch = new Float32Array(DEPTH_OUTPUT.width * DEPTH_OUTPUT.height);
  const side = width / DEPTH_OUTPUT.width;
  let at = GREEN;
  for (let row = 0; row < height; row++) {
    const first = Math.floor(row / side) * DEPTH_OUTPUT.width;
    for (let cell = first; cell < first + DEPTH_OUTPUT.width; cell++) {
      let sum = 0;
      for (const end = at + 4 * side; at < end; at += 4) sum += rgba[at];
      sketch[cell] += sum / (side * side);
    }
  }
  return sketch;
}
