// Turns a picture and wraps it as a PPM, the plainest file that Tesseract opens.
import type { Picture, Size, TextRequest } from '@forefeel/shared';

export interface Pixmap extends Size {
  file: Uint8Array;
}

export function toPixmap(
  picture: Picture,
  quarterTurns: TextRequest['quarterTurns'],
  inverted: boolean,
): Pixmap {
  const { rgba, width: across, height: down } = picture;
  const [width, height] = quarterTurns % 2 ? [down, across] : [across, down];
  // The source pixel of the top left, and the steps to the right and downward.
  const [origin, stepX, stepY] = [
    [0, 1, across],
    [(down - 1) * across, -across, 1],
    [down * across - 1, -1, -across],
    [across - 1, across, -1],
  ][quarterTurns];

  const header = new TextEncoder().encode(`P6\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + width * height * 3);
  file.set(header);
  const flip = inverted ? 255 : 0;
  let to = header.length;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = (origin + x * stepX + y * stepY) * 4;
      file[to++] = rgba[from] ^ flip;
      file[to++] = rgba[from + 1] ^ flip;
      file[to++] = rgba[from + 2] ^ flip;
    }
  }
  return { width, height, file };
}
