import fc from 'fast-check';

import { ManualClock } from '../../../../dev/fakes/ManualClock';
import { percentile } from '../helpers/numbers';
import { Scope } from '../helpers/Scope';
import { Store } from '../helpers/Store';
import { parseSettings } from '../settings/records';
import { Radar } from './Radar';

const FRAME_MS = 1000 / 15;

/** A radar fed a scripted list of distances. */
function scripted(settings = {}) {
  const clock = new ManualClock(async () => undefined);
  const state = { alert: null };
  const radar = new Radar(
    new Store(parseSettings(settings)),
    new Scope(clock),
    alert => (state.alert = alert),
  );
  async function feed(distances, everyMs = FRAME_MS, confidence = 1) {
    const steps = [];
    for (const rawM of distances) {
      await clock.advance(everyMs);
      const { smoothedM } = radar.receive({
        timestampMs: clock.now(),
        rawM,
        confidence,
        azimuthDeg: 0,
        maxRangeM: 3,
      });
      steps.push({ smoothedM, level: 'none', ...state.alert });
    }
    return steps;
  }
  return { feed, clock, state };
}

const times = (count, value) => Array(count).fill(value);
const smoothed = steps => steps.map(step => +step.smoothedM.toFixed(3));
const levels = steps => steps.map(step => step.level);

function gaussians(seed, count) {
  const unit = fc.noBias(fc.integer({ min: 1, max: 1e9 })).map(n => n / 1e9);
  return fc
    .sample(fc.tuple(unit, unit), { seed, numRuns: count })
    .map(([a, b]) => Math.sqrt(-2 * Math.log(a)) * Math.cos(2 * Math.PI * b));
}

/** The true distance at which a walk toward a wall first alarms. */
async function alarmStartM(walk) {
  const { fromM = 3, speed = 1.2, frameMs = FRAME_MS, latencyMs = 150 } = walk;
  const truths = [];
  for (let m = fromM; m > -0.1; m -= (speed * frameMs) / 1000) truths.push(m);
  const noise = walk.seed ? gaussians(walk.seed, truths.length) : [];
  const seen = truths.map(
    (m, i) => (m + (speed * latencyMs) / 1000) * (1 + 0.03 * (noise[i] ?? 0)),
  );
  const steps = await scripted(walk.settings).feed(seen, frameMs);
  return truths[levels(steps).indexOf('alarm')] ?? -1;
}

describe('smoothing', () => {
  test('is 0.3 of the raw reading and 0.7 of the previous value', async () => {
    const steps = await scripted().feed([2, 1, 1]);
    expect(smoothed(steps)).toEqual([2, 1.7, 1.49]);
  });

  test('drops a jump of over 1.5 m, and resets on the third', async () => {
    const steps = await scripted().feed([3, 0.6, 0.6, 0.6], 33);
    expect(smoothed(steps)).toEqual([3, 3, 3, 0.6]);
  });

  test('times a jump from the last reading, dropped or not', async () => {
    const steps = await scripted().feed([3, 0.6, 0.6, 3, 0.6], 100);
    expect(smoothed(steps)).toEqual([3, 3, 3, 3, 3]);
  });

  test('accepts a jump of just 1.5 m, or one after 100 ms', async () => {
    expect(smoothed(await scripted().feed([3, 1.5], 33))).toEqual([3, 2.55]);
    expect(smoothed(await scripted().feed([3, 1], 101))).toEqual([3, 2.4]);
  });

  test('forgets its history after 500 ms', async () => {
    expect(smoothed(await scripted().feed([3, 2], 501))).toEqual([3, 2]);
  });
});

