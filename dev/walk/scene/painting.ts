// Textures are painted in code, and come out the same every time.
import { CanvasTexture, MathUtils, RepeatWrapping, type Texture } from 'three';

export type Brush = OffscreenCanvasRenderingContext2D;

/** The next of a fixed series of random numbers. */
export function between(low: number, high: number): number {
  return MathUtils.lerp(low, high, MathUtils.seededRandom());
}

export function paint(
  [width, height]: number[],
  ground: string,
  draw: (brush: Brush) => void,
): Texture {
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d', { willReadFrequently: true })!;
  brush.fillStyle = ground;
  brush.fillRect(0, 0, width, height);
  draw(brush);
  return new CanvasTexture(canvas, undefined, RepeatWrapping, RepeatWrapping);
}

/** Lightens or darkens every pixel by up to `amount` of 255. */
export function speckle(brush: Brush, amount: number): void {
  const { width, height } = brush.canvas;
  const image = brush.getImageData(0, 0, width, height);
  const { data } = image;
  for (let at = 0; at < data.length; at += 4) {
    const change = between(-amount, amount);
    data[at] += change;
    data[at + 1] += change;
    data[at + 2] += change;
  }
  brush.putImageData(image, 0, 0);
}

export function disc(
  brush: Brush,
  [x, y, radius]: number[],
  colour: string,
): void {
  brush.fillStyle = colour;
  brush.beginPath();
  brush.arc(x, y, radius, 0, 2 * Math.PI);
  brush.fill();
}

export function block(
  brush: Brush,
  [x, y, width, height]: number[],
  colour: string | CanvasGradient,
): void {
  brush.fillStyle = colour;
  brush.fillRect(x, y, width, height);
}
