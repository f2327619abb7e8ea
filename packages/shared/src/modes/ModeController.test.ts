import { wallAt } from '../../../../dev/fakes/fakeFrame';
import { testApp } from '../../../../dev/fakes/testApp';
import { CAMERA_ACCESS_NEEDED } from './CameraAccess';
import { MODE_NAMES, MODES } from './mode';
import { TUTORIALS } from './tutorials';

const wall = distanceM => () => ({ sensorDepth: wallAt(distanceM) });

test('steps go round the modes both ways, each named and felt', async () => {
  const app = await testApp({ mode: 'describe' });
  for (const steps of [1, 1, 1, -1, -1]) {
    const pulses = app.outputs('pulse').length;
    app.core.modes.step(steps);
    expect(app.outputs('pulse')).toHaveLength(pulses + 1);
  }
  await app.clock.settle();
  expect(app.spoken().join()).toBe(
    'Describe,Read Text,Walking,Describe,Walking,Read Text',
  );
  expect(JSON.parse(app.stored.get('settings')).lastMode).toBe('readText');
});

test('a mode stops wholly before the next is named', async () => {
  const app = await testApp();
  await app.film(300, wall(0.5));
  app.log.length = 0;
  app.core.modes.press('describe');
  const kinds = app.log.map(each => each.kind);
  expect(kinds.slice(0, kinds.indexOf('speak')).sort()).toEqual([
    'cancelSpeech',
    'stopAlarm',
    'stopHold',
  ]);
  expect(app.camera.run.mode).toBe('describe');
  await app.film(900, wall(0.5));
  expect(app.outputs('tick', 'alarm', 'hold')).toEqual([]);
});

test.each([
  ['the app is left', (app, back) => app.services.device.foreground.set(back)],
  ['Settings opens', (app, back) => app.core.modes.setHomeShown(back)],
])('when %s the radar stops, says so, and later returns', async (_, set) => {
  const app = await testApp();
  await app.film(1000, wall(0.5));
  expect(app.state).toMatchObject({ awake: true, warm: true });
  set(app, false);
  await app.clock.advance(5000);
  expect(app.camera.run).toBeNull();
  expect(app.state).toMatchObject({ awake: false, warm: false });
  expect(app.clock.pendingTimers).toBe(0);
  set(app, true);
  await app.film(300, wall(2));
  expect(app.spoken()).toEqual(['Walking', 'Walking stopped', 'Walking']);
  expect(
    app
      .outputs('cue')
      .map(cue => cue.sound)
      .join(),
  ).toBe('start,stop,start');
  expect(app.core.walking.view.get().level).toBe('medium');
});

test.each(MODES)(
  '%s asks for camera access, and starts once it has it',
  async mode => {
    const app = await testApp({ mode });
    const openSettings = jest.spyOn(app.services.device, 'openSystemSettings');
    app.camera.access = 'denied';
    await app.clock.advance(5000);
    expect(app.spoken().at(-1)).toBe(CAMERA_ACCESS_NEEDED);
    expect(app.camera.run).toBeNull();
    app.core.access.obtain();
    expect(openSettings).toHaveBeenCalled();

    app.services.device.foreground.set(false);
    app.camera.access = 'granted';
    app.services.device.foreground.set(true);
    expect(app.camera.run.mode).toBe(mode);
    expect(app.spoken().at(-1)).toBe(MODE_NAMES[mode]);
  },
);

describe('a tutorial', () => {
  const seen = app => app.core.onboarding.get().tutorialSeen.walking;

  test('follows the name, holds back no alert, and plays once', async () => {
    const app = await testApp({ firstUse: true });
    await app.film(100, wall(2));
    expect(app.outputs('tick')).toHaveLength(1);
    expect(seen(app)).toBe(false);
    await app.film(25_000, wall(2));
    expect(app.spoken()).toEqual(['Walking', ...TUTORIALS.walking]);
    expect(seen(app)).toBe(true);
  });

  test('counts as heard when tapped away, but not when swiped past', async () => {
    const app = await testApp({ firstUse: true });
    app.core.modes.step(1);
    app.core.modes.step(-1);
    await app.film(1500, wall(2));
    expect(seen(app)).toBe(false);
    app.core.modes.press('walking');
    await app.film(5000, wall(2));
    expect(app.spoken().slice(-2)).toEqual([TUTORIALS.walking[0], '2 metres']);
    expect(seen(app)).toBe(true);
  });
});

test('heat halves the rate once an episode, until a minute of cool', async () => {
  const app = await testApp();
  const { hot } = app.services.device;
  const readingsIn = async durationMs => {
    const onReading = jest.fn();
    const stop = app.core.walking.latest.subscribe(onReading);
    await app.film(durationMs, wall(9), 20);
    stop();
    return onReading.mock.calls.length;
  };
  expect(await readingsIn(1000)).toBe(20);
  for (const isHot of [true, false, true, false]) {
    hot.set(isHot);
    expect(await readingsIn(2000)).toBe(20);
  }
  expect(await readingsIn(57_000)).toBe(570);
  await readingsIn(1000);
  expect(await readingsIn(1000)).toBe(20);
  expect(app.spoken()).toEqual(['Walking', 'Reducing speed']);
  hot.set(true);
  expect(app.spoken()).toHaveLength(3);
});

test.each(MODES)(
  '%s lights the torch in the dark, until it is left',
  async mode => {
    const app = await testApp({ mode });
    const light = grey => () => ({ grey, sensorDepth: wallAt(9) });
    await app.film(500, light(0));
    await app.film(2000, light(128));
    expect(app.camera.run.torch).toBe(false);
    await app.film(8000, light(12));
    expect(app.camera.run.torch).toBe(true);
    expect(app.spoken().filter(text => /torch/i.test(text))).toHaveLength(1);
    app.core.modes.step(1);
    expect(app.camera.run.torch).toBe(false);
  },
);
