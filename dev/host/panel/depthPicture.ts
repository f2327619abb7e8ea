// Colours a depth grid: the nearer, the lighter. Doubted cells are grey.
import { clamp, type DepthGrid, type Picture } from '@forefeel/shared';

const FARTHEST_M = 6;
const NEAR_TO_FAR = [
  [255, 250, 230],
  [255, 210, 87],
  [110, 170, 200],
  [10, 63, 181],
  [11, 20, 60],
];
const DOUBTED = [120, 124, 132];

function colourAt(metres: number): number[] {
  if (!(metres > 0)) return DOUBTED;
  const place = clamp(metres / FARTHEST_M, 0, 1) * (NEAR_TO_FAR.length - 1);
  const farther = NEAR_TO_FAR[Math.ceil(place)];
  return NEAR_TO_FAR[Math.floor(place)].map(
    (nearer, channel) => nearer + (farther[channel] - nearer) * (place % 1),
  );
}

export function depthPicture({ width, height, metres }: DepthGrid): Picture {
  const rgba = new Uint8Array(metres.length * 4).fill(255);
  metres.forEach((depthM, cell) => rgba.set(colourAt(depthM), cell * 4));
  return { width, height, rgba };
}