describe('making up for the lag', () => {
  test('the reference walk alarms at 0.5 m or more', async () => {
    const clean = [];
    const noisy = [];
    for (let seed = 1; seed <= 200; seed++) {
      const fromM = 3 + seed * 0.0004;
      clean.push(await alarmStartM({ fromM }));
      noisy.push(await alarmStartM({ fromM, seed }));
    }
    expect(Math.min(...clean)).toBeGreaterThanOrEqual(0.5);
    expect(percentile(noisy, 0.5)).toBeGreaterThanOrEqual(0.5);
    expect(Math.min(...noisy)).toBeGreaterThan(0.4);
  });

  test('starts within 400 ms of someone stepping in', async () => {
    const closing = [1.42, 1.34, 1.26, 1.18, 1.1, 1.02, 0.94];
    const steps = await scripted().feed([...times(9, 2.6), ...closing]);
    expect(steps.at(-1).level).toBe('close');
  });

  describe('when a stray reading breaks the line', () => {
    const closing = times(15, 0).map((_, i) => 2.6 - i * 0.08);

    test('the alert keeps up with the readings', async () => {
      const script = [...closing, 1.1, 1.04, 1.24, 1.16, 1.08, 0.99];
      const steps = await scripted().feed(script);
      expect(steps.at(-1).level).toBe('close');
    });

    test('a nearer part of the thing never moves the alert away', async () => {
      const steps = await scripted().feed([...closing, 1.4, 1.32, 0.95]);
      const [before, after] = steps.slice(-2).map(step => step.distanceM);
      expect(after).toBeLessThan(before);
    });

    test('a spike brings the alert one step nearer at most', async () => {
      const steps = await scripted().feed([...closing, 0.9]);
      const [before, after] = steps.slice(-2).map(step => step.distanceM);
      expect(before - after).toBeCloseTo(0.08);
    });
  });

  test('five readings a second still alarm before impact', async () => {
    expect(await alarmStartM({ frameMs: 200 })).toBeGreaterThan(0.3);
  });

  test('without noise the alarm never starts beyond its distance', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          fromM: fc.double({ min: 1.1, max: 4, noNaN: true }),
          speed: fc.double({ min: 0.2, max: 2.5, noNaN: true }),
          frameMs: fc.integer({ min: 30, max: 250 }),
          latencyMs: fc.integer({ min: 50, max: 250 }),
        }),
        fc.constantFrom(0.5, 0.7, 1),
        async (walk, alarmDistanceM) => {
          const settings = { alarmDistanceM };
          const startM = await alarmStartM({ ...walk, settings });
          expect(startM).toBeLessThan(alarmDistanceM + 0.001);
        },
      ),
      { seed: 2 },
    ));

  test('a steady 0.75 m never alarms', async () => {
    const steps = await scripted().feed(times(150, 0.75));
    expect(new Set(levels(steps))).toEqual(new Set(['close']));
  });

  test.each([1, 2, 3, 5, 8])(
    'a sweep from 3 m to 1 m over %i frames does not alarm',
    async frames => {
      const sweep = times(frames, 0).map((_, i) => 3 - (2 * (i + 1)) / frames);
      const script = [...times(15, 3), ...sweep, ...times(20, 1)];
      expect(levels(await scripted().feed(script))).not.toContain('alarm');
    },
  );
});

describe('sudden obstacles', () => {
  test.each([3, 2])(
    'a person stepping in before %i m alarms on the second reading',
    async farM => {
      const steps = await scripted().feed([...times(10, farM), 0.6, 0.6]);
      expect(levels(steps).indexOf('alarm')).toBe(11);
      expect(steps[11].smoothedM).toBeGreaterThan(1.2);
    },
  );

  test('a pole seen on alternate frames alarms without a break', async () => {
    const steps = await scripted().feed(times(15, [2.8, 0.6]).flat());
    expect(levels(steps).slice(3)).toEqual(times(27, 'alarm'));
  });

  test('one spike is not believed', async () => {
    const script = [2.8, 2.8, 0.5, ...times(7, 2.8), 0.5, 2.8];
    expect(levels(await scripted().feed(script))).toEqual(times(12, 'far'));
  });

  test('the belief ends 400 ms after its last reading', async () => {
    const script = [2.8, 0.6, 0.6, ...times(5, 2.8)];
    const steps = await scripted().feed(script, 100);
    expect(levels(steps).slice(-2)).toEqual(['alarm', 'far']);
  });
});

describe('levels', () => {
  test('a tick level eases off only after 500 ms', async () => {
    const { feed } = scripted();
    await feed([1.49]);
    const steps = await feed(times(7, 1.6), 100);
    expect(levels(steps)).toEqual([...times(5, 'near'), 'medium', 'medium']);
  });

  test('the alarm holds until 0.1 m above its distance', async () => {
    const { feed } = scripted();
    expect((await feed([0.6, ...times(30, 0.79)])).at(-1).level).toBe('alarm');
    expect((await feed(times(5, 0.82))).at(-1).level).toBe('close');
  });

  test('a confidence of 0.4 is a reading, and less is none', async () => {
    expect(levels(await scripted().feed([1], 50, 0.4))).toEqual(['close']);
    expect(levels(await scripted().feed([1], 50, 0.39))).toEqual(['none']);
  });
});

describe('when sight is lost', () => {
  test.each([
    [0.6, 'alarm', 19],
    [0.9, 'close', 19],
    [1.3, 'near', 5],
    [2.8, 'far', 5],
  ])('at a steady %d m, %s is held', async (distanceM, level, tenths) => {
    const { feed } = scripted();
    await feed(times(10, distanceM), 100);
    expect(levels(await feed(times(25, null), 100))).toEqual([
      ...times(tenths, level),
      ...times(25 - tenths, 'none'),
    ]);
  });

  test('a wall that vanishes at 1.3 m still alarms, with no more readings', async () => {
    const { feed, clock, state } = scripted();
    await feed(times(16, 0).map((_, i) => 2.5 - i * 0.08));
    expect(state.alert.level).toBe('near');
    await clock.advance(550);
    expect(state.alert.level).toBe('alarm');
    await clock.advance(1450);
    expect(state.alert).toBeNull();
  });
});
