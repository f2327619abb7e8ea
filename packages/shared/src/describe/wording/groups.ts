// Counts alike things on each side, and chooses the few that are worth saying.
import { areaOf, sideOf, type Side } from '../boxes';
import type { Box, Sighting } from '../description';
import type { Label } from '../detector/labels';
import { CHOICE } from '../tuning';

/** What a person wears is part of their looks. */
const NEVER_NAMED: readonly Label[] = ['tie'];

export interface Group {
  label: Label;
  side: Side;
  count: number;
  /** That of its largest sure member. */
  box: Box;
}

function prominence({ label, box }: Sighting): number {
  return areaOf(box) * (CHOICE.weights[label] ?? 1);
}

function gather(sightings: readonly Sighting[]): Group[] {
  const leaders = sightings
    .filter(({ label, sure }) => sure && !NEVER_NAMED.includes(label))
    .sort((a, b) => prominence(b) - prominence(a));
  const groups: Group[] = [];
  for (const { label, box } of leaders) {
    const side = sideOf(box);
    const isAlike = (other: Sighting | Group) =>
      other.label === label && sideOf(other.box) === side;
    if (groups.some(isAlike)) continue;
    groups.push({ label, side, box, count: sightings.filter(isAlike).length });
  }
  return groups;
}

/** The groups to name, the most prominent first. */
export function chooseGroups(sightings: readonly Sighting[]): Group[] {
  const groups = gather(sightings);
  const kinds = [...new Set(groups.map(group => group.label))];
  const byKind = kinds.slice(0, CHOICE.maxGroups).map(label => {
    const ofKind = groups.filter(group => group.label === label);
    // "A chair is on the left" must not pass over a chair in the way.
    return ofKind.find(group => group.side === 'ahead') ?? ofKind[0];
  });
  const elsewhere = groups
    .filter(group => !byKind.includes(group))
    .filter(group => byKind.some(({ label }) => label === group.label));
  const chosen = [...byKind, ...elsewhere].slice(0, CHOICE.maxGroups);
  return groups.filter(group => chosen.includes(group));
}
