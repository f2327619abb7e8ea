// The trials' tables, as Markdown, and their targets.
import { SPARE_M, type Outcome } from './outcome';
import { CLEAR_KINDS, LARGE_KINDS, SMALL_KINDS } from './walks';

const MINUTE_MS = 60_000;

export interface Target {
  text: string;
  met: boolean;
}

function tally(outcomes: Outcome[], kinds: readonly string[]) {
  const walks = outcomes.filter(({ walk }) => kinds.includes(walk.kind));
  const total = (of: (outcome: Outcome) => number | boolean) =>
    walks.reduce((sum, outcome) => sum + Number(of(outcome)), 0);
  const durationMs = total(each => each.durationMs);
  return {
    walks: walks.length,
    entered: total(each => each.enteredBeam),
    warned: total(each => each.enteredBeam && each.warnedInTime),
    falseAlarms: total(each => each.falseAlarms),
    minutes: durationMs / MINUTE_MS,
    ticking: total(each => each.tickingMs) / durationMs,
    blind: total(each => each.blindMs) / durationMs,
  };
}

const figure = (value: number) =>
  Number.isFinite(value) ? value.toFixed(1) : '-';
const percent = (share: number) => `${figure(100 * share)}%`;

function table(rows: (string | number)[][]): string {
  const [head, ...body] = rows.map(row => row.map(String));
  const widths = head.map((_, column) =>
    Math.max(...[head, ...body].map(row => row[column].length)),
  );
  return [head, widths.map(width => '-'.repeat(width)), ...body]
    .map(row => row.map((cell, column) => cell.padEnd(widths[column])))
    .map(row => `| ${row.join(' | ')} |`)
    .join('\n');
}

export function tables(outcomes: Outcome[]): string {
  const approaches = [...LARGE_KINDS, ...SMALL_KINDS].map(kind => {
    const { walks, entered, warned, falseAlarms, minutes } = tally(outcomes, [
      kind,
    ]);
    const inTime = `${warned} of ${entered}`;
    return [
      kind,
      walks,
      walks - entered,
      inTime,
      figure(falseAlarms / minutes),
    ];
  });
  const clear = CLEAR_KINDS.map(kind => {
    const { minutes, ticking, blind, falseAlarms } = tally(outcomes, [kind]);
    return [
      kind,
      figure(minutes),
      percent(ticking),
      percent(blind),
      figure(falseAlarms / minutes),
    ];
  });
  const rate = 'False alarms a minute';
  return [
    table([
      ['Obstacle', 'Walks', 'Missed by the beam', 'Warned in time', rate],
      ...approaches,
    ]),
    table([['Way', 'Minutes', 'Ticking', 'Blind', rate], ...clear]),
  ].join('\n\n');
}

export function targets(outcomes: Outcome[]): Target[] {
  const warning = (name: string, kinds: readonly string[], goal: number) => {
    const { entered, warned } = tally(outcomes, kinds);
    return {
      text: `${name} warned with ${SPARE_M} m to spare: ${warned} of ${entered}, ${percent(warned / entered)} (at least ${goal}%)`,
      met: (100 * warned) / entered >= goal,
    };
  };
  const { ticking, falseAlarms, minutes } = tally(outcomes, CLEAR_KINDS);
  return [
    warning('Walls, doors, people and furniture', LARGE_KINDS, 95),
    warning('Poles, low boxes and signs', SMALL_KINDS, 80),
    {
      text: `Ticking on clear walks: ${percent(ticking)} (at most 5%)`,
      met: ticking <= 0.05,
    },
    {
      text: `Close or Alarm on clear walks: ${falseAlarms} in ${figure(minutes)} minutes (at most 1 in 10)`,
      met: minutes > 0 && falseAlarms <= Math.round(minutes) / 10,
    },
  ];
}

/** A line for each walk that went wrong, to find its frames by. */
export function faults(outcomes: Outcome[]): string[] {
  return outcomes.flatMap(outcome => {
    const { folder, place, heightM, tiltDeg, dim, startGapM } = outcome.walk;
    const ticking = outcome.tickingMs / outcome.durationMs;
    const found = [
      outcome.enteredBeam && !outcome.warnedInTime && 'not warned in time',
      outcome.falseAlarms > 0 && 'false alarm',
      startGapM === null && ticking > 0.05 && `ticking ${percent(ticking)}`,
    ].filter(Boolean);
    const held = `${place}, ${heightM} m up, ${tiltDeg}° down${dim ? ', dim' : ''}`;
    return found.length ? `${folder} (${held}): ${found.join(', ')}` : [];
  });
}
