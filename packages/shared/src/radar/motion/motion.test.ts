import fc from 'fast-check';

import { fakeDepthModel } from '../../../../../dev/fakes/fakeDepthModel';
import { fakeFrame } from '../../../../../dev/fakes/fakeFrame';
import { testApp } from '../../../../../dev/fakes/testApp';
import { DEPTH_INPUT, DEPTH_OUTPUT } from '../depthModelShape';
import { lensOf } from '../geometry/lens';
import { sketchOf } from './sketch';
import { Steadier } from './Steadier';
import { findStride } from './stride';

const lens = lensOf(fakeFrame(0));
const DOUBTFUL = 0.7;
const SURE = 0.95;

const mottled = (x, y) =>
  128 + 40 * Math.sin(9 * x + 2 * y) + 40 * Math.sin(11 * y - 3 * x + 1);
const striped = (x, y) => 128 + 90 * Math.sin(4 * y);
const plain = () => 200;

function wallPicture(paint, distanceM, { turn = 0, nod = 0, roll = 0 } = {}) {
  const { width, height } = DEPTH_INPUT;
  const rgba = new Uint8Array(width * height * 4);
  for (let row = 0, at = 0; row < height; row++) {
    const y = ((2 * row + 1) / height - 1) * lens.tanY;
    for (let column = 0; column < width; column++, at += 4) {
      const x = ((2 * column + 1) / width - 1) * lens.tanX;
      const across = (x - roll * y + turn) * distanceM;
      const down = (y + roll * x + nod) * distanceM;
      rgba[at] = rgba[at + 1] = rgba[at + 2] = paint(across, down);
    }
  }
  return { width, height, rgba };
}

function strideBetween(before, distanceM, now) {
  const cells = DEPTH_OUTPUT.width * DEPTH_OUTPUT.height;
  const metres = new Float32Array(cells).fill(distanceM);
  return findStride({ sketch: sketchOf(before), metres }, sketchOf(now), {
    lens,
    heading: { x: 0, y: 0, z: 1 },
    expectedM: 0,
  });
}

/** `sceneAt` gives the wall's paint, its true distance and the model's answer. */
async function walk(durationMs, sceneAt) {
  const { models, sees } = fakeDepthModel();
  const app = await testApp({ services: { models } });
  const moments = [];
  let now;
  app.core.walking.latest.subscribe(({ reading: { rawM } }) =>
    moments.push({ ...now, rawM, level: app.core.walking.view.get().level }),
  );
  await app.film(durationMs, ms => {
    const { paint, trueM, ...answer } = sceneAt(ms);
    Object.assign(sees, answer);
    now = { ms, trueM };
    return { resized: async () => wallPicture(paint, trueM) };
  });
  const first = level => moments.find(moment => moment.level === level);
  return { first, last: moments.at(-1) };
}

describe('a stride', () => {
  const thousandths = (min, max) =>
    fc.integer({ min, max }).map(value => value / 1000);
  const sway = thousandths(-20, 20);

  test('is found to 1.5 cm, forward or back, whatever the sway', () =>
    fc.assert(
      fc.property(
        thousandths(800, 2500),
        thousandths(-60, 100),
        fc.record({ turn: sway, nod: sway, roll: sway }),
        (distanceM, strideM, swayed) => {
          const before = wallPicture(mottled, distanceM);
          const now = wallPicture(mottled, distanceM - strideM, swayed);
          const { metres } = strideBetween(before, distanceM, now);
          expect(Math.abs(metres - strideM)).toBeLessThan(0.015);
        },
      ),
      { seed: 8, numRuns: 40 },
    ));

  test.each([
    ['another view', striped, 2],
    ['a view gone blank', plain, 2],
    ['a view with no depth', mottled, NaN],
  ])('is not found in %s', (_, paint, distanceM) => {
    const [before, now] = [wallPicture(mottled, 2), wallPicture(paint, 2)];
    expect(strideBetween(before, distanceM, now)).toBeNull();
  });
});

