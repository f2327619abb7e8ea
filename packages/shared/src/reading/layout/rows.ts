// Joins pieces into rows: a line that the engine broke up, and a dish with its
// price however far away that stands.
import { CURRENCY, DIGIT, LETTER, SYMBOL, UNSPACED } from '../text/characters';
import {
  boxAround,
  byStart,
  forNearPairs,
  heightOf,
  shareColumn,
  shareRow,
} from './box';
import type { Piece } from './pieces';

// In heights of the text.
const WORD_GAP = 1;
const CAPTION_GAP = 1.2;
const MAX_SIZE_RATIO = 2.5;

const UNIT = `(?:[${LETTER}${UNSPACED}]{1,4}|[${SYMBOL}])`;
const AMOUNT = new RegExp(
  `^[-.… <${CURRENCY}]*[${DIGIT}][-${DIGIT}.,:/ ]*(?:${UNIT}[-/ ]*[${DIGIT}][${DIGIT}.,: ]*)?${UNIT}?$`,
);

// Such as "l2.80", which must stay with its dish for other frames to mend it.
const MISREAD_AMOUNT = /^\S{0,2}\d\S{0,2}\d\S{0,2}$/;

export interface Row extends Piece {
  /** The height of its letters, which a slope does not add to. */
  letterHeight: number;
  /** Whether it ends in a price, a time or a quantity that stood apart. */
  priced: boolean;
}

/** For each row, the nearest one that comes before it on the same level. */
function leftNeighbours(rows: Row[]): Map<Row, Row> {
  const nearest = new Map<Row, Row>();
  forNearPairs(
    rows,
    () => 0,
    (a, b) => {
      const left = a.start <= b.start ? a : b;
      const right = left === a ? b : a;
      const rival = nearest.get(right);
      if ((!rival || rival.end < left.end) && shareRow(a, b)) {
        nearest.set(right, left);
      }
    },
  );
  return nearest;
}

function joined(left: Row, right: Row, priced: boolean): Row {
  const share = right.text.length / (left.text.length + right.text.length);
  return {
    ...boxAround([left, right]),
    text: `${left.text} ${right.text}`,
    confidence: left.confidence * (1 - share) + right.confidence * share,
    open: { start: left.open.start, end: right.open.end },
    mayHideRows: left.mayHideRows || right.mayHideRows,
    letterHeight: Math.max(left.letterHeight, right.letterHeight),
    priced,
  };
}

function joinNeighbours(
  rows: Row[],
  priced: boolean,
  belong: (left: Row, right: Row, rowStart: Row) => boolean,
): Row[] {
  const neighbours = leftNeighbours(rows);
  const startOf = new Map<Row, Row>();
  const grown = new Map<Row, Row>();
  for (const row of [...rows].sort(byStart)) {
    const left = neighbours.get(row);
    const start = left && startOf.get(left);
    const soFar = start && grown.get(start);
    if (soFar && belong(left, row, start)) {
      // Only one row may carry on from each.
      startOf.delete(left);
      startOf.set(row, start);
      grown.set(start, joined(soFar, row, priced));
    } else {
      startOf.set(row, row);
      grown.set(row, row);
    }
  }
  return [...grown.values()];
}

function isNextWord(left: Row, right: Row): boolean {
  const small = Math.min(left.letterHeight, right.letterHeight);
  const large = Math.max(left.letterHeight, right.letterHeight);
  return (
    right.start - left.end < WORD_GAP * large && large < MAX_SIZE_RATIO * small
  );
}

/**
 * Amounts with words of their own just above or below, such as the dose on the
 * second of two boxes. One in a column of amounts is under a table's heading.
 */
function captioned(rows: Row[], amounts: Set<Row>): Set<Row> {
  const neighbours = leftNeighbours(rows);
  const withWords = new Set<Row>();
  const inColumn = new Set<Row>();
  const note = (row: Row, other: Row) => {
    const left = neighbours.get(row);
    if (amounts.has(other)) inColumn.add(row);
    else if (left && !shareColumn(left, other)) withWords.add(row);
  };
  forNearPairs(
    rows,
    upper => CAPTION_GAP * upper.letterHeight,
    (upper, lower) => {
      if (!shareColumn(upper, lower)) return;
      if (amounts.has(upper)) note(upper, lower);
      if (amounts.has(lower)) note(lower, upper);
    },
  );
  return new Set([...withWords].filter(row => !inColumn.has(row)));
}

export function rowsOf(pieces: Piece[]): Row[] {
  const rows = joinNeighbours(
    pieces.map(piece => ({
      ...piece,
      letterHeight: heightOf(piece),
      priced: false,
    })),
    false,
    isNextWord,
  );
  const amounts = new Set(
    rows.filter(row => AMOUNT.test(row.text) || MISREAD_AMOUNT.test(row.text)),
  );
  if (amounts.size === 0) return rows;
  const taken = captioned(rows, amounts);
  return joinNeighbours(
    rows,
    true,
    (_, row, start) =>
      amounts.has(row) && !taken.has(row) && !amounts.has(start),
  );
}
