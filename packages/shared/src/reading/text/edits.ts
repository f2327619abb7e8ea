// Bounded edit distance over characters or words, by Ukkonen's diagonals: the
// work grows with the number of edits, not with the product of the lengths.

/** One step from the first sequence to the second. */
export interface Edit {
  firstIndex: number;
  secondIndex: number;
  /** Empty for an insertion. */
  removed: string;
  /** Empty for a deletion. */
  added: string;
}

/** How far some edits, and the matches after them, get in each sequence. */
interface Path {
  first: number;
  second: number;
  previous: Path | null;
}

const equal = (a: string, b: string) => a === b;

/** The fewest edits, in order, or null if more than `limit` are needed. */
export function editsBetween(
  a: ArrayLike<string>,
  b: ArrayLike<string>,
  limit: number,
  same = equal,
): Edit[] | null {
  const goal = b.length - a.length;
  // The furthest path on each diagonal, which is the second index less the first.
  let paths = new Map<number, Path>();
  for (let count = 0; count <= limit; count++) {
    const further = new Map<number, Path>();
    const spare = limit - count;
    const last = Math.min(count, goal + spare);
    for (
      let diagonal = Math.max(-count, goal - spare);
      diagonal <= last;
      diagonal++
    ) {
      let first = count === 0 ? 0 : -1;
      let previous: Path | null = null;
      for (const shift of [0, -1, 1]) {
        const path = paths.get(diagonal + shift);
        if (!path) continue;
        const reach = shift === -1 ? path.first : path.first + 1;
        if (
          reach > first &&
          reach <= a.length &&
          reach + diagonal <= b.length
        ) {
          first = reach;
          previous = path;
        }
      }
      if (first < 0) continue;
      const end = Math.min(a.length, b.length - diagonal);
      while (first < end && same(a[first], b[first + diagonal])) first++;
      const path = { first, second: first + diagonal, previous };
      if (diagonal === goal && first === end) return editsAlong(path, a, b);
      further.set(diagonal, path);
    }
    if (further.size === 0) return null;
    paths = further;
  }
  return null;
}

function editsAlong(end: Path, a: ArrayLike<string>, b: ArrayLike<string>) {
  const edits: Edit[] = [];
  for (let path = end; path.previous; path = path.previous) {
    const { first, second } = path.previous;
    const growth = path.second - path.first - (second - first);
    edits.push({
      firstIndex: first,
      secondIndex: second,
      removed: growth > 0 ? '' : a[first],
      added: growth < 0 ? '' : b[second],
    });
  }
  return edits.reverse();
}