describe('by camera alone', () => {
  const approaching = ms => 2.8 - ms * 0.0012;

  test('a wall alarms though the model never reads it within 1 m', async () => {
    const { first } = await walk(2100, ms => {
      const trueM = approaching(ms);
      const confidence = trueM > 1.3 ? SURE : DOUBTFUL;
      return {
        paint: mottled,
        trueM,
        depthM: Math.max(trueM, 1.1),
        confidence,
      };
    });
    expect(first('alarm').trueM).toBeGreaterThan(0.55);
  });

  function blankWithin(blankM, trueM) {
    const fade = Math.min(1, Math.max(0, (trueM - blankM) / 0.3)) ** 2;
    const paint = (x, y) => 128 + fade * (mottled(x, y) - 128);
    return fade > 0
      ? { paint, trueM, depthM: trueM, confidence: SURE }
      : { paint, trueM, depthM: 0.5, confidence: DOUBTFUL };
  }

  test('a blank wall that the model takes for near is not Close from afar', async () => {
    const { first } = await walk(2100, ms => blankWithin(2.2, approaching(ms)));
    expect(first('close').trueM).toBeLessThan(1.7);
  });

  test.each([
    ['at a steady pace', 2.2, approaching],
    ['at a fast pace', 1.5, ms => Math.max(0.3, 2.8 - ms * 0.0018)],
    [
      'by a user who speeds up unseen',
      1.8,
      ms => Math.min(2.1 - ms * 0.0003, 3.2 - ms * 0.0014),
    ],
  ])('a blank wall alarms in time when met %s', async (_, blankM, trueAt) => {
    const { first } = await walk(2100, ms => blankWithin(blankM, trueAt(ms)));
    expect(first('alarm').trueM).toBeGreaterThan(0.6);
  });

  test('standing still brings nothing nearer', async () => {
    const scene = { paint: mottled, trueM: 0.75, depthM: 0.75 };
    const { first, last } = await walk(2000, () => scene);
    expect(first('alarm')).toBeUndefined();
    expect(last.rawM).toBeCloseTo(0.75, 3);
  });

  test.each([
    ['the view changes', plain, DOUBTFUL],
    ['the model is sure', mottled, SURE],
  ])(
    'something suddenly near alarms at once if %s',
    async (_, paint, confidence) => {
      const { first } = await walk(1500, ms =>
        ms < 1000
          ? { paint: mottled, trueM: 2.5, depthM: 2.5, confidence: SURE }
          : { paint, trueM: 2.5, depthM: 0.6, confidence },
      );
      expect(first('alarm').ms).toBeLessThan(1000 + 150);
    },
  );
});

describe('a steadied distance', () => {
  const step = { metres: 0.08, elapsedMs: 67 };

  function after(readings, label = null) {
    const steadier = new Steadier();
    return readings.map(rawM => steadier.steady({ rawM, label }, step)).at(-1);
  }

  test('keeps falling while the user walks and the reading stalls', () => {
    expect(after([1.3, 1.22, 1.2, 1.2, 1.2, 1.2, 1.2])).toBeLessThan(1);
  });

  test('does not fall for a person who keeps ahead', () => {
    expect(after([1.2, 1.2, 1.2, 1.2, 1.2], 'person')).toBe(1.2);
  });

  test.each([0.6, 4])('goes at once to another thing at %d m', otherM => {
    expect(after([2, 1.92, otherM])).toBe(otherM);
  });

  test('is never over 15% beyond the reading, nor 30% short of it', () =>
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 2 }),
        centimetres => {
          const readings = centimetres.map(cm => cm / 100);
          const share = after(readings) / readings.at(-1);
          expect(share).toBeLessThan(1.15);
          expect(share).toBeGreaterThan(0.7);
        },
      ),
      { seed: 8, numRuns: 500 },
    ));
});
