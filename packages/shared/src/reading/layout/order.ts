// Reading order: from the top down, and each column to its foot before the next.
import { boxAround, byTop, type Box } from './box';

/** Parts boxes wherever a clear strip runs between them. */
function partAtGaps<T extends Box>(
  boxes: readonly T[],
  from: 'top' | 'start',
  to: 'bottom' | 'end',
): T[][] {
  const parts: T[][] = [];
  let reach = -Infinity;
  for (const box of [...boxes].sort((a, b) => a[from] - b[from])) {
    if (box[from] >= reach) parts.push([]);
    parts[parts.length - 1].push(box);
    reach = Math.max(reach, box[to]);
  }
  return parts;
}

const columnsOf = <T extends Box>(boxes: readonly T[]) =>
  partAtGaps(boxes, 'start', 'end');

/** Bands down the page, kept together for as long as a gutter runs through them. */
function sectionsOf<T extends Box>(boxes: readonly T[]): T[][] {
  const sections: T[][] = [];
  let columns: Box[] = [];
  for (const band of partAtGaps(boxes, 'top', 'bottom')) {
    const together = columnsOf([...columns, ...band]);
    const carriesOn = columns.length > 1 && together.length > 1;
    if (carriesOn) sections[sections.length - 1].push(...band);
    else sections.push(band);
    columns = (carriesOn ? together : columnsOf(band)).map(boxAround);
  }
  return sections;
}

export function inReadingOrder<T extends Box>(boxes: T[]): T[] {
  if (boxes.length < 2) return boxes;
  return sectionsOf(boxes).flatMap(section => {
    const columns = columnsOf(section);
    return columns.length > 1
      ? columns.flatMap(column => inReadingOrder(column))
      : section.sort(byTop);
  });
}
