// Nothing leaves the device, and nothing is kept but the two records.
import { SIGN_TEXT } from '../walk/layout';
import { openHost } from './harness';

test('acceptance check 11: all three modes work from a cold start with no network', async () => {
  const host = await openHost({
    freshInstall: true,
    offline: true,
    spot: 'sign',
  });
  const { page } = host;
  await host.advance(4000);
  for (const button of ['Allow', 'Next', 'Next', 'Next', 'Finish']) {
    await host.press(button);
  }

  await host.advance(1000);
  await host.press('Walking');
  await host.advance(500);
  expect(await host.outputs('tick', 'alarm')).not.toEqual([]);
  expect((await host.spoken()).at(-1)).toMatch(/^[\d.]+ metres?$/);

  await host.goTo('table');
  await host.press('Describe');
  await host.press('Describe');
  await host.advance(3000);
  expect((await host.spoken()).at(-1)).toMatch(/table/);

  await host.goTo('sign');
  await host.press('Read Text');
  await host.press('Read Text');
  await host.advance(2000);
  expect((await host.spoken()).at(-1)).toBe(SIGN_TEXT.english);

  expect(host.refused).toEqual([]);
  expect(Object.keys(await host.stored()).sort()).toEqual([
    'onboarding',
    'settings',
  ]);
  const elsewhere = await page.evaluate(async () => [
    ...Object.keys(sessionStorage),
    ...(await indexedDB.databases()),
    ...(await caches.keys()),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
  ]);
  expect([...elsewhere, ...(await page.context().cookies())]).toEqual([]);

  // The count does see the page and each worker: here they ask for the same
  // server by another name.
  const otherName = page.url().replace('127.0.0.1', 'localhost');
  const askers = [page, ...page.workers()];
  for (const asker of askers) {
    await asker.evaluate(url => fetch(url).catch(() => null), otherName);
  }
  expect(host.refused).toEqual(askers.map(() => otherName));
});
