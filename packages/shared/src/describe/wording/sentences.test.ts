import fc from 'fast-check';

import { wallAt } from '../../../../../dev/fakes/fakeFrame';
import { sideOf } from '../boxes';
import { FIXTURE_LABELS, OBJECT_LABELS } from '../detector/labels';
import { putIntoWords } from './sentences';

const seen = (label, left, right, sure = true) => ({
  label,
  sure,
  box: { left, right, top: 0.2, bottom: 0.8 },
});
const depthOf = distanceM =>
  distanceM && {
    grid: wallAt(distanceM),
    lens: { tanX: 0.48, tanY: 0.64 },
    maxRangeM: 3,
  };
const say = (sightings, distanceM = null) =>
  putIntoWords(sightings, depthOf(distanceM)).text;

test('what is ahead comes first, with its distance, and alike things are counted', () => {
  const room = [
    seen('door', 0.8, 1),
    seen('chair', 0, 0.1),
    seen('chair', 0.15, 0.25),
    seen('dining table', 0.3, 0.7),
  ];
  expect(say(room, 2.1)).toBe(
    'A table is ahead, about 2 metres away. Two chairs are on the left and a door is on the right.',
  );
});

test.each([
  [0, 0.39, 'on the left'],
  [0, 0.41, 'ahead'],
  [0.59, 1, 'ahead'],
  [0.61, 1, 'on the right'],
])('a thing from %d to %d of the width is %s', (left, right, place) => {
  expect(say([seen('couch', left, right)])).toContain(`A sofa is ${place}.`);
});

test('"middle" is only for a thing between two named ones', () => {
  const desk = [
    seen('dining table', 0, 1),
    seen('cup', 0.45, 0.55),
    seen('book', 0, 0.2),
  ];
  expect(say(desk, 0.6)).toBe(
    'A table is ahead, less than a metre away. A cup is also ahead and a book is on the left.',
  );
  expect(say([...desk, seen('laptop', 0.7, 1)], 1.2)).toBe(
    'A table is ahead, about 1 metre away. A cup is in the middle, a book is on the left and a laptop is on the right.',
  );
});

test.each([
  ['person', 2, 'Two people are'],
  ['bench', 3, 'Three benches are'],
  ['bus', 7, 'Several buses are'],
  ['knife', 2, 'Two knives are'],
  ['umbrella', 1, 'An umbrella is'],
  ['refrigerator', 1, 'A fridge is'],
  ['stairs', 1, 'Stairs are'],
  ['stairs', 2, 'Stairs are'],
])('%s times %d is "%s"', (label, count, words) => {
  expect(say(Array(count).fill(seen(label, 0.4, 0.6)))).toBe(`${words} ahead.`);
});

test('a kind that comes again is "another" or "more"', () => {
  const spans = [
    [0.4, 0.6],
    [0, 0.1],
    [0.2, 0.3],
    [0.8, 0.9],
  ];
  expect(say(spans.map(span => seen('person', ...span)))).toBe(
    'A person is ahead. Two more people are on the left and another person is on the right.',
  );
});

test('a doubtful thing adds to a count, but is never named alone', () => {
  const doubtful = seen('chair', 0.2, 0.3, false);
  expect(say([seen('chair', 0, 0.1), doubtful])).toBe(
    "Can't recognise what is ahead. Two chairs are on the left.",
  );
  expect(say([doubtful])).toBe(
    "Can't recognise anything here. There may still be things in the way.",
  );
});

test('small stairs and doors are named however crowded the view, stairs first', () => {
  const clutter = ['bed', 'couch', 'person', 'dog', 'tv'].map(label =>
    seen(label, 0.1, 0.9),
  );
  const text = say([
    ...clutter,
    seen('door', 0.9, 1),
    seen('stairs', 0.5, 0.6),
  ]);
  expect(text).toMatch(/^Stairs.* ahead\. A door is on the right\.$/);
});

test('the distance is to what the user would meet first', () => {
  const depth = depthOf(2.8);
  depth.grid.metres = depth.grid.metres.map((farM, cell) =>
    cell % 15 === 7 ? 1 : farM,
  );
  const { text } = putIntoWords(
    [seen('bed', 0, 1), seen('dog', 0.45, 0.55)],
    depth,
  );
  expect(text).toBe('A dog is ahead, about 1 metre away. A bed is also ahead.');
});

test('nothing is said of what a person wears', () => {
  expect(say([seen('person', 0.3, 0.7), seen('tie', 0.45, 0.55)])).toBe(
    'A person is ahead.',
  );
});

test('any view gives one or two sentences that say each thing where it is', () => {
  const edge = fc.double({ min: 0, max: 0.5, noNaN: true });
  const label = fc.constantFrom(...OBJECT_LABELS, ...FIXTURE_LABELS);
  const sighting = fc
    .tuple(
      fc.oneof(label, fc.constant('chair')),
      edge,
      edge,
      edge,
      fc.boolean(),
    )
    .map(([kind, a, b, width, sure]) =>
      seen(
        kind,
        (a + b) * 0.9,
        Math.min(1, (a + b) * 0.9 + width + 0.01),
        sure,
      ),
    );
  const distance = fc.option(fc.double({ min: 0.1, max: 6, noNaN: true }));
  const property = fc.property(
    fc.array(sighting),
    distance,
    (sightings, distanceM) => {
      const { text, things } = putIntoWords(sightings, depthOf(distanceM));
      expect(text).toMatch(/^[A-Z][^.]+\.( [A-Z][^.]+\.)?$/);
      for (const { label: kind, words, position } of things) {
        expect(text).toMatch(new RegExp(`${words}[^.]* ${position}`, 'i'));
        const sides = sightings
          .filter(each => each.sure && each.label === kind)
          .map(each => sideOf(each.box));
        expect(sides).toContain(position.replace('middle', 'ahead'));
      }
      const positions = things.map(thing => thing.position);
      expect(positions.indexOf('ahead')).toBeLessThanOrEqual(0);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
