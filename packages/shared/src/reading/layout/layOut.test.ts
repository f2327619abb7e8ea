import fc from 'fast-check';

import { FRAME, linesOf, turned } from '../../../../../dev/text/scriptedLines';
import { layOut } from './layOut';

const textsOf = (...lines) =>
  layOut(lines.flat(), FRAME).blocks.map(block => block.passage.text);
const cutOf = lines => layOut(lines, FRAME).blocks[0].cut;

const ARTICLE = [
  [
    'The harbour bridge opens again after a year',
    { x: 90, y: 200, height: 13 },
  ],
  ['Work on the bridge\nended last week.', { x: 90, y: 222 }],
  ['Buses will cross it\nfrom Monday.', { x: 90, y: 265 }],
  ['Shops on the quay\nare glad of the news.', { x: 250, y: 222 }],
  ['The ferry will stop\nrunning in June.', { x: 250, y: 265 }],
  [
    'Printed by the town council for all who live by the harbour',
    { x: 90, y: 310 },
  ],
];

test('reads a heading, each column and a footer in order, at any angle and from lines in any order', () => {
  const lines = ARTICLE.flatMap(([text, setting]) => linesOf(text, setting));
  fc.assert(
    fc.property(
      fc.shuffledSubarray(lines, { minLength: lines.length }),
      fc.nat(359),
      (shuffled, degrees) => {
        expect(textsOf(turned(shuffled, degrees))).toEqual(
          ARTICLE.map(([text]) => text),
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([0, 8, 90, 180])(
  'keeps each dish with its price on a two-column menu turned by %i degrees',
  degrees => {
    const menu = [
      linesOf('Tomato soup\nGarlic bread', { x: 70 }),
      linesOf('£4.50\n£3', { x: 190 }),
      linesOf('Apple pie\nIce cream', { x: 250 }),
      linesOf('5,20 €\n12', { x: 370 }),
    ];
    expect(textsOf(turned(menu.flat(), degrees))).toEqual([
      'Tomato soup £4.50',
      'Garlic bread £3',
      'Apple pie 5,20 €',
      'Ice cream 12',
    ]);
  },
);

test('keeps a misread price with its dish', () => {
  expect(textsOf(linesOf('Salmon'), linesOf('l2.80', { x: 300 }))).toEqual([
    'Salmon l2.80',
  ]);
});

test('reads a table of amounts by rows', () => {
  expect(
    textsOf(
      linesOf('Fat\nSugars', { y: 213 }),
      linesOf('per pot\n3.5 g\n12 g', { x: 200 }),
      linesOf('share\n5%\n13%', { x: 300 }),
    ).slice(-2),
  ).toEqual(['Fat 3.5 g 5%', 'Sugars 12 g 13%']);
});

test('keeps each dose with its own box when two stand side by side', () => {
  const box = (name, dose, x) => [
    ...linesOf(name, { x, height: 24 }),
    ...linesOf(dose, { x, y: 236 }),
  ];
  expect(
    textsOf(box('Warfarin', '5 mg', 80), box('Aspirin', '75 mg', 260)),
  ).toEqual(['Warfarin\n5 mg', 'Aspirin\n75 mg']);
});

test('joins a line that the engine broke up', () => {
  expect(textsOf(linesOf('enter', { x: 115 }), linesOf('Do not'))).toEqual([
    'Do not enter',
  ]);
});

test('reads Arabic columns from the right', () => {
  expect(textsOf(linesOf('خروج'), linesOf('دخول', { x: 300 }))).toEqual([
    'دخول',
    'خروج',
  ]);
});

test('keeps a sideways note out of the paragraph that it crosses', () => {
  const note = turned(linesOf('Batch 42', { x: 220, y: 315 }), 90);
  expect(
    textsOf(note, linesOf('Store in a\ndry place', { x: 200, y: 310 })),
  ).toEqual(['Store in a\ndry place', 'Batch 42']);
});

test('marks the blocks and the ends that the frame may cut', () => {
  expect(cutOf(linesOf('Fire exit'))).toBeNull();
  expect(cutOf(linesOf('EXIT', { x: 70, height: 170 }))).toBeNull();
  expect(cutOf(linesOf('re exit', { x: 2 }))).toEqual([
    { start: true, end: false },
  ]);
  expect(cutOf(linesOf('Fire ex', { x: 440 }))).toEqual([
    { start: false, end: true },
  ]);
  expect(cutOf(linesOf('enter', { y: 8 }))).toEqual([
    { start: false, end: false },
  ]);
});

test.each(['A', '7', '| | |', 'l l l', 'IIII', 'eee', '~a=_b\\', '. , -', ' '])(
  'gives nothing for "%s"',
  text => {
    expect(textsOf(linesOf(text))).toEqual([]);
  },
);

test.each(['WC', '42', '£5', 'III', '出口', '<b>Sale</b> &amp; more'])(
  'keeps "%s" as it is',
  text => {
    expect(textsOf(linesOf(text))).toEqual([text]);
  },
);

test('a fairly sure scrap is kept only if it could be a sign', () => {
  const signs = ['WC', 'No', 'Way out', '42', '5 mg', 'B12'];
  const kept = [...signs, 'Lu Lu', 'n ÿ', 'E QUA 1 E'].flatMap(text =>
    textsOf(linesOf(text, { confidence: 0.5 })),
  );
  expect(kept).toEqual(signs);
});

test('drops a doubtful block, but never a doubtful line inside a good one', () => {
  const doubtful = linesOf('Do not', { confidence: 0.3 });
  expect(textsOf(doubtful)).toEqual([]);
  expect(
    textsOf(
      doubtful,
      linesOf('take with alcohol', { y: 213, confidence: 0.5 }),
    ),
  ).toEqual(['Do not\ntake with alcohol']);
  expect(textsOf(linesOf('禁止吸烟', { confidence: 0.3 }))).toEqual([
    '禁止吸烟',
  ]);
});

test('any boxes at all, broken ones too, lose no good line and repeat none', () => {
  const coordinate = fc.oneof(
    fc.nat(20).map(step => step / 20),
    fc.constantFrom(NaN, Infinity, -1),
  );
  const corners = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 3,
    maxLength: 4,
  });
  const setting = fc.record({
    x: fc.nat(400),
    y: fc.nat(100),
    height: fc.integer({ min: 4, max: 40 }),
  });
  fc.assert(
    fc.property(
      fc.array(corners),
      fc.array(setting, { maxLength: 30, size: 'max' }),
      (odd, settings) => {
        const good = settings.flatMap((each, index) =>
          linesOf(index % 2 ? `word${index}` : `${index}.50`, each),
        );
        const words = textsOf(
          odd.map(each => ({ text: 'odd', confidence: 1, corners: each })),
          good,
        )
          .flatMap(text => text.split(/\s/))
          .filter(word => word !== 'odd');
        expect(words.sort()).toEqual(good.map(line => line.text).sort());
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
