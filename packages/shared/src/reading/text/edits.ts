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

/** The fewest edits, in order, or null if more than `limit` are needed. */
export function editsBetween(
  a: ArrayLike<string>,
  b: ArrayLike<string>,
  limit: number,
  alike?: (a: string, b: string) => boolean,
): Edit[] | null {
  const goal = b.length - a.length;
  if (Math.abs(goal) > limit) return null;
  // The furthest path on each diagonal, which is the second index less the first.
  // After `count` edits, diagonal -count is at index 0.
  let paths: (Path | undefined)[] = [];
  for (let count = 0; count <= limit; count++) {
    const further: typeof paths = [];
    const spare = limit - count;
    const last = Math.min(count, goal + spare);
    for (
      let diagonal = Math.max(-count, goal - spare);
      diagonal <= last;
      diagonal++
    ) {
      const end = Math.min(a.length, b.length - diagonal);
      let first = count === 0 ? 0 : -1;
      let previous: Path | null = null;
      for (let shift = -1; shift <= 1; shift++) {
        const index = diagonal + shift + count - 1;
        const path = index < 0 ? undefined : paths[index];
        if (!path) continue;
        const reach = shift === -1 ? path.first : path.first + 1;
        // A substitution wins a tie.
        if (
          reach <= end &&
          (reach > first || (reach === first && shift === 0))
        ) {
          first = reach;
          previous = path;
        }
      }
      if (first < 0) continue;
      for (; first < end; first++) {
        const other = b[first + diagonal];
        if (a[first] !== other && !alike?.(a[first], other)) break;
      }
      const path = { first, second: first + diagonal, previous };
      if (diagonal === goal && first === end) return editsAlong(path, a, b);
      further[diagonal + count] = path;
    }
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
