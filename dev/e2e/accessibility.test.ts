// Every screen, in light and dark and on a small phone at twice the text size:
// axe finds nothing, and nothing is cut off, overlaps or is too small to press.
import axe from 'axe-core';

import type { DrivenHost } from './DrivenHost';
import { openHost } from './harness';
import { layoutFaults } from './layoutFaults';

const SMALL_PHONE = { width: 320, height: 568 };

/** The buttons that lead from each screen to the next. */
const TOUR = {
  'Welcome, refused': ["Don't allow"],
  'Three modes': ['Next'],
  'Alert levels, playing': ['Next', 'Near'],
  'Walking safely': ['Next'],
  'Home without the camera': ['Finish'],
  Walking: ['System settings', 'Allow the camera', 'Back to Forefeel'],
  Describe: ['Describe'],
  'Read Text': ['Read Text'],
  Settings: ['Settings'],
  'Sound Test': ['Sound Test'],
};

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
  const faults = await faultsOn(host, 'Welcome');
  await host.advance(4000);
  for (const [screen, buttons] of Object.entries(TOUR)) {
    for (const name of buttons) await host.press(name);
    if (screen === 'Walking') await host.advance(500);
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
