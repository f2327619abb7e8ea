import fc from 'fast-check';

import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { createCore, SAVE_FAILED } from '../createCore';
import format1 from './fixtures/format-1.json';
import { parseSettings } from './records';

const DEFAULTS = {
  tickVolume: 0.8,
  hapticStrength: 'high',
  speechRate: 1,
  spatialAudio: true,
  brailleHello: true,
  alarmDistanceM: 0.7,
  describeIntervalS: 5,
  followObstacles: true,
  lastMode: 'walking',
};
const SAVED = JSON.stringify(format1.settings);
const fail = () => Promise.reject(new Error('disk'));

async function launch(records, prepare = () => undefined) {
  const fakes = fakeServices();
  Object.entries(records).forEach(([key, json]) => fakes.stored.set(key, json));
  prepare(fakes.services.storage);
  const core = createCore(fakes.services);
  const wait = () => fakes.services.clock.advance(10_000);
  await Promise.all([core.launch(), wait()]);
  const change = changes => {
    core.settings.update(changes);
    return wait();
  };
  const saved = () => JSON.parse(fakes.stored.get('settings'));
  return { ...fakes, ...core, change, saved };
}

test('a fresh install has the defaults, and stores nothing until a change', async () => {
  const app = await launch({});
  expect(app.settings.get()).toEqual(DEFAULTS);
  expect(app.onboarding.get().onboardingDone).toBe(false);
  expect(app.stored.size).toBe(0);
  await app.change({ speechRate: 2 });
  expect(app.saved()).toEqual({ version: 1, ...DEFAULTS, speechRate: 2 });
});

test('records of the first format open whole', async () => {
  const onboarding = JSON.stringify(format1.onboarding);
  const app = await launch({ settings: SAVED, onboarding });
  expect({ version: 1, ...app.settings.get() }).toEqual(format1.settings);
  expect({ version: 1, ...app.onboarding.get() }).toEqual(format1.onboarding);
});

test('a bad field takes its default and the others are kept', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(DEFAULTS)),
      fc.oneof(
        fc.constantFrom(undefined, null, NaN, -1, 99, 'loud'),
        fc.object(),
        fc.array(fc.jsonValue()),
      ),
      (field, junk) => {
        const parsed = parseSettings({ ...format1.settings, [field]: junk });
        expect({ version: 1, ...parsed }).toEqual({
          ...format1.settings,
          [field]: DEFAULTS[field],
        });
      },
    ),
    { seed: 6 },
  ));

test.each(['', '{"tickVol', 'null', '[1]', '7'])(
  'a record of %j gives the defaults',
  async settings => {
    expect((await launch({ settings })).settings.get()).toEqual(DEFAULTS);
  },
);

test('fields and the version of a later release survive a save', async () => {
  const app = await launch({ settings: '{"version":2,"voice":"Amy"}' });
  await app.change({ tickVolume: 1 });
  expect(app.saved()).toMatchObject({
    version: 2,
    voice: 'Amy',
    tickVolume: 1,
  });
});

test.each([
  ['fails', fail],
  ['never answers', () => new Promise(() => undefined)],
])('a read that %s is told, and overwrites nothing', async (_, read) => {
  let spy;
  const app = await launch({ settings: SAVED }, storage => {
    spy = jest.spyOn(storage, 'read').mockImplementation(read);
  });
  await app.change({ speechRate: 0.5 });
  expect(app.spoken()).toEqual([expect.stringMatching(/load/), SAVE_FAILED]);
  expect(app.stored.get('settings')).toBe(SAVED);

  spy.mockRestore();
  await app.change({ tickVolume: 1 });
  const merged = { ...format1.settings, speechRate: 0.5, tickVolume: 1 };
  expect(app.saved()).toEqual(merged);
  expect({ version: 1, ...app.settings.get() }).toEqual(merged);
});

test('a failed write is told, stays in effect, and goes with the next', async () => {
  const app = await launch({});
  jest.spyOn(app.services.storage, 'write').mockImplementationOnce(fail);
  await app.change({ speechRate: 2 });
  expect(app.spoken()).toEqual([SAVE_FAILED]);
  expect(app.settings.saveFailed.get()).toBe(true);
  expect(app.settings.get().speechRate).toBe(2);
  await app.change({ tickVolume: 0.1 });
  expect(app.saved()).toMatchObject({ speechRate: 2, tickVolume: 0.1 });
  expect(app.settings.saveFailed.get()).toBe(false);
});
