import { Passage } from './Passage';
import { speechParts } from './speechParts';

const partsOf = text => speechParts(new Passage(text));

test('a label stays in one part, with a broken word mended', () => {
  expect(partsOf('Keep cool. Shake the medi-\ncine well.')).toEqual([
    'Keep cool. Shake the medi-cine well.',
  ]);
});

test('a paragraph parts between sentences, but not after "max."', () => {
  const first =
    'Swallow the tablets whole with a large glass of water, to a max. 3 a day.';
  expect(partsOf(`${first}\nDo not chew.`)).toEqual([first, 'Do not chew.']);
});
