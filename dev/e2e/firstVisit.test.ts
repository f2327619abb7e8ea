// `npm run dev` as a new visitor meets it: the real server and entry point, in
// real time, by keyboard alone. It waits for each thing and times nothing.
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { SETUP_PAGES, SETUP_TITLES } from '@forefeel/shared';
import axe from 'axe-core';

import { PATIENCE_MS } from './DrivenHost';
import { sharedChromium } from './harness';

const MOST_TAB_STOPS = 60;

let server;
let url;

beforeAll(async () => {
  server = fork(require.resolve('./devServer'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: 'development' },
  });
  [url] = await once(server, 'message');
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

async function tabToAndPress(control) {
  const { keyboard } = control.page();
  for (let stop = 0; stop < MOST_TAB_STOPS; stop++) {
    if (await control.evaluate(each => each === document.activeElement)) {
      return control.press('Space');
    }
    await keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}`);
}

test('a new visitor gets from the first page to the alarm by keyboard', async () => {
  const browser = await sharedChromium();
  const page = await browser.newPage();
  const problems = [];
  const requests = [];
  page.setDefaultTimeout(PATIENCE_MS);
  page.on('pageerror', error => problems.push(error.stack));
  page.on(
    'console',
    line => line.type() === 'error' && problems.push(line.text()),
  );
  page.context().on('request', request => requests.push(request.url()));
  const button = name => page.getByRole('button', { name, exact: true });

  await page.goto(url);
  await tabToAndPress(button('Open Forefeel'));
  await tabToAndPress(button('Allow'));
  for (const title of SETUP_PAGES.slice(1).map(each => SETUP_TITLES[each])) {
    await tabToAndPress(button('Next'));
    await page.locator(':focus', { hasText: title }).waitFor();
  }
  await tabToAndPress(button('Finish'));
  const phone = page.getByRole('region', { name: 'Phone', exact: true });
  await button('Walking').and(page.locator(':focus')).waitFor();
  await phone.getByText('Nothing detected').waitFor();
  await page.keyboard.down('ArrowUp');
  await tabToAndPress(page.getByRole('switch', { name: 'Depth sensor' }));
  await phone.getByText('Alarm').waitFor();
  await page.keyboard.up('ArrowUp');

  await tabToAndPress(page.getByRole('switch', { name: 'In background' }));
  await page.getByRole('listitem').getByText('Walking stopped').waitFor();
  await page.evaluate(axe.source);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate('axe.run()');
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  }

  expect(requests.filter(each => each === url)).toHaveLength(1);
  expect(requests.filter(each => !each.includes(url))).toEqual([]);

  await tabToAndPress(button('Reinstall the app'));
  await tabToAndPress(button('Open Forefeel'));
  await button('Allow').waitFor();
  expect(problems).toEqual([]);
});
