import { DEPTH_INPUT } from '@forefeel/shared';

import { startPhone } from '../../../test/phone/startPhone';

const PICTURE_BYTES = 4 * DEPTH_INPUT.width * DEPTH_INPUT.height;
const SLOW_MS = 60;

/** The fake model reads a red of 255 as 8 m, and of 51 as 1.6 m. */
const inputs = red => [
  new Uint8Array(PICTURE_BYTES).fill(red),
  new Float32Array(5),
];

async function load(name, { os = 'android', cpuRunMs = 5, ...delegate } = {}) {
  const phone = startPhone(os);
  phone.tflite.cpuRunMs = cpuRunMs;
  Object.assign(phone.tflite.delegate, delegate);
  const model = await phone.finish(phone.services.models.load(name));
  /** Runs without a break, checking each answer; gives the longest wait. */
  async function runFor(durationMs) {
    const endMs = phone.clock.now() + durationMs;
    let longestMs = 0;
    while (phone.clock.now() < endMs) {
      const startMs = phone.clock.now();
      const [output] = await phone.finish(model.run(inputs(51)));
      expect(output[0]).toBeCloseTo(1.6, 1);
      longestMs = Math.max(longestMs, phone.clock.now() - startMs);
    }
    return longestMs;
  }
  return { ...phone, model, runFor };
}

test('overlapping runs take turns, and each keeps its own answer', async () => {
  const { model, finish } = await load('detector');
  const runs = Promise.all([model.run(inputs(255)), model.run(inputs(0))]);
  const [[first], [second]] = await finish(runs);
  expect([first[0], second[0]]).toEqual([8, 0]);
});

test('an input of the wrong size or type rejects instead of repeating the last answer', async () => {
  const { model, finish } = await load('depth');
  const [picture, camera] = inputs(255);
  for (const wrong of [
    [picture.subarray(4), camera],
    [picture, new Uint8Array(5)],
    [picture],
  ]) {
    await expect(finish(model.run(wrong))).rejects.toThrow('types and sizes');
  }
});

test('a view of part of a buffer is a valid input', async () => {
  const { model, finish } = await load('signature');
  const view = new Uint8Array(PICTURE_BYTES + 8).fill(255).subarray(8);
  const [output] = await finish(model.run([view, new Float32Array(5)]));
  expect(output[0]).toBe(8);
});

test('disposing waits for the runs under way', async () => {
  const { model, finish, alive, clock } = await load('detector');
  const runs = Promise.all([model.run(inputs(0)), model.run(inputs(255))]);
  model.dispose();
  expect((await finish(runs))[1][0][0]).toBe(8);
  await clock.advance(0);
  expect(alive.model).toBe(0);
});

describe('a delegate', () => {
  test.each([
    ['depth', 5],
    ['detector', SLOW_MS],
  ])('is never loaded for %s at %d ms a run', async (name, cpuRunMs) => {
    const { runFor, tflite } = await load(name, { cpuRunMs });
    await runFor(40 * cpuRunMs);
    expect(tflite.loads).toEqual(['cpu']);
  });

  test.each([
    ['ios', 'core-ml'],
    ['android', 'android-gpu'],
  ])(
    'on %s takes over from a slow CPU without a gap in readings',
    async (os, name) => {
      const { runFor, tflite } = await load('depth', {
        os,
        cpuRunMs: SLOW_MS,
        gain: 1.01,
      });
      expect(await runFor(4300)).toBeLessThanOrEqual(2 * SLOW_MS);
      expect(tflite.runs.slice(0, 30)).toEqual(Array(30).fill('cpu'));
      expect(tflite.runs.slice(-5)).toEqual(Array(5).fill(name));
    },
  );

  test.each([
    ['reads too far', { gain: 1.1 }],
    ['gives no numbers', { gain: NaN }],
    ['is no quicker', { runMs: 80 }],
    ['cannot be made', { missing: true }],
    ['cannot run', { broken: true }],
  ])('that %s is tried once and dropped', async (_name, fault) => {
    const { runFor, tflite, alive } = await load('depth', {
      cpuRunMs: SLOW_MS,
      ...fault,
    });
    await runFor(7000);
    expect(tflite.loads).toEqual(['cpu', 'android-gpu']);
    expect(tflite.runs.at(-1)).toBe('cpu');
    expect(alive.model).toBe(1);
  });

  test('that fails later hands that very run back to the CPU', async () => {
    const { runFor, tflite, alive } = await load('depth', {
      cpuRunMs: SLOW_MS,
    });
    await runFor(4100);
    expect(alive.model).toBe(2);
    tflite.delegate.broken = true;
    await runFor(200);
    expect(alive.model).toBe(1);
  });

  test('that is still loading when the model is disposed is freed too', async () => {
    const { runFor, model, clock, alive } = await load('depth', {
      cpuRunMs: SLOW_MS,
    });
    await runFor(2500);
    model.dispose();
    await clock.advance(3000);
    expect(alive.model).toBe(0);
  });
});
