import fc from 'fast-check';

import { Passage } from '../text/Passage';
import { consensus } from './consensus';

const agreed = (quorum, ...texts) =>
  consensus(
    texts.map(text => new Passage(text)),
    quorum,
  )?.text ?? null;

test('mends a text that no frame read without a fault, in its own spelling', () => {
  expect(
    agreed(
      2,
      '“Mlnd the\nGap”, please.',
      '“Mind tho\nGap”, please.',
      '“Mind the\nCap”, please.',
    ),
  ).toBe('“Mind the\nGap”, please.');
});

test('puts back a "not" that the newest frame missed', () => {
  expect(agreed(2, 'Do drive', 'Do NOT drive', 'Do NOT drive')).toBe(
    'Do NOT drive',
  );
});

test('drops a word that only the newest frame saw', () => {
  expect(agreed(2, 'Fire exit ii', 'Fire exit', 'Fire exit')).toBe('Fire exit');
});

test('says nothing while a dose is in dispute, however long the text', () => {
  const label = dose =>
    `Shake the bottle well and then give ${dose} ml by mouth with the spoon provided`;
  expect(agreed(3, ...['2.5', '25', '2.5', '2.6'].map(label))).toBeNull();
});

test('does not lose a word that frames ran into its neighbours', () => {
  const text = agreed(2, 'Takeone tablet', 'Take onetablet', 'Take one tablet');
  expect([null, 'Take one tablet']).toContain(text);
});

test('never makes up a label from parts of several', () => {
  const digit = fc.integer({ min: 1, max: 2 });
  const label = fc
    .tuple(digit, digit, digit)
    .map(
      ([a, b, c]) =>
        `Warfarin ${a} mg tablets, take ${b} with water for ${c} weeks`,
    );
  fc.assert(
    fc.property(fc.array(label, { minLength: 5, maxLength: 5 }), labels => {
      expect([null, ...labels]).toContain(agreed(3, ...labels));
    }),
    { seed: 1, numRuns: 500 },
  );
});
