// Turns sightings into at most two sentences, with what is ahead first.
import type { Side } from '../boxes';
import type { Description, Position, Sighting, Thing } from '../description';
import { distanceTo, type Depth } from '../distance';
import { chooseGroups, type Group } from './groups';
import { nameOf } from './names';
import { NOTHING_RECOGNISED } from './notices';

export type Wording = Pick<Description, 'text' | 'things'>;

const PLACES: Record<Position, string> = {
  ahead: 'ahead',
  middle: 'in the middle',
  left: 'on the left',
  right: 'on the right',
};

interface Clause {
  position: Position;
  groups: Group[];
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

/** The first clause is a sentence of its own; a distance needs it for one group. */
function planClauses(groups: Group[], lead: Group, alone: boolean): Clause[] {
  const first = alone ? [lead] : groups.filter(g => g.side === lead.side);
  const restOn = (side: Side) =>
    groups.filter(group => group.side === side && !first.includes(group));
  const isBetweenOthers = ({ box }: Group) =>
    restOn('left').some(other => other.box.right <= box.left) &&
    restOn('right').some(other => other.box.left >= box.right);
  const ahead = restOn('ahead');
  const clauses: Clause[] = [
    { position: lead.side, groups: first },
    {
      position: ahead.every(isBetweenOthers) ? 'middle' : 'ahead',
      groups: ahead,
    },
    { position: 'left', groups: restOn('left') },
    { position: 'right', groups: restOn('right') },
  ];
  return clauses.filter(clause => clause.groups.length > 0);
}

export function putIntoWords(
  sightings: readonly Sighting[],
  depth: Depth | null,
): Wording {
  const groups = chooseGroups(sightings);
  if (groups.length === 0) return { text: NOTHING_RECOGNISED, things: [] };
  const lead = groups.find(group => group.side === 'ahead') ?? groups[0];
  const boxes = sightings.map(sighting => sighting.box);
  const distanceM = depth && distanceTo(lead.box, boxes, depth);

  const things: Thing[] = [];
  const clauses = planClauses(groups, lead, distanceM !== null);
  const [first, ...rest] = clauses.map(({ position, groups: named }, index) => {
    const names = named.map(({ label, count }) => {
      const again = things.some(thing => thing.label === label);
      const name = nameOf(label, count, again);
      things.push({ label, words: name.words, position });
      return name;
    });
    const subject = listOf(names.map(name => name.words));
    const verb = names.length > 1 || names[0].plural ? 'are' : 'is';
    const also = index > 0 && position === lead.side ? 'also ' : '';
    return `${subject} ${verb} ${also}${PLACES[position]}`;
  });

  const opening =
    distanceM === null ? first : `${first}, ${roughly(distanceM)}`;
  const sentences = rest.length > 0 ? [[opening], rest] : [[opening]];
  return { text: sentences.map(sentenceOf).join(' '), things };
}
