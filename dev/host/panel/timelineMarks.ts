// Turns sounds and vibrations into the marks of the timeline.
import type { TimedEvent } from '../standIns/HostEvents';

export const SHOWN_MS = 8000;
const TICK_MS = 35;
const CUE_MS = 300;

export interface Mark {
  kind: 'tick' | 'cue' | 'alarm' | 'tap' | 'pulse' | 'hold';
  fromMs: number;
  /** Infinity while it goes on. */
  toMs: number;
}

export function withEvent(marks: readonly Mark[], event: TimedEvent): Mark[] {
  const { atMs } = event;
  const shown = marks.filter(mark => mark.toMs > atMs - SHOWN_MS);
  const goesOn = (mark: Mark, kind: Mark['kind']) =>
    mark.kind === kind && mark.toMs === Infinity;
  const add = (kind: Mark['kind'], durationMs: number) =>
    shown.some(mark => goesOn(mark, kind))
      ? shown
      : [...shown, { kind, fromMs: atMs, toMs: atMs + durationMs }];
  const end = (kind: Mark['kind']) =>
    shown.map(mark => (goesOn(mark, kind) ? { ...mark, toMs: atMs } : mark));

  switch (event.kind) {
    case 'tick':
    case 'tap':
      return add(event.kind, TICK_MS);
    case 'cue':
      return add(event.kind, CUE_MS);
    case 'pulse':
      return add(event.kind, event.durationMs);
    case 'alarm':
    case 'hold':
      return add(event.kind, Infinity);
    case 'stopAlarm':
      return end('alarm');
    case 'stopHold':
      return end('hold');
    default:
      return shown;
  }
}
