// Gives a test file one Chromium, and each test its own pages in it.
import { afterAll, afterEach, expect } from '@jest/globals';
import type { Browser } from 'playwright-core';

import { launchChromium } from './chromium';
import { DrivenHost, type HostOptions } from './DrivenHost';

let browser: Promise<Browser> | undefined;
const hosts: DrivenHost[] = [];

export function sharedChromium(): Promise<Browser> {
  return (browser ??= launchChromium());
}

/** The app, launched. Unless told otherwise it is set up and in Walking. */
export async function openHost(options?: HostOptions): Promise<DrivenHost> {
  const url = process.env.DRIVEN_HOST_URL!;
  const host = await DrivenHost.open(await sharedChromium(), url, options);
  hosts.push(host);
  return host;
}

afterEach(async () => {
  const used = hosts.splice(0);
  await Promise.all(used.map(host => host.close()));
  expect(used.flatMap(host => host.errors)).toEqual([]);
});

afterAll(async () => (await browser)?.close());
