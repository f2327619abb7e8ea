// Every screen, in light and dark and on a small phone at twice the text size:
// axe finds nothing, and nothing is cut off, overlaps or is too small to press.
import axe from 'axe-core';

import type { DrivenHost } from './DrivenHost';
import { openHost } from './harness';
import { layoutFaults } from './layoutFaults';

const SMALL_PHONE = { width: 320, height: 568 };

const LONG_TEXT =
  'Prenez un comprimé matin et soir, avec un grand verre d’eau, pendant sept jours. Ne dépassez pas la dose. Tenir hors de la vue et de la portée des enfants, à l’abri de la chaleur et de la lumière. Lisez la notice avant usage.';

/** Goes through a first launch, and stops at each screen with its name. */
async function* tour(host: DrivenHost) {
  yield 'Welcome';
  await host.advance(4000);
  await host.press("Don't allow");
  yield 'Welcome, refused';
  await host.press('Next');
  yield 'Three modes';
  await host.press('Next');
  await host.press('Near');
  yield 'Alert levels, playing';
  await host.press('Next');
  yield 'Walking safely';
  await host.press('Finish');
  yield 'Home without the camera';

  await host.press('System settings');
  await host.page.getByRole('switch', { name: 'Allow the camera' }).click();
  await host.press('Back to Forefeel');
  await host.advance(200);
  yield 'Walking';
  for (const mode of ['Describe', 'Read Text']) {
    await host.press(mode);
    yield mode;
  }
  await showInReadText(host, { text: LONG_TEXT, language: 'fr' });
  yield 'Read Text, with long text';
  await host.press('Show all text');
  yield 'Read Text, with its text opened';

  for (const screen of ['Settings', 'Sound Test']) {
    await host.press(screen);
    yield screen;
  }
  await showInReadText(host, { status: 'one that no screen expects' });
  await host.phone.getByRole('button', { name: 'Restart' }).waitFor();
  yield 'Crash';
}

async function showInReadText(host: DrivenHost, view: object): Promise<void> {
  await host.page.evaluate(
    fields => window.driver.host.core.get().readText.view.patch(fields),
    view,
  );
  await host.advance(0);
}

async function faultsOn(host: DrivenHost, screen: string): Promise<string[]> {
  const { violations } = await host.page.evaluate(() =>
    window.axe.run('[aria-label=Phone]', {
      rules: { 'color-contrast-enhanced': { enabled: true } },
      resultTypes: ['violations'],
    }),
  );
  return [
    ...violations.map(({ id, nodes }) => `${id} at ${nodes[0].html}`),
    ...(await host.phone.evaluate(layoutFaults)),
  ].map(fault => `${screen}: ${fault}`);
}

test.each([
  ['light', { colorScheme: 'light' }],
  ['dark, on a small phone', { colorScheme: 'dark', phone: SMALL_PHONE }],
  ['at 200% text on a small phone', { phone: SMALL_PHONE, textScale: 2 }],
] as const)('every screen is faultless: %s', async (_, options) => {
  const host = await openHost({
    ...options,
    freshInstall: true,
    spot: 'wall',
    switches: { depthSensor: true, haptics: false },
  });
  await host.page.evaluate(axe.source);
  const faults = [];
  for await (const screen of tour(host)) {
    faults.push(...(await faultsOn(host, screen)));
  }
  expect(faults).toEqual([]);
});

test('the keyboard alone changes mode and a setting, and focus follows each screen', async () => {
  const host = await openHost({ permission: 'denied' });
  const focused = () => host.page.locator(':focus').getAttribute('aria-label');
  async function type(...keys: string[]): Promise<void> {
    for (const key of keys) await host.page.keyboard.press(key);
    await host.advance(500);
  }

  await type();
  expect(await focused()).toBe('Walking');
  await type('Tab', 'Enter');
  expect(await host.spoken()).toContain('Describe');
  await type('Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Enter');
  expect(await host.page.locator('h1:focus').textContent()).toBe('Settings');
  await type('Tab', 'Enter');
  expect((await host.stored()).settings.tickVolume).toBe(0.7);
  await type('Shift+Tab', 'Shift+Tab', 'Enter');
  expect(await focused()).toBe('Describe');
});
