import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';

import { editsBetween } from './edits';

const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 14 });

test('gives the fewest edits within the limit, and they make the second text', () => {
  fc.assert(
    fc.property(text, text, fc.nat(10), (a, b, limit) => {
      const edits = editsBetween(a, b, limit);
      if (distance(a, b) > limit) return expect(edits).toBeNull();
      expect(edits).toHaveLength(distance(a, b));
      const letters = [...a];
      for (const { firstIndex, removed, added } of edits.reverse()) {
        letters.splice(firstIndex, removed.length, ...added);
      }
      expect(letters.join('')).toBe(b);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
