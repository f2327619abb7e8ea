import { distanceTo } from './distance';

const DOOR = { left: 0, top: 0, right: 1, bottom: 1 };

/** Ten columns; the first `nearColumns` are at `nearM` and the rest at 2.5 m. */
function depthWith(nearColumns, nearM, maxRangeM = 3) {
  const metres = Float32Array.from({ length: 100 }, (_, cell) =>
    cell % 10 < nearColumns ? nearM : 2.5,
  );
  return { grid: { width: 10, height: 10, metres }, maxRangeM };
}

test('the distance is to the near part of a thing', () => {
  expect(distanceTo(DOOR, [DOOR], depthWith(5, 1))).toBe(1);
});

test('someone standing in front does not lend their distance', () => {
  const person = { ...DOOR, right: 0.5 };
  expect(distanceTo(DOOR, [DOOR, person], depthWith(5, 1))).toBe(2.5);
});

test.each([
  ['mostly hidden', [{ ...DOOR, right: 0.7 }], depthWith(7, 1)],
  ['mostly unmeasured', [], depthWith(7, NaN)],
  ['beyond range', [], depthWith(0, 1, 2)],
])('a thing that is %s has no distance', (_, others, depth) => {
  expect(distanceTo(DOOR, others, depth)).toBeNull();
});
