import fc from 'fast-check';

import { isNearer, levelAt, TICK_INTERVALS_MS } from './levels';

const limits = { alarmDistanceM: 0.7, maxRangeM: 3, alarming: false };

test.each([
  [null, 'none', null],
  [3.001, 'none', null],
  [3, 'far', 900],
  [2.501, 'far', 900],
  [2.5, 'medium', 500],
  [1.5, 'near', 250],
  [1, 'close', 120],
  [0.701, 'close', 120],
  [0.1 * 7, 'alarm', null],
])('%s m is %s', (distanceM, level, intervalMs) => {
  expect(levelAt(distanceM, limits)).toBe(level);
  expect(TICK_INTERVALS_MS[level]).toBe(intervalMs);
});

test('a depth sensor reaches 5 m', () => {
  expect(levelAt(5, { ...limits, maxRangeM: 5 })).toBe('far');
  expect(levelAt(5.001, { ...limits, maxRangeM: 5 })).toBe('none');
});

test('leaving the alarm takes 0.1 m more than entering it', () => {
  expect(levelAt(0.799, { ...limits, alarming: true })).toBe('alarm');
  expect(levelAt(0.7 + 0.1, { ...limits, alarming: true })).toBe('close');
});

test('a greater distance never gives a nearer level', () => {
  const metres = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      metres(0, 6),
      metres(0, 3),
      metres(0.5, 1),
      fc.boolean(),
      (nearM, moreM, alarmDistanceM, alarming) => {
        const at = m => levelAt(m, { maxRangeM: 3, alarmDistanceM, alarming });
        expect(isNearer(at(nearM + moreM), at(nearM))).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
