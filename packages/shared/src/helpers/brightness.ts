// How light a picture is, from a sample small enough for Hermes.
import type { Picture } from '../services';

const SAMPLES = 251;

/** Mean luminance, 0 to 255. */
export function brightness({ rgba }: Picture): number {
  const step = rgba.length / 4 / SAMPLES;
  let sum = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const at = Math.floor(sample * step) * 4;
    sum += 0.299 * rgba[at] + 0.587 * rgba[at + 1] + 0.114 * rgba[at + 2];
  }
  return sum / SAMPLES;
}
