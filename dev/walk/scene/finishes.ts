// The room's materials: boards, wood, plaster, cloth and paint.
import { between, block, paint, speckle, type Brush } from './painting';
import type { Finish } from './parts';

function grain(brush: Brush, [x, y, length, width]: number[]): void {
  for (let line = 0; line < width * 0.7; line++) {
    const at = y + between(2, width - 2);
    brush.strokeStyle = `hsl(25 55% ${between(12, 45)}% / ${between(0.04, 0.2)})`;
    brush.lineWidth = between(0.5, 1);
    brush.beginPath();
    brush.moveTo(x + between(0, length / 3), at);
    brush.quadraticCurveTo(
      x + between(0.3, 0.7) * length,
      at + between(-5, 5),
      x + length - between(0, length / 3),
      at + between(-2, 2),
    );
    brush.stroke();
  }
}

const BOARDS = paint([768, 768], '#a67c52', brush => {
  const [side, width] = [768, 48];
  for (let y = 0; y < side; y += width) {
    const start = Math.round(between(-side / 2, 0));
    const shades = [0, 1].map(
      () => `hsl(${between(28, 33)} ${between(34, 42)}% ${between(49, 59)}%)`,
    );
    // The third board is the first again, so that the texture repeats.
    for (const board of [0, 1, 2]) {
      const x = start + (board * side) / 2;
      block(brush, [x, y, side / 2, width], shades[board % 2]);
      grain(brush, [x, y, side / 2, width]);
      block(brush, [x, y, 1, width], '#5e442c');
    }
    block(brush, [0, y, side, 1], '#5e442c');
  }
  speckle(brush, 5);
});
BOARDS.anisotropy = 2;

const WOOD = paint([256, 256], '#f2e2cd', brush => {
  for (const x of [-128, 0, 128]) grain(brush, [x, 0, 256, 256]);
  speckle(brush, 4);
});

const PLASTER = paint([128, 128], '#f8f8f8', brush => speckle(brush, 6));

const WEAVE = paint([128, 128], '#e6e6e6', brush => {
  for (let at = 0; at < 128; at += 2) {
    block(brush, [at, 0, 1, 128], `rgb(0 0 0 / ${between(0, 0.14)})`);
    block(brush, [0, at, 128, 1], `rgb(0 0 0 / ${between(0, 0.14)})`);
  }
  speckle(brush, 16);
});

export const plain = (colour: number): Finish => ({ colour });
export const wood = (colour: number) => ({ colour, texture: WOOD, tileM: 0.6 });
export const matt = (colour: number) => ({
  colour,
  texture: PLASTER,
  tileM: 0.5,
});
export const cloth = (colour: number) => ({
  colour,
  texture: WEAVE,
  tileM: 0.35,
});

export const FLOORBOARDS = { colour: 0xffffff, texture: BOARDS, tileM: 2.2 };
export const OAK = wood(0xc08f5c);
export const WALNUT = wood(0x7d5236);
export const WHITE_PAINT = plain(0xf4f2ec);
export const CHINA = plain(0xfafaf8);
export const STEEL = plain(0xb4b6b8);
export const IRON = plain(0x2b2b2d);
export const LAMPLIGHT: Finish = { colour: 0xfff6e2, glows: true };
