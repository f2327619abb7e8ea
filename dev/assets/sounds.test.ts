import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_RATE_HZ, SOUNDS, toWav } from './sounds';

const FOLDER = join(__dirname, '../../packages/mobile/src/assets/sounds');

const loudestIn = (samples, fromMs, toMs) =>
  Math.max(
    ...samples
      .subarray(
        (fromMs * SAMPLE_RATE_HZ) / 1000,
        (toMs * SAMPLE_RATE_HZ) / 1000,
      )
      .map(Math.abs),
  );

test.each(Object.keys(SOUNDS))('the bundled %s is the one made here', name => {
  const bundled = readFileSync(join(FOLDER, `${name}.wav`));
  expect(bundled.equals(toWav(SOUNDS[name]))).toBe(true);
});

test('a tick is loud at once and over well before the next', () => {
  expect(loudestIn(SOUNDS.tick, 0, 2)).toBeGreaterThan(0.9);
  expect(loudestIn(SOUNDS.tick, 40, 120)).toBe(0);
});

test.each(['start', 'stop', 'fault'])(
  'the %s cue swells, unlike a tick',
  name => {
    expect(loudestIn(SOUNDS[name], 0, 5)).toBeLessThan(0.1);
    expect(loudestIn(SOUNDS[name], 200, 300)).toBeGreaterThan(0.5);
  },
);

test("the alarm's end runs into its start as one cycle does into the next", () => {
  const { alarm } = SOUNDS;
  const cycle = SAMPLE_RATE_HZ / 1200;
  expect(alarm.at(-1)).toBeCloseTo(alarm[cycle - 1], 4);
  expect(alarm[0]).toBeCloseTo(alarm[cycle], 4);
});
