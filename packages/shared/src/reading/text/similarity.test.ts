import fc from 'fast-check';

import { Passage } from './Passage';
import { sameTextAs } from './similarity';

const isSame = (a, b) => sameTextAs(new Passage(a))(new Passage(b));

const LEAFLET =
  'Please read the enclosed leaflet carefully and keep this medicine away from the sight and reach of children at all times';
/** So much shared text that any difference is well under a tenth. */
const buried = text => `${LEAFLET}. ${text}. ${LEAFLET}.`;

test.each([
  ['Platform 1', 'Platform 2'],
  ['Warfarin 1 mg tablets', 'Warfarin 5 mg tablets'],
  ['Give 2.5 ml twice daily', 'Give 25 ml twice daily'],
  ['Give .5 ml', 'Give 5 ml'],
  ['Give 1,000 units', 'Give 1.000 units'],
  ['Take 1/2 tablet', 'Take 1-2 tablet'],
  ['Take ½ tablet', 'Take ¼ tablet'],
  ['Store at -18°C', 'Store at 18°C'],
  ['Heat to 70°C', 'Heat to 70°F'],
  ['Total £20', 'Total €20'],
  ['For weight <40 kg', 'For weight >40 kg'],
  ['Digoxin 125 mcg', 'Digoxin 125 mg'],
  ['Digoxin 125mcg', 'Digoxin 125mg'],
  ['Give 2 teaspoons', 'Give 2 tablespoons'],
  ['Take 2 every 4 hours', 'Take 4 every 2 hours'],
  ['Take one tablet', 'Take two tablet'],
  ['Take the tablets daily', 'Take the tablets weekly'],
  ['Take before meals', 'Take after meals'],
  ['Amlodipine 5 mg', 'Bisoprolol 5 mg'],
  ['Vitamin C', 'Vitamin D'],
  ['Vitamin B6', 'Vitamin B12'],
  [
    'This is suitable for people with nut allergies',
    'This is not suitable for people with nut allergies',
  ],
  ['It is suitable for vegans', 'It is unsuitable for vegans'],
  ['For symptomatic patients', 'For asymptomatic patients'],
  ['You should drive', 'You shouldn’t drive'],
  ['If you ever smoked', 'If you never smoked'],
  ['Take with food', 'Take without food'],
  ['Do not crush but chew', 'Do crush but not chew'],
  ['Avaler', 'Ne pas avaler'],
  ['Enthält eine Nuss', 'Enthält keine Nuss'],
  ['Принимать с едой', 'Не принимать с едой'],
  ['Alkol ile kullanınız', 'Alkol ile kullanmayınız'],
  ['每日三次', '每日二次'],
  ['孕妇可服用', '孕妇不可服用'],
  ['服用できます', '服用できません'],
  ['복용할 수 있습니다', '복용할 수 없습니다'],
  ['خذ ٢ حبة', 'خذ ٣ حبة'],
])('"%s" is never "%s", alone or inside a long text', (a, b) => {
  expect([
    isSame(a, b),
    isSame(b, a),
    isSame(buried(a), buried(b)),
    isSame(buried(b), buried(a)),
  ]).toEqual([false, false, false, false]);
});

test('two letters are too many when they change one word of four', () => {
  expect(
    isSame('Northbound trains this way', 'Southbound trains this way'),
  ).toBe(false);
});

test.each([
  ['FIRE   EXIT', 'Fire\nexit'],
  ['Warfarin 5mg tablets', 'Warfarin 5 mg tablets'],
  ['Warfarin 5 mg tablets', 'Warfarin 5 mg tablefs'],
  ['Emergency exit', 'Emergencv exit'],
  ["Don't walk", 'Don’t walk'],
  [LEAFLET, LEAFLET.replace('keep', 'kcep').replace('from the', 'from')],
])('"%s" is "%s"', (a, b) => {
  expect([isSame(a, b), isSame(b, a)]).toEqual([true, true]);
});

test('exactly 90% of the characters is enough, and less is not', () => {
  expect(isSame('Restaurant', 'Restauranl')).toBe(true);
  expect(isSame('Reception', 'Receptlon')).toBe(false);
});

const words = fc.array(fc.constantFrom(...LEAFLET.split(' ')), {
  minLength: 1,
  maxLength: 80,
  size: 'max',
});
const inserted = (list, at, word) =>
  list.toSpliced(at % list.length, 0, word).join(' ');

test('no text hides a changed dose or an added negation', () => {
  const dose = fc.integer({ min: 1, max: 5000 }).map(tenths => tenths / 10);
  const negation = fc.constantFrom(
    'not',
    'no',
    'never',
    "don't",
    'pas',
    'nicht',
  );
  fc.assert(
    fc.property(
      words,
      fc.nat(),
      dose,
      dose,
      negation,
      (list, at, a, b, not) => {
        expect(
          isSame(inserted(list, at, `${a} mg`), inserted(list, at, `${b} mg`)),
        ).toBe(a === b);
        expect(isSame(list.join(' '), inserted(list, at, not))).toBe(false);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('one stray ordinary word is forgiven in any long text', () => {
  fc.assert(
    fc.property(
      words.filter(list => list.length >= 12),
      fc.nat(),
      (list, at) => isSame(list.join(' '), inserted(list, at, 'ee')),
    ),
    { seed: 1 },
  );
});
