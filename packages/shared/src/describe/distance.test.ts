import { distanceTo } from './distance';

const thing = (label, edges) => ({
  label,
  box: { left: 0, top: 0, right: 1, bottom: 1, ...edges },
});
const DOOR = thing('door');

/** Ten cells a side, each at `metresAt(column, row)`. */
function depthOf(metresAt, maxRangeM = 3) {
  const metres = Float32Array.from({ length: 100 }, (_, cell) =>
    metresAt(cell % 10, Math.floor(cell / 10)),
  );
  const lens = { tanX: 0.48, tanY: 0.64 };
  return { grid: { width: 10, height: 10, metres }, lens, maxRangeM };
}

const withLeft = (columns, leftM) =>
  depthOf(column => (column < columns ? leftM : 2.5));

test('the distance is to the near part of a thing', () => {
  expect(distanceTo(DOOR, [DOOR], withLeft(5, 1))).toBe(1);
});

test('the distance to stairs is to their first step', () => {
  const flight = depthOf((_, row) => (row < 8 ? 3 : 1));
  expect(distanceTo(thing('stairs'), [], flight)).toBe(1);
});

test('someone standing in front does not lend their distance', () => {
  const person = thing('person', { right: 0.5 });
  expect(distanceTo(DOOR, [DOOR, person], withLeft(5, 1))).toBe(2.5);
});

test.each([
  ['mostly hidden', [thing('person', { right: 0.7 })], withLeft(7, 1)],
  ['mostly unmeasured', [], withLeft(7, NaN)],
  ['beyond range', [], depthOf(() => 2.5, 2)],
])('a thing that is %s has no distance', (_, others, depth) => {
  expect(distanceTo(DOOR, others, depth)).toBeNull();
});

test('a distance that would make a car a toy is not given', () => {
  const small = { right: 0.2, bottom: 0.2 };
  const depth = depthOf(() => 2);
  expect(distanceTo(thing('car', small), [], depth)).toBeNull();
  expect(distanceTo(thing('cat', small), [], depth)).toBe(2);
});
