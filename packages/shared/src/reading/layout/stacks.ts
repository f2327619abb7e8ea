// Stacks rows into blocks: a paragraph, a label, or a dish with its description.
import { byTop, forNearPairs, shareColumn, shareRow } from './box';
import type { Row } from './rows';

// Gaps are in heights of the text. A label mixes sizes, and its name must stay
// with its dose, so short rows are joined more freely than prose.
const PROSE = { gap: 0.95, sizeRatio: 1.7 };
const LABEL = { gap: 1.3, sizeRatio: 3.5 };
const MAX_LABEL_ROW_LENGTH = 28;

const reachOf = (upper: Row) => 2 * LABEL.gap * upper.letterHeight;

function carriesOn(upper: Row, lower: Row): boolean {
  const longest = Math.max(upper.text.length, lower.text.length);
  const limits =
    longest <= MAX_LABEL_ROW_LENGTH && !upper.priced ? LABEL : PROSE;
  const small = Math.min(upper.letterHeight, lower.letterHeight);
  const large = Math.max(upper.letterHeight, lower.letterHeight);
  return (
    !lower.priced &&
    lower.top - upper.bottom <= limits.gap * large &&
    large <= limits.sizeRatio * small
  );
}

export function stacksOf(rows: Row[]): Row[][] {
  const nextDown = new Map<Row, Row[]>();
  const nextUp = new Map<Row, Row[]>();
  forNearPairs(rows, reachOf, (upper, lower) => {
    if (!shareColumn(upper, lower) || shareRow(upper, lower)) return;
    const found = nextDown.get(upper) ?? [];
    if (found.length > 0 && !shareRow(found[0], lower)) return;
    nextDown.set(upper, found.concat(lower));
    if (carriesOn(upper, lower)) {
      nextUp.set(lower, (nextUp.get(lower) ?? []).concat(upper));
    }
  });

  const stacks: Row[][] = [];
  const stackOf = new Map<Row, Row[]>();
  for (const row of [...rows].sort(byTop)) {
    // A heading over two columns, or a footer under them, belongs to neither.
    const above = nextUp.get(row) ?? [];
    const isOneToOne =
      above.length === 1 && nextDown.get(above[0])?.length === 1;
    const stack = (isOneToOne && stackOf.get(above[0])) || [];
    if (stack.length === 0) stacks.push(stack);
    stack.push(row);
    stackOf.set(row, stack);
  }
  return stacks;
}
