// `npm run soak`: a long walk and many mode switches in the dev host, with the real
// models on a driven clock. It fails if memory grows or anything is left running.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { MODE_NAMES, MODES, percentile, type Mode } from '@forefeel/shared';

import { launchChromium } from '../e2e/chromium';
import { DrivenHost } from '../e2e/DrivenHost';
import { serveDrivenHost } from '../e2e/serve';
import type { Spot } from '../walk/layout';
import { GAUGE_ARGS, Gauges, type Memory } from './Gauges';

const CHECKPOINTS = 10;
/** How much the last checkpoints may exceed the first ones: their noise. */
const ALLOWED_GROWTH: Memory = {
  heapMb: 2,
  buffersMb: 10,
  processMb: 60,
  nodes: 50,
  listeners: 50,
};

// Most stays are cut short in mid-speech. Now and then a whole round is long
// enough to describe and to read, which loads and frees the detector.
const SHORT_STAY_MS = 150;
const LONG_STAY_MS = 2500;
const LONG_ROUND_EVERY = 16;
const VIEWS: Record<Mode, Spot> = {
  walking: 'sign',
  describe: 'table',
  readText: 'sign',
};

const { values } = parseArgs({
  options: {
    minutes: { type: 'string', default: '60' },
    switches: { type: 'string', default: '1000' },
    fps: { type: 'string', default: '15' },
  },
});
for (const [name, value] of Object.entries(values)) {
  if (!(Number(value) >= 0)) throw new Error(`--${name} takes a number`);
}
const [minutes, switches] = [values.minutes, values.switches].map(Number);

const server = await serveDrivenHost(
  fileURLToPath(new URL('..', import.meta.url)),
);
const browser = await launchChromium(...GAUGE_ARGS);
const host = await DrivenHost.open(browser, server.url, {
  phone: { width: 320, height: 568 },
  framesPerSecond: Number(values.fps),
});
const gauges = await Gauges.on(browser, host);
const faults: string[] = [];

async function switchMode(count: number): Promise<void> {
  const mode = MODES[(count + 1) % MODES.length];
  const isLong = Math.floor(count / MODES.length) % LONG_ROUND_EVERY === 0;
  await host.goTo(VIEWS[mode]);
  await host.press(MODE_NAMES[mode]);
  if (isLong && mode === 'describe') await host.press(MODE_NAMES[mode]);
  await host.advance(isLong ? LONG_STAY_MS : SHORT_STAY_MS);
}

/** Counts the outputs so far and forgets them, so that the log is no leak. */
async function tally() {
  const ticks = (await host.outputs('tick')).length;
  const alarms = (await host.outputs('stopAlarm')).length;
  const phrases = (await host.spoken()).length;
  await host.page.evaluate(() => void window.driver.log.splice(0));
  return { ticks, alarms, phrases };
}

async function soak(title: string, runPart: (share: number) => Promise<void>) {
  console.log(title);
  const { workers: workersBefore } = await gauges.leftBehind();
  const samples: Memory[] = [];
  for (let part = 1; part <= CHECKPOINTS; part++) {
    await runPart(part / CHECKPOINTS);
    const outputs = await tally();
    samples.push(await gauges.memory());
    console.log(JSON.stringify({ part, ...outputs, ...samples.at(-1) }));
  }
  for (const name of Object.keys(ALLOWED_GROWTH) as (keyof Memory)[]) {
    const series = samples.map(sample => sample[name]);
    const early = percentile(series.slice(0, 3), 0.5);
    const late = percentile(series.slice(-3), 0.5);
    if (late - early > ALLOWED_GROWTH[name]) {
      faults.push(`${title}: ${name} grew from ${early} to ${late}`);
    }
  }
  const left = await gauges.leftBehind();
  left.workers -= workersBefore;
  console.log(`Left behind: ${JSON.stringify(left)}\n`);
  for (const [name, count] of Object.entries(left)) {
    if (count > 0) faults.push(`${title}: ${count} ${name} left behind`);
  }
}

// One round warms up every mode.
for (const count of MODES.keys()) await switchMode(count);

if (minutes > 0) {
  await host.page.evaluate(() => window.driver.host.walker.startTour());
  await soak(`A walk of ${minutes} minutes`, () =>
    host.advance((minutes * 60_000) / CHECKPOINTS),
  );
}

if (switches > 0) {
  let made = 0;
  await soak(`${switches} mode switches`, async share => {
    // Whole rounds, so that each checkpoint is taken in Walking.
    while (made < share * switches || made % MODES.length > 0) {
      await switchMode(made++);
    }
  });
}

await browser.close();
await server.close();
faults.push(...host.errors);
console.log(
  faults.join('\n') || 'Memory was flat, and nothing was left behind.',
);
process.exitCode = faults.length > 0 ? 1 : 0;
