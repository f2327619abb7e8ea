// Boxes in a text's own directions: it runs from `start` to `end`, and its rows
// follow from `top` to `bottom`, however it lies in the picture.

export interface Box {
  start: number;
  end: number;
  top: number;
  bottom: number;
}

export const heightOf = (box: Box) => box.bottom - box.top;

export const byTop = (a: Box, b: Box) => a.top - b.top;
export const byStart = (a: Box, b: Box) => a.start - b.start;

export const shareColumn = (a: Box, b: Box) =>
  a.start < b.end && b.start < a.end;

export function shareRow(a: Box, b: Box): boolean {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return shared > Math.min(heightOf(a), heightOf(b)) / 2;
}

export function boxAround(boxes: readonly Box[]): Box {
  let { start, end, top, bottom } = boxes[0];
  for (const box of boxes) {
    if (box.start < start) start = box.start;
    if (box.end > end) end = box.end;
    if (box.top < top) top = box.top;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { start, end, top, bottom };
}

/** Visits each pair whose lower box starts within `reach` of the upper's foot. */
export function forNearPairs<T extends Box>(
  boxes: readonly T[],
  reach: (upper: T) => number,
  visit: (upper: T, lower: T) => void,
): void {
  const sorted = [...boxes].sort(byTop);
  sorted.forEach((upper, index) => {
    const limit = upper.bottom + reach(upper);
    for (
      let next = index + 1;
      next < sorted.length && sorted[next].top <= limit;
      next++
    ) {
      visit(upper, sorted[next]);
    }
  });
}
