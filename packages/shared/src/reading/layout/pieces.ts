// Sorts an engine's lines by the direction that they run in, levels each group,
// and notes which lines come near the frame's edge.
import { toRadians } from '../../helpers/numbers';
import type { Size, TextLine } from '../../services';
import {
  ARABIC,
  CURRENCY,
  DIGIT,
  HEBREW,
  LETTER,
  UNSPACED,
} from '../text/characters';
import type { OpenEnds } from '../text/containment';
import type { Box } from './box';

const SAME_DIRECTION = Math.cos(toRadians(25));
// In heights of the text: room for a space and a letter, and for another row.
const SIDE_MARGIN = 1.2;
const ROW_MARGIN = 1.8;
// In shares of the picture. Large letters may fill most of it and still be whole,
// and a price stands far from its dish.
const MAX_MARGIN = 0.12;
const PRICE_MARGIN = 0.35;

const HAS_WORD = new RegExp(`[${LETTER}${DIGIT}${UNSPACED}${CURRENCY}%]`);
const RIGHT_TO_LEFT = new RegExp(`^[^${LETTER}]*[${ARABIC}${HEBREW}]`);
const PRICE = new RegExp(`^[${CURRENCY} ]*\\d+[.,]\\d\\d[${CURRENCY} ]*$`);

/** A levelled line, in pixels. */
export interface Piece extends Box {
  text: string;
  confidence: number;
  open: OpenEnds;
  /** Whether a row above or below it would be outside the frame. */
  mayHideRows: boolean;
}

interface Point {
  x: number;
  y: number;
}

interface Stroke {
  line: TextLine;
  centre: Point;
  /** A unit vector along the text. */
  along: Point;
  length: number;
  height: number;
}

export interface PieceGroup {
  /** Clockwise from level, in radians. */
  angle: number;
  pieces: Piece[];
}

function strokeOf(line: TextLine, size: Size): Stroke {
  const { 0: a, 1: b, 2: c, 3: d } = line.corners;
  const x = ((b.x + c.x - a.x - d.x) * size.width) / 2;
  const y = ((b.y + c.y - a.y - d.y) * size.height) / 2;
  const downX = ((c.x + d.x - a.x - b.x) * size.width) / 2;
  const downY = ((c.y + d.y - a.y - b.y) * size.height) / 2;
  const length = Math.hypot(x, y);
  return {
    line,
    centre: {
      x: ((a.x + b.x + c.x + d.x) * size.width) / 4,
      y: ((a.y + b.y + c.y + d.y) * size.height) / 4,
    },
    along: { x: x / length, y: y / length },
    length,
    height: Math.abs(x * downY - y * downX) / length,
  };
}

function level(stroke: Stroke, axis: Point, sense: 1 | -1, size: Size): Piece {
  const { line, centre, along, length, height } = stroke;
  const text = line.text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const isOutside = (forward: number, down: number) => {
    const x = centre.x + sense * forward * along.x - down * along.y;
    const y = centre.y + sense * forward * along.y + down * along.x;
    return x < 0 || y < 0 || x > size.width || y > size.height;
  };
  const crossesEdge = (forward: number, reach: number) =>
    isOutside(forward, -reach) || isOutside(forward, reach);
  const isLevel = Math.abs(along.x) > Math.abs(along.y);
  const span = isLevel ? size.width : size.height;
  const depth = isLevel ? size.height : size.width;
  const side = Math.min(SIDE_MARGIN * height, MAX_MARGIN * span);
  const lead = PRICE.test(text) ? PRICE_MARGIN * span : side;
  const rise = height / 2 + Math.min(ROW_MARGIN * height, MAX_MARGIN * depth);
  const half = length / 2;
  const forward = sense * (centre.x * axis.x + centre.y * axis.y);
  const down = centre.y * axis.x - centre.x * axis.y;
  return {
    text,
    confidence: line.confidence,
    start: forward - half,
    end: forward + half,
    top: down - height / 2,
    bottom: down + height / 2,
    open: {
      start: crossesEdge(-half - lead, height / 2),
      end: crossesEdge(half + side, height / 2),
    },
    mayHideRows: crossesEdge(-half, rise) || crossesEdge(half, rise),
  };
}

function levelGroup(strokes: Stroke[], size: Size): PieceGroup {
  const sum = { x: 0, y: 0, rightToLeft: 0 };
  for (const { along, length, line } of strokes) {
    sum.x += along.x * length;
    sum.y += along.y * length;
    sum.rightToLeft += RIGHT_TO_LEFT.test(line.text) ? length : -length;
  }
  const angle = Math.atan2(sum.y, sum.x);
  const axis = { x: Math.cos(angle), y: Math.sin(angle) };
  const sense = sum.rightToLeft > 0 ? -1 : 1;
  return {
    angle,
    pieces: strokes.map(stroke => level(stroke, axis, sense, size)),
  };
}

/** The group with the most lines comes first. */
export function levelledGroups(
  lines: readonly TextLine[],
  size: Size,
): PieceGroup[] {
  const groups: Stroke[][] = [];
  for (const line of lines) {
    if (line.corners.length !== 4 || !HAS_WORD.test(line.text)) continue;
    const stroke = strokeOf(line, size);
    if (!(stroke.height > 0)) continue;
    const { x, y } = stroke.along;
    const group = groups.find(
      ({ 0: { along } }) => along.x * x + along.y * y > SAME_DIRECTION,
    );
    if (group) group.push(stroke);
    else groups.push([stroke]);
  }
  return groups
    .sort((a, b) => b.length - a.length)
    .map(strokes => levelGroup(strokes, size));
}
