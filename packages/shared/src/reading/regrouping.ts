// Knows heard text when the layout parts it differently: two blocks taken for
// one, one for two, or a paragraph with a row lost in glare.
import { contains } from './text/containment';
import { isCritical } from './text/criticalWords';
import type { Passage } from './text/Passage';
import type { TextEntry } from './TextMemory';

const MAX_MISSING_SHARE = 0.3;

/** The entries whose words, and all of their critical ones, are in the view. */
export function entriesInView(
  entries: TextEntry[],
  view: Passage[],
): TextEntry[] {
  const seen = new Set<string>();
  view.forEach(({ words }) => words.forEach(word => seen.add(word)));
  return entries.filter(({ passage: { words }, cut }) => {
    let spare = MAX_MISSING_SHARE * words.length;
    return (
      !cut &&
      words.every(word => seen.has(word) || --spare >= 0) &&
      words.every(word => seen.has(word) || !isCritical(word))
    );
  });
}

/** One of the entries, if each row of the passage comes from one of them. */
export function regroupedFrom(
  entries: TextEntry[],
  passage: Passage,
): TextEntry | undefined {
  if (entries.length === 0) return undefined;
  let source: TextEntry | undefined;
  for (const row of passage.rows) {
    source = entries.find(entry => contains(entry.passage, row));
    if (!source) break;
  }
  return source;
}
