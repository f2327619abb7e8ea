// Describe in Chromium: the built-in walk's camera, through the real models.
import { openHost } from './harness';

const TABLE_AHEAD = /\ba table\b[^.]* (is|are) (also )?ahead/i;

test('acceptance check 7: a tap facing a table names it and its place', async () => {
  const host = await openHost({ mode: 'describe', spot: 'table' });
  await host.press('Describe');
  await host.advance(3000);

  const [modeName, description, ...rest] = await host.spoken();
  expect(modeName).toBe('Describe');
  expect(description).toMatch(TABLE_AHEAD);
  expect(description).toMatch(/^[^.]+\.( [^.]+\.)?$/);
  expect(rest).toEqual([]);
  expect(await host.phone.innerText()).toContain(description);
});

test('acceptance check 8: Auto is silent while still, and speaks after a turn', async () => {
  const host = await openHost({ mode: 'describe', spot: 'table' });
  await host.phone.getByRole('switch', { name: 'Auto' }).click();
  await host.advance(2000);
  const before = await host.spoken();
  expect(before).toEqual(['Describe', expect.stringMatching(TABLE_AHEAD)]);

  await host.advance(20_000);
  expect(await host.spoken()).toEqual(before);

  await host.move({ turnDeg: -90 }, 1000);
  await host.advance(2000);
  const added = (await host.spoken()).slice(before.length);
  expect(added).toEqual([expect.stringMatching(/ahead|left|right/)]);
  expect(added[0]).not.toBe(before[1]);
});
