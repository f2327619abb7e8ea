// One simulated pan over a scene and back: the lines that an engine would give at
// each moment, with clipped edges, hand shake, misread characters and lost lines.
import { clamp, toRadians, type TextLine } from '@forefeel/shared';

import { FRAME } from '../scriptedLines';
import { misread, type Chance } from './chance';

// In heights of the text.
const LETTER_WIDTH = 0.55;
const ROW_PITCH = 1.35;
const BLOCK_GAP = 3;
const PRICE_COLUMN = 19;

const SHAKE_PX = 6;
const BOX_ERROR = 0.06;
const MAX_TILT_DEG = 6;
/** Frames' widths or heights a second. */
const SPEED = [0.1, 0.3] as const;
const MISREAD = { sharp: 0.01, blurred: 0.04, halfHidden: 0.5 };
const BLURRED_FRAMES = 0.1;
const LOST_LINES = 0.02;

interface Print {
  text: string;
  x: number;
  y: number;
}

/** Sets the blocks in a row or a column, in heights of the text. */
function typeset(blocks: string[], across: boolean) {
  const prints: Print[] = [];
  const size = { width: 0, height: 0, widestBlock: 0 };
  for (const block of blocks) {
    const gap = prints.length > 0 ? BLOCK_GAP : 0;
    const left = across ? size.width + gap : 0;
    const top = across ? 0 : size.height + gap;
    block.split('\n').forEach((row, index) =>
      row.split('\t').forEach((text, column) => {
        const x = left + column * PRICE_COLUMN * LETTER_WIDTH;
        const y = top + index * ROW_PITCH;
        const right = x + text.length * LETTER_WIDTH;
        prints.push({ text, x, y });
        size.width = Math.max(size.width, right);
        size.height = Math.max(size.height, y + 1);
        size.widestBlock = Math.max(size.widestBlock, right - left);
      }),
    );
  }
  return { prints, ...size };
}

type Place = (x: number, y: number) => { x: number; y: number };

const isInside = ({ x, y }: ReturnType<Place>) =>
  x >= 0 && x <= 1 && y >= 0 && y <= 1;

function recognise(
  print: Print,
  place: Place,
  errorRate: number,
  chance: Chance,
): TextLine | [] {
  const corner = (letter: number, down: number, error = 0) =>
    place(print.x + letter * LETTER_WIDTH + error, print.y + down + error);
  const roughCorner = (letter: number, down: number) =>
    corner(letter, down, chance.between(-BOX_ERROR, BOX_ERROR));
  const shown = [...print.text].flatMap((character, index) => {
    const startShows = isInside(corner(index, 0));
    const endShows = isInside(corner(index + 1, 1));
    const isWhole = startShows && endShows;
    if (!isWhole && !((startShows || endShows) && chance.happens(0.5)))
      return [];
    const isWrong = chance.happens(isWhole ? errorRate : MISREAD.halfHidden);
    return { index, text: isWrong ? misread(character, chance) : character };
  });
  if (shown.length === 0 || chance.happens(LOST_LINES)) return [];
  const [from, to] = [shown[0].index, shown[shown.length - 1].index + 1];
  return {
    text: shown.map(letter => letter.text).join(''),
    confidence: chance.between(0.8, 1),
    corners: [
      roughCorner(from, 0),
      roughCorner(to, 0),
      roughCorner(to, 1),
      roughCorner(from, 1),
    ],
  };
}

export function planPan(blocks: string[], chance: Chance) {
  // A menu is a column.
  const across =
    chance.happens(0.6) && !blocks.some(block => block.includes('\t'));
  const { prints, width, height, widestBlock } = typeset(blocks, across);
  const letterPx = (chance.between(0.3, 0.6) * FRAME.width) / widestBlock;
  const tilt = toRadians(chance.between(-MAX_TILT_DEG, MAX_TILT_DEG));
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const framePx = across ? FRAME.width : FRAME.height;
  const travelPx = (across ? width : height) * letterPx + 1.2 * framePx;
  const oneWayMs = (1000 * travelPx) / (framePx * chance.between(...SPEED));

  function linesAt(elapsedMs: number, quarterTurns: number): TextLine[] {
    // Like Tesseract, it reads nothing of text that is not upright.
    if (quarterTurns !== 0) return [];
    const progress = clamp(1 - Math.abs(elapsedMs / oneWayMs - 1), 0, 1);
    const offsetPx = (0.5 - progress) * travelPx;
    const shakeX = chance.between(-SHAKE_PX, SHAKE_PX);
    const shakeY = chance.between(-SHAKE_PX, SHAKE_PX);
    const place: Place = (x, y) => {
      const right = (x - width / 2) * letterPx + (across ? offsetPx : 0);
      const down = (y - height / 2) * letterPx + (across ? 0 : offsetPx);
      return {
        x: 0.5 + (right * cos - down * sin + shakeX) / FRAME.width,
        y: 0.5 + (right * sin + down * cos + shakeY) / FRAME.height,
      };
    };
    const errorRate = chance.happens(BLURRED_FRAMES)
      ? MISREAD.blurred
      : MISREAD.sharp;
    return prints.flatMap(print => recognise(print, place, errorRate, chance));
  }

  return { durationMs: 2 * oneWayMs, linesAt };
}
