// Knows heard text when the layout parts it differently: two blocks taken for
// one, one for two, or a paragraph with a row lost in glare.
import { holdsWhole } from './text/containment';
import { isCritical } from './text/criticalWords';
import type { Passage } from './text/Passage';
import type { TextEntry } from './TextMemory';

const MAX_MISSING_SHARE = 0.3;

/** Whether most of a passage's words, and all its critical ones, are in view. */
export function isStillInView({ words }: Passage, seen: Set<string>): boolean {
  const missing = words.filter(word => !seen.has(word));
  return (
    missing.length <= MAX_MISSING_SHARE * words.length &&
    !missing.some(isCritical)
  );
}

/** An entry, if each row of the passage comes from one that `mayHaveMoved`. */
export function regroupedFrom(
  entries: TextEntry[],
  passage: Passage,
  mayHaveMoved: (entry: TextEntry) => boolean,
): TextEntry | undefined {
  let source: TextEntry | undefined;
  for (const row of passage.rows) {
    const holdsRow = holdsWhole(row);
    source = entries.find(
      entry => holdsRow(entry.passage) && mayHaveMoved(entry),
    );
    if (!source) break;
  }
  return source;
}
