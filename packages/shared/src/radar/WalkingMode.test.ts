import { fakeDepthModel } from '../../../../dev/fakes/fakeDepthModel';
import { wallAt } from '../../../../dev/fakes/fakeFrame';
import { roomDepth } from '../../../../dev/fakes/roomDepth';
import { testApp } from '../../../../dev/fakes/testApp';
import { ALERTS_OFF, CANT_SEE, SEEING_AGAIN } from '.';

const wall = distanceM => () => ({ sensorDepth: wallAt(distanceM) });
const never = () => new Promise(() => undefined);

async function walking(options = {}) {
  const { models, sees } = fakeDepthModel();
  const app = await testApp({ services: { models }, ...options });
  const tap = async () => {
    app.core.modes.press('walking');
    await app.clock.settle();
    return app.spoken().at(-1);
  };
  const timesOf = match =>
    app.log.filter(match).map(each => Math.round(each.atMs));
  return { ...app, sees, tap, timesOf, view: app.core.walking.view.get };
}

test('an approach ticks ever faster, taps with each tick, then alarms', async () => {
  const app = await walking();
  const levels = new Set();
  app.core.walking.view.subscribe(({ level }) => levels.add(level));
  await app.film(10_000, ms => wall(3.5 - ms * 0.0003)());
  const ticks = app.timesOf(each => each.kind === 'tick');
  const gaps = ticks.slice(1).map((ms, i) => ms - ticks[i]);

  expect([...levels]).toEqual(['far', 'medium', 'near', 'close', 'alarm']);
  expect(gaps).toEqual(expect.arrayContaining([900, 500, 250, 120]));
  expect(gaps).toEqual([...gaps].sort((a, b) => b - a));
  expect(app.timesOf(each => each.kind === 'tap')).toEqual(ticks);
  expect(app.outputs('hold')).toHaveLength(1);
  expect(app.outputs('stopAlarm', 'stopHold')).toEqual([]);
});

describe('a tap', () => {
  test('says the distance, and who is there', async () => {
    const app = await walking();
    Object.assign(app.sees, { depthM: 1.4 });
    await app.film(1500);
    expect(await app.tap()).toBe('1.4 metres');
    app.sees.person = 0.9;
    await app.film(200);
    expect(await app.tap()).toBe('Person, 1.4 metres');
    await app.film(2000, wall(1));
    expect(await app.tap()).toBe('Person, 1 metre');
  });

  test('tells open space from blindness, with the range in use', async () => {
    const app = await walking();
    app.sees.depthM = 4;
    await app.film(5000);
    expect(await app.tap()).toBe('Nothing detected within 3 metres');
    expect(app.outputs('tick')).toEqual([]);
    await app.film(1000, wall(4));
    expect(await app.tap()).toBe('4 metres');
    await app.film(1500, wall(7));
    expect(await app.tap()).toBe('Nothing detected within 5 metres');
    expect(app.spoken()).not.toContain(CANT_SEE);
    await app.film(1000, () => ({ grey: 0 }));
    expect(await app.tap()).toBe(CANT_SEE);
  });
});

