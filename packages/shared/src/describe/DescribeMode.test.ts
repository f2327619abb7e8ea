import fc from 'fast-check';

import { wallAt } from '../../../../dev/fakes/fakeFrame';
import {
  detectorOutputs,
  signatureOutputs,
} from '../../../../dev/fakes/sceneOutputs';
import { testApp } from '../../../../dev/fakes/testApp';

const AHEAD = { left: 0.3, top: 0.3, right: 0.7, bottom: 0.9 };
const GREY = 100;
const TABLE = 'A table is ahead.';
const SOFA = 'A sofa is ahead.';
const BED = 'A bed is ahead.';
const FAILED = "Couldn't describe this";
const DARK = 'It is too dark to see, or the camera is covered.';

/**
 * A room with a table at 0 degrees, a sofa at 60 and a bed at 120. Each frame's
 * grey level carries the heading to the stand-in models.
 */
async function inRoom(options = {}) {
  const room = { headingDeg: 0, detectorMs: 500, flaw: null, broken: null };
  const calls = [];
  const answers = {
    signature: async headingDeg => signatureOutputs(headingDeg, room.flaw),
    async detector(headingDeg) {
      await new Promise(done => app.clock.after(room.detectorMs, done));
      const label = ['dining table', 'couch', 'bed'][
        Math.round(headingDeg / 60)
      ];
      return detectorOutputs({ width: 384, height: 512 }, [
        { label, box: AHEAD },
      ]);
    },
  };
  const models = {
    async load(name) {
      if (!answers[name]) throw new Error('No such model');
      calls.push(`load ${name}`);
      return {
        async run([pixels]) {
          calls.push(`run ${name}`);
          const outputs = await answers[name](pixels[0] - GREY);
          return room.broken === name
            ? outputs.map(each => each.fill(NaN))
            : outputs;
        },
        dispose: () => calls.push(`dispose ${name}`),
      };
    },
  };
  const app = await testApp({
    mode: 'describe',
    services: { models },
    ...options,
  });
  const turn = (byDeg, durationMs) => {
    const startDeg = room.headingDeg;
    room.headingDeg += byDeg;
    return app.film(durationMs, ms => ({
      grey: GREY + startDeg + (byDeg * ms) / durationMs,
    }));
  };
  return {
    ...app,
    room,
    calls,
    turn,
    wait: durationMs => turn(0, durationMs),
    tap: () => app.core.modes.press('describe'),
    view: () => app.core.describe.view.get(),
    said: () => app.spoken().slice(1),
    count: call => calls.filter(each => each === call).length,
  };
}

async function withAuto(options) {
  const app = await inRoom(options);
  app.core.describe.setAuto(true);
  await app.wait(3000);
  return app;
}

describe('a tap', () => {
  test('is felt, then spoken, shown and repeatable', async () => {
    const app = await inRoom();
    await app.wait(2000);
    expect(app.said()).toEqual([]);
    app.tap();
    expect(app.outputs('pulse').at(-1).atMs).toBe(app.clock.now());
    await app.wait(3000);
    expect(app.view().description).toMatchObject({
      text: TABLE,
      things: [{ label: 'dining table', words: 'a table', position: 'ahead' }],
    });
    app.core.describe.repeat();
    await app.wait(3000);
    expect(app.said()).toEqual([TABLE, TABLE]);
    expect(app.count('run detector')).toBe(1);
  });

  test('gives the distance from a depth sensor', async () => {
    const app = await inRoom();
    app.tap();
    await app.film(2000, () => ({ grey: GREY, sensorDepth: wallAt(3.8) }));
    expect(app.view().description.text).toBe(
      'A table is ahead, about 4 metres away.',
    );
  });

  test('skips the tutorial', async () => {
    const app = await inRoom({ firstUse: true });
    app.tap();
    await app.wait(1000);
    expect(app.said()).toEqual([TABLE]);
  });

  test('keeps the old text on screen while a slow call works', async () => {
    const app = await inRoom();
    app.tap();
    await app.wait(1000);
    await app.turn(60, 1000);
    app.room.detectorMs = 6000;
    app.tap();
    await app.wait(5000);
    expect(app.view()).toMatchObject({
      status: 'working',
      description: { text: TABLE },
    });
    await app.wait(2000);
    expect(app.said()).toEqual([TABLE, SOFA]);
  });

  test.each([
    ['shares the answer on the same view', 0, [TABLE]],
    ['drops the older answer on a new view', 60, [SOFA]],
  ])('during the work %s', async (_, turnDeg, expected) => {
    const app = await inRoom();
    app.room.detectorMs = 4000;
    app.tap();
    await app.wait(500);
    await app.turn(turnDeg, 500);
    app.tap();
    app.tap();
    await app.wait(15_000);
    expect(app.said()).toEqual(expected);
  });

  test('never cuts a description short, and only the newest waits', async () => {
    const app = await inRoom({ settings: { speechRate: 0.5 } });
    app.room.detectorMs = 100;
    await app.wait(2000);
    for (const headingDeg of [0, 60, 120]) {
      app.room.headingDeg = headingDeg;
      app.tap();
      await app.wait(400);
    }
    await app.wait(8000);
    expect(app.said()).toEqual([TABLE, BED]);
    expect(app.outputs('cancelSpeech')).toEqual([]);
  });

  test.each([
    ['dark', /too dark/],
    ['blank', /covered/],
    ['blurred', /blurred/],
  ])('on a %s picture says so, and names nothing', async (flaw, notice) => {
    const app = await inRoom();
    app.room.flaw = flaw;
    app.tap();
    await app.wait(1500);
    expect(app.said()).toEqual([expect.stringMatching(notice)]);
    expect(app.count('run detector')).toBe(0);
  });

  test('waits out its own jolt', async () => {
    const app = await inRoom();
    app.room.flaw = 'blurred';
    app.tap();
    await app.wait(300);
    app.room.flaw = null;
    await app.wait(1500);
    expect(app.said()).toEqual([TABLE]);
  });

  test.each([
    ['the detector gives no numbers', { broken: 'detector' }],
    ['the signature gives no numbers', { broken: 'signature' }],
    ['the detector hangs', { detectorMs: 1e6 }],
  ])(
    'says that it failed when %s, and the next one works',
    async (_, fault) => {
      const app = await inRoom();
      Object.assign(app.room, fault);
      app.tap();
      await app.wait(16_000);
      expect(app.view().status).toBe('failed');
      Object.assign(app.room, { broken: null, detectorMs: 500 });
      app.tap();
      await app.wait(3000);
      expect(app.said()).toEqual([FAILED, TABLE]);
    },
  );

  test('says that it failed when the camera gives no frame', async () => {
    const app = await inRoom();
    app.tap();
    await app.clock.advance(5000);
    expect(app.said()).toEqual([FAILED]);
  });
});

