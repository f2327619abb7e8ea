// Turns sightings into at most two sentences, with what is ahead first.
import type { Side } from '../boxes';
import type { Description, Position, Sighting, Thing } from '../description';
import { distanceTo, type Depth } from '../distance';
import { DISTANCE } from '../tuning';
import { chooseGroups, type Group } from './groups';
import { nameOf } from './names';
import { NOTHING_RECOGNISED, UNKNOWN_AHEAD } from './notices';

export type Wording = Pick<Description, 'text' | 'things'>;

const PLACES: Record<Position, string> = {
  ahead: 'ahead',
  middle: 'in the middle',
  left: 'on the left',
  right: 'on the right',
};

/** The thing ahead whose distance is given. */
interface Lead {
  group: Group;
  distanceM: number;
}

function roughly(distanceM: number): string {
  if (distanceM < 0.9) return 'less than a metre away';
  const metres = Math.round(distanceM);
  return `about ${metres} ${metres === 1 ? 'metre' : 'metres'} away`;
}

function listOf(items: string[]): string {
  if (items.length === 1) return items[0];
  // The pause shows where one clause ends when a clause has its own "and".
  const pause = items.some(item => item.includes(' and ')) ? ',' : '';
  const last = items[items.length - 1];
  return `${items.slice(0, -1).join(', ')}${pause} and ${last}`;
}

function sentenceOf(clauses: string[]): string {
  const text = listOf(clauses);
  return `${text[0].toUpperCase()}${text.slice(1)}.`;
}

/** The most prominent thing ahead, unless the user would meet another first. */
function findLead(
  ahead: Group[],
  sightings: readonly Sighting[],
  depth: Depth,
): Lead | null {
  let lead: Lead | null = null;
  for (const group of ahead) {
    const distanceM = distanceTo(group, sightings, depth);
    const toBeatM = (lead?.distanceM ?? Infinity) - DISTANCE.nearerByM;
    if (distanceM !== null && distanceM < toBeatM) lead = { group, distanceM };
    if (!lead || group.label === 'stairs') break;
  }
  return lead;
}

function liesBetweenOthers({ box }: Group, groups: Group[]): boolean {
  return (
    groups.some(
      other => other.side === 'left' && other.box.right <= box.left,
    ) &&
    groups.some(other => other.side === 'right' && other.box.left >= box.right)
  );
}

/** "Two chairs are on the left". It adds what it names to `named`. */
function clauseOf(groups: Group[], position: Position, named: Thing[]): string {
  const also = named.some(thing => thing.position === position) ? 'also ' : '';
  const names = groups.map(({ label, count }) => {
    const name = nameOf(
      label,
      count,
      named.some(thing => thing.label === label),
    );
    named.push({ label, words: name.words, position });
    return name;
  });
  const subject = listOf(names.map(name => name.words));
  const verb = names.length > 1 || names[0].plural ? 'are' : 'is';
  return `${subject} ${verb} ${also}${PLACES[position]}`;
}

function openingOf(first: Group[], lead: Lead | null, named: Thing[]): string {
  if (first.length === 0) return UNKNOWN_AHEAD;
  const clause = clauseOf(first, 'ahead', named);
  return sentenceOf([lead ? `${clause}, ${roughly(lead.distanceM)}` : clause]);
}

export function putIntoWords(
  sightings: readonly Sighting[],
  depth: Depth | null,
): Wording {
  const groups = chooseGroups(sightings);
  const things: Thing[] = [];
  if (groups.length === 0) return { text: NOTHING_RECOGNISED, things };
  const on = (side: Side) => groups.filter(group => group.side === side);

  const lead = depth && findLead(on('ahead'), sightings, depth);
  const first = lead ? [lead.group] : on('ahead');
  const sentences = [openingOf(first, lead, things)];

  const alsoAhead = on('ahead').filter(group => !first.includes(group));
  const between = alsoAhead.every(group => liesBetweenOthers(group, groups));
  const rest: [Group[], Position][] = [
    [alsoAhead, between ? 'middle' : 'ahead'],
    [on('left'), 'left'],
    [on('right'), 'right'],
  ];
  const clauses = rest
    .filter(([there]) => there.length > 0)
    .map(([there, position]) => clauseOf(there, position, things));
  if (clauses.length > 0) sentences.push(sentenceOf(clauses));
  return { text: sentences.join(' '), things };
}
