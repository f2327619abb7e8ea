// Everything in the room that shows a picture or words.
import fontUrl from '@forefeel/mobile/src/assets/fonts/AtkinsonHyperlegible-Bold.ttf?url';

import { between, block, disc, paint, speckle, type Brush } from './painting';
import type { Finish } from './parts';

const SIDE = 384;

function print(ground: string, draw: (brush: Brush) => void): Finish {
  const texture = paint([SIDE, SIDE], ground, brush => {
    draw(brush);
    speckle(brush, 5);
  });
  return { colour: 0xffffff, texture };
}

function sky(brush: Brush, top: string, horizon: string): void {
  const fade = brush.createLinearGradient(0, 0, 0, SIDE * 0.6);
  fade.addColorStop(0, top);
  fade.addColorStop(1, horizon);
  block(brush, [0, 0, SIDE, SIDE], fade);
}

export function hills(hue: number): Finish {
  return print('white', brush => {
    sky(brush, `hsl(${hue + 30} 40% 68%)`, '#f6e3c2');
    disc(brush, [between(80, 300), 110, 28], '#fdf5df');
    for (let ridge = 0; ridge < 5; ridge++) {
      let y = 160 + ridge * 42;
      brush.fillStyle = `hsl(${hue - ridge * 12} 28% ${62 - ridge * 10}%)`;
      brush.beginPath();
      brush.moveTo(0, SIDE);
      for (let x = 0; x <= SIDE; x += 8) brush.lineTo(x, (y += between(-7, 7)));
      brush.lineTo(SIDE, SIDE);
      brush.fill();
    }
  });
}

export function shapes(): Finish {
  const inks = ['#c4573a', '#e0a83e', '#2f4a5e', '#7d9a86'];
  return print('#efe6d5', brush => {
    brush.globalAlpha = 0.85;
    for (const ink of [...inks, ...inks]) {
      disc(brush, [between(70, 314), between(70, 314), between(25, 70)], ink);
    }
  });
}

export function garden(): Finish {
  const view = print('white', brush => {
    sky(brush, '#cfe4f7', '#fbfdff');
    for (let leaf = 0; leaf < 1500; leaf++) {
      const x = between(0, SIDE);
      const y = between(215 + 40 * Math.sin(x / 45), SIDE);
      const green = `hsl(${between(75, 115)} 30% ${between(52, 80)}%)`;
      disc(brush, [x, y, between(3, 10)], green);
    }
  });
  return { ...view, glows: true };
}

export function parcelLabel(): Finish {
  return print('#f5f5f0', brush => {
    for (let x = 40; x < 340; x += between(10, 22)) {
      block(brush, [x, 90, between(3, 10), 200], '#222');
    }
  });
}

export async function loadSignFont(): Promise<void> {
  const { fonts } = globalThis as unknown as FontFaceSource;
  fonts.add(await new FontFace('Sign', `url(${fontUrl})`).load());
}

/** The words on two lines. Call `loadSignFont` first. */
export function notice(text: string, borderColour: string): Finish {
  const words = text.split(' ');
  const lines = [words.slice(0, 3), words.slice(3)];
  const texture = paint([768, 384], borderColour, brush => {
    block(brush, [14, 14, 740, 356], '#fbfaf5');
    brush.fillStyle = '#17191c';
    brush.font = '70px Sign';
    brush.textAlign = 'center';
    lines.forEach((line, row) =>
      brush.fillText(line.join(' '), 384, 168 + row * 100),
    );
  });
  return { colour: 0xffffff, texture };
}