describe('Auto', () => {
  test('runs only the signature while the view is still', async () => {
    const app = await withAuto();
    app.calls.length = 0;
    await app.wait(20_000);
    expect(app.said()).toEqual([TABLE]);
    expect(new Set(app.calls)).toEqual(new Set(['run signature']));
  });

  test('notices a slow turn', async () => {
    const app = await withAuto();
    await app.turn(60, 30_000);
    expect(app.said()).toEqual([TABLE, SOFA]);
  });

  test('waits until a quick turn has ended', async () => {
    const app = await withAuto();
    await app.wait(5000);
    await app.turn(140, 800);
    await app.wait(2000);
    expect(app.said()).toEqual([TABLE, BED]);
  });

  test('keeps the interval, which a tap skips', async () => {
    const app = await withAuto({ settings: { describeIntervalS: 15 } });
    await app.turn(60, 500);
    await app.wait(12_000);
    expect(app.said()).toEqual([TABLE]);
    await app.wait(4000);
    await app.turn(60, 500);
    app.tap();
    await app.wait(1000);
    expect(app.said()).toEqual([TABLE, SOFA, BED]);
  });

  test('tells of darkness once, whatever the noise looks like', async () => {
    const app = await withAuto();
    app.room.flaw = 'dark';
    await app.turn(120, 20_000);
    expect(app.said()).toEqual([TABLE, DARK]);
  });

  test('tells once of a camera that stops, and carries on when it is back', async () => {
    const app = await withAuto();
    await app.clock.advance(40_000);
    await app.wait(8000);
    expect(app.said()).toEqual([TABLE, FAILED, TABLE]);
  });

  test('drops its unfinished description when it is turned off', async () => {
    const app = await inRoom();
    app.room.detectorMs = 3000;
    app.core.describe.setAuto(true);
    await app.wait(3000);
    expect(app.view().status).toBe('working');
    app.core.describe.setAuto(false);
    await app.turn(120, 10_000);
    expect(app.said()).toEqual([]);
  });
});

describe('leaving', () => {
  test('within a second loads nothing, even with Auto on', async () => {
    const app = await inRoom();
    app.core.describe.setAuto(true);
    await app.wait(900);
    app.core.modes.step(1);
    await app.wait(3000);
    expect(app.calls).toEqual([]);
  });

  test('after a stay gives the models back', async () => {
    const app = await inRoom();
    await app.wait(1100);
    expect(app.calls).toEqual(['load signature', 'load detector']);
    app.core.modes.step(1);
    await app.clock.settle();
    expect(app.calls.slice(2).sort()).toEqual([
      'dispose detector',
      'dispose signature',
    ]);
  });

  test('mid-description starts the radar at once, and drops the result', async () => {
    const app = await inRoom();
    app.room.detectorMs = 3000;
    app.tap();
    await app.wait(500);
    app.core.modes.press('walking');
    await app.film(200, () => ({ sensorDepth: wallAt(1.2) }));
    expect(app.outputs('tick')).not.toEqual([]);
    await app.film(5000, () => ({ sensorDepth: wallAt(1.2) }));
    expect(app.said()).toEqual(['Walking']);
    expect(app.view()).toMatchObject({ status: 'idle', description: null });
  });

  test('at any moment ends all of its speech and frees all that it loaded', async () => {
    const steps = {
      tap: app => app.tap(),
      auto: app => app.core.describe.setAuto(!app.view().auto),
      turn: app => (app.room.headingDeg = 120 - app.room.headingDeg),
      fault: app => (app.room.broken = app.room.broken ? null : 'detector'),
      returnTo: app =>
        [false, true].map(shown => app.core.modes.setHomeShown(shown)),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(1500));
    const property = fc.asyncProperty(fc.array(step), async script => {
      const app = await inRoom();
      for (const [name, waitMs] of script) {
        steps[name](app);
        await app.wait(waitMs);
      }
      app.core.modes.setHomeShown(false);
      const before = app.said();
      await app.clock.advance(30_000);
      expect(app.said()).toEqual(before);
      expect(app.count('dispose detector')).toBe(app.count('load detector'));
    });
    await fc.assert(property, { seed: 5, numRuns: 25 });
  });
});