describe('blindness', () => {
  const faults = {
    'frames stop': app => app.clock.advance(8000),
    'frames are black': app => app.film(8000, () => ({ grey: 0 })),
    'timestamps freeze': app => app.film(8000, () => ({ timestampMs: 900 })),
    'frames fall behind': async app => {
      await app.clock.advance(700);
      await app.film(7300, ms => ({ timestampMs: 1000 + ms }));
    },
    'the frame callback throws': app =>
      app.film(8000, () => {
        throw new Error('worklet');
      }),
    'resizing never answers': app => app.film(8000, () => ({ resized: never })),
    'confidence is low': app => {
      app.sees.confidence = 0.39;
      return app.film(8000);
    },
    'depth is not a number': app => {
      app.sees.depthM = NaN;
      return app.film(8000, wall(NaN));
    },
  };

  test.each(Object.keys(faults))(
    'when %s it says so at 2 s, once, cues every 5 s, and comes back',
    async fault => {
      const app = await walking();
      await app.film(1000);
      await faults[fault](app);
      expect(app.timesOf(each => each.text === CANT_SEE)).toEqual([3000]);
      expect(app.timesOf(each => each.sound === 'fault')).toEqual([3000, 8000]);
      expect(app.timesOf(each => each.kind === 'pulse')).toContain(8000);
      expect(app.outputs('tick').at(-1).atMs).toBeLessThan(2000);
      expect(app.view().sight).toBe('blind');

      Object.assign(app.sees, { depthM: 2, confidence: 0.9 });
      await app.film(3000);
      expect(app.view()).toMatchObject({ sight: 'measured', level: 'medium' });
      expect(app.spoken()).toContain(SEEING_AGAIN);
    },
  );

  test('a model that fails to load is blind, and is loaded again', async () => {
    const { models } = fakeDepthModel();
    const load = jest.spyOn(models, 'load');
    load.mockRejectedValue(new Error('out of memory'));
    const app = await walking({ services: { models } });
    await app.film(2500);
    expect(app.spoken()).toEqual(['Walking', CANT_SEE]);
    expect(app.view().sight).toBe('blind');
    load.mockRestore();
    await app.film(1500);
    expect(app.view().level).toBe('medium');
  });

  test('a distance that the warning cuts off is not said after it', async () => {
    const app = await walking();
    await app.film(1000, wall(0.9));
    await app.clock.advance(1800);
    await app.tap();
    await app.clock.advance(5000);
    expect(app.spoken()).toEqual(['Walking', '0.9 metres', CANT_SEE]);
  });

  test('a camera frozen on its first frame does not put the warning off', async () => {
    const app = await walking();
    await app.clock.advance(1000);
    await app.film(3000, () => ({ timestampMs: 0 }));
    expect(app.timesOf(each => each.text === CANT_SEE)).toEqual([2000]);
  });

  test('a stalled camera is opened again', async () => {
    const app = await walking();
    await app.film(500);
    await app.clock.advance(2500);
    expect(app.camera.timesOpened).toBe(2);
  });

  test('a moment of sight does not re-arm the warning; a second does', async () => {
    const app = await walking();
    const warnings = () => app.spoken().filter(text => text === CANT_SEE);
    const dark = () => app.film(3000, () => ({ grey: 0 }));
    await dark();
    await app.film(400);
    await dark();
    expect(warnings()).toHaveLength(1);
    await app.film(1200);
    await dark();
    expect(warnings()).toHaveLength(2);
  });

  test('warns when most of 3 s was blind, though never for 2 s at once', async () => {
    const app = await walking();
    await app.film(3500, ms => ({ grey: ms % 1000 < 200 ? 128 : 0 }));
    expect(app.spoken()).toContain(CANT_SEE);
  });

  test('darkness does not veto a depth sensor', async () => {
    const app = await walking();
    await app.film(3000, () => ({ grey: 0, sensorDepth: wallAt(1.2) }));
    expect(app.view().level).toBe('near');
    expect(app.spoken()).not.toContain(CANT_SEE);
  });

  test('a failed sensor falls back to the model', async () => {
    const app = await walking();
    await app.film(500, wall(NaN));
    expect(app.view()).toMatchObject({ distanceM: 2, maxRangeM: 3 });
  });
});

describe('the alarm', () => {
  test('softens during speech and at a steady distance; its vibration does not', async () => {
    const app = await walking({ settings: { tickVolume: 1 } });
    const volume = () => app.outputs('alarm').at(-1).volume;
    await app.film(300, wall(0.6));
    expect(volume()).toBeCloseTo(0.35);
    await app.film(2000, wall(0.6));
    expect(volume()).toBe(1);
    await app.film(1500, wall(0.6));
    expect(volume()).toBeCloseTo(0.35);
    await app.film(600, wall(0.4));
    expect(volume()).toBe(1);
    expect(app.outputs('hold', 'stopHold')).toMatchObject([
      { strength: 'high' },
    ]);
  });

  test('has no gap when heat halves the frame rate', async () => {
    const app = await walking();
    await app.film(1000, wall(0.5));
    app.services.device.hot.set(true);
    await app.film(4000, wall(0.5));
    expect(app.outputs('stopAlarm', 'stopHold')).toEqual([]);
    expect(app.spoken()).toEqual(['Walking', 'Reducing speed']);
  });
});

describe('advice', () => {
  test('says once to walk slowly under five readings a second', async () => {
    const app = await walking();
    await app.film(5000, wall(2), 5);
    expect(app.spoken()).toEqual(['Walking']);
    await app.film(9000, wall(2), 3);
    expect(app.spoken()).toEqual(['Walking', expect.stringMatching(/slowly/)]);
  });

  test.each([
    [70, /too far down\. Hold the phone/],
    [-40, /too far up\. Hold the phone/],
  ])(
    'says once how to hold a phone tipped %i degrees for 3 s',
    async (pitchDeg, advice) => {
      const app = await walking();
      const view = roomDepth([], { pitchDeg });
      await app.film(2900, () => view);
      expect(app.spoken()).toEqual(['Walking']);
      await app.film(12_000, () => view);
      expect(app.spoken()).toEqual(['Walking', expect.stringMatching(advice)]);
    },
  );

  test('warns, by vibration too, when sound and vibration are both off', async () => {
    const app = await walking({ settings: { hapticStrength: 'off' } });
    await app.film(1500);
    expect(app.outputs('tap', 'pulse')).toEqual([]);
    app.core.settings.update({ tickVolume: 0 });
    await app.film(1500);
    expect(app.spoken()).toEqual(['Walking', ALERTS_OFF]);
    expect(app.outputs('pulse')).toHaveLength(3);
    expect(app.view().alertsOff).toBe(true);
  });

  test('keeps tapping, and says so, when the tick sound fails', async () => {
    const app = await walking();
    app.services.tickPlayer.tick = () => {
      throw new Error('no audio');
    };
    await app.film(3000);
    expect(app.outputs('tap')).toHaveLength(6);
    expect(app.spoken()).toEqual(['Walking', 'Tick sounds are not working']);
  });
});
