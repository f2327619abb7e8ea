// Random orders of everything that can go wrong, checked against a plain model
// of what the user has been told. BAD_DAYS and BAD_DAY_SEED choose the orders.
import fc from 'fast-check';

import { fakeDepthModel } from '../../../dev/fakes/fakeDepthModel';
import { wallAt } from '../../../dev/fakes/fakeFrame';
import { testApp } from '../../../dev/fakes/testApp';
import { unreliable } from '../../../dev/fakes/unreliable';
import {
  CAMERA_ACCESS_NEEDED,
  CANT_SEE,
  MODE_NAMES,
  modeAfter,
  SEEING_AGAIN,
  TUTORIALS,
} from '.';

const FRAME_MS = 100;
const SIGN = 'Mind the gap';
const NEVER_ANSWER = ['models', 'textEngine', 'speaker', 'storage', 'frame'];
const ONLY_THROW = ['camera', 'haptics', 'tickPlayer', 'device'];
const SAID_ONLY_IN = {
  walking: [CANT_SEE, SEEING_AGAIN, ...TUTORIALS.walking],
  describe: ["Couldn't describe this", ...TUTORIALS.describe],
  readText: [SIGN, ...TUTORIALS.readText],
};

const of = fc.constantFrom;
const event = fc.oneof(
  fc.tuple(of('swipe'), of(1, -1)),
  fc.tuple(of('tap', 'goWalking', 'goWalking')),
  fc.tuple(of('foreground', 'home', 'permitted'), of(true, true, false)),
  fc.tuple(of('call', 'hot', 'headphones', 'sensor', 'reader'), fc.boolean()),
  fc.tuple(of('frames'), of('good', 'frozen', 'black', 'nan', 'stopped')),
  fc.tuple(of('wallM'), of(0.4, 0.9, 2, 8)),
  fc.tuple(of('break'), of(...NEVER_ANSWER), of('throws', 'hangs', 'well')),
  fc.tuple(of('break'), of(...ONLY_THROW), of('throws', 'well')),
);
const day = fc.array(fc.tuple(event, of(0, 0, 100, 400, 1200, 2600)), {
  minLength: 4,
  maxLength: 16,
});

async function startDay(firstUse) {
  const { models, sees } = fakeDepthModel();
  const app = await testApp({ firstUse, services: { models } });
  const { services, core, camera, clock } = app;
  const world = {
    mode: 'walking',
    foreground: true,
    home: true,
    frames: 'good',
    wallM: 2,
    sensor: false,
    sinceMs: 0,
  };
  const health = {};
  const held = new Set();
  // `warned` is what the app last tried to tell the user about the radar.
  const told = { warned: false, watchedMs: 0, attempts: [] };

  const flaky = (name, calls, service = services[name]) =>
    unreliable(service, calls, () => health[name] ?? 'well');
  const { load } = models;
  models.load = async name => flaky('models', ['run'], await load(name));
  services.textEngine.read = async () => [
    {
      text: SIGN,
      confidence: 1,
      corners: [
        [0.3, 0.4],
        [0.7, 0.4],
        [0.7, 0.45],
        [0.3, 0.45],
      ].map(([x, y]) => ({ x, y })),
    },
  ];
  flaky('models', ['load']);
  flaky('textEngine', ['read']);
  flaky('speaker', ['speak', 'languages']);
  flaky('speaker', ['announce'], services.screenReader);
  flaky('storage', ['read', 'write']);
  flaky('camera', ['open']);
  flaky('haptics', ['tap', 'pulse', 'hold']);
  flaky('tickPlayer', ['tick', 'alarm', 'cue', 'keepWarm']);
  flaky('device', ['keepAwake']);
  for (const [service, name] of [
    [services.speaker, 'speak'],
    [services.screenReader, 'announce'],
  ]) {
    const call = service[name];
    service[name] = (text, ...rest) => {
      told.attempts.push(text);
      // Getting the permission back starts Walking anew.
      if (told.warned && text === MODE_NAMES.walking) {
        world.sinceMs = clock.now();
      }
      if ([CANT_SEE, CAMERA_ACCESS_NEEDED].includes(text)) told.warned = true;
      if ([SEEING_AGAIN, MODE_NAMES.walking].includes(text))
        told.warned = false;
      return call(text, ...rest);
    };
  }

  const isInView = () => world.foreground && world.home;
  const activeMode = () => (isInView() ? world.mode : null);
  const isTrueFrame = new Set();
  core.walking.latest.subscribe(latest => {
    if (latest?.reading.rawM && isTrueFrame.has(latest.reading.timestampMs)) {
      told.watchedMs = clock.now();
    }
  });

  function view() {
    sees.depthM = world.frames === 'nan' ? NaN : world.wallM;
    if (world.frames !== 'frozen') world.timestampMs = clock.now();
    const isBlack = world.frames === 'black';
    isTrueFrame.delete(world.timestampMs);
    if (world.frames === 'good' || (isBlack && world.sensor)) {
      isTrueFrame.add(world.timestampMs);
    }
    const frame = {
      timestampMs: world.timestampMs ?? 0,
      sensorDepth: world.sensor ? wallAt(sees.depthM) : null,
      resized: async size => ({
        ...size,
        rgba: new Uint8Array(4).fill(isBlack ? 0 : 128),
      }),
      release: () => held.delete(frame),
    };
    held.add(frame);
    return flaky('frame', ['resized'], frame);
  }

  function check() {
    const mode = activeMode();
    const outputs = app.log.splice(0);
    for (const { kind } of outputs) {
      if (kind === 'alarm' || kind === 'stopAlarm')
        told.tone = kind === 'alarm';
      if (kind === 'hold' || kind === 'stopHold') told.buzz = kind === 'hold';
    }
    const strayWords = told.attempts
      .splice(0)
      .filter(text =>
        Object.entries(SAID_ONLY_IN).some(
          ([owner, texts]) => owner !== mode && texts.includes(text),
        ),
      );
    const unwatchedMs = clock.now() - Math.max(told.watchedMs, world.sinceMs);
    const alerting =
      told.tone || told.buzz || outputs.some(each => each.kind === 'tick');
    const broken = Object.entries({
      'Walking is blind and has not said so':
        mode === 'walking' && unwatchedMs > 2000 && !told.warned,
      'an alert outlived Walking': mode !== 'walking' && alerting,
      [`speech outlived its mode: ${strayWords}`]: strayWords.length > 0,
      'the camera or torch outlived its mode':
        camera.run && camera.run.mode !== mode,
    }).find(([, isBroken]) => isBroken);
    if (broken) throw new Error(`At ${clock.now()} ms ${broken[0]}`);
  }

  async function happen(name, value, state) {
    const before = `${activeMode()}`;
    const setForeground = foreground => {
      world.foreground = foreground;
      services.device.foreground.set(foreground);
    };
    const actions = {
      swipe() {
        world.mode = modeAfter(world.mode, value);
        core.modes.step(value);
      },
      goWalking: () => core.modes.press((world.mode = 'walking')),
      tap: () => core.modes.press(world.mode),
      home: () => core.modes.setHomeShown((world.home = value)),
      foreground: () => setForeground(value),
      call() {
        world.frames = value ? 'stopped' : 'good';
        setForeground(!value);
      },
      permitted: () => (camera.access = value ? 'granted' : 'denied'),
      hot: () => services.device.hot.set(value),
      headphones: () => services.device.headphones.set(value),
      reader: () => services.screenReader.enabled.set(value),
      break: () => (health[value] = state),
    };
    if (name in actions) actions[name]();
    else world[name] = value;
    if (`${activeMode()}` !== before) world.sinceMs = clock.now();
    await clock.settle();
    check();
  }

  async function pass(durationMs) {
    for (let ms = 0; ms < durationMs; ms += FRAME_MS) {
      if (world.frames === 'stopped') await clock.advance(FRAME_MS);
      else await app.film(FRAME_MS, view, 1000 / FRAME_MS);
      check();
    }
  }

  return { app, told, held, happen, pass };
}

test(
  'on a bad day the radar watches or says that it cannot, and comes back',
  () =>
    fc.assert(
      fc.asyncProperty(day, fc.boolean(), async (events, firstUse) => {
        const { app, told, held, happen, pass } = await startDay(firstUse);
        for (const [what, thenMs] of events) {
          await happen(...what);
          await pass(thenMs);
        }

        for (const service of [...NEVER_ANSWER, ...ONLY_THROW]) {
          await happen('break', service, 'well');
        }
        await happen('call', false);
        await happen('permitted', true);
        await happen('home', true);
        await happen('wallM', 0.5);
        if (app.core.modes.mode.get() !== 'walking') await happen('goWalking');
        const isBack = () =>
          told.tone && told.buzz && told.watchedMs === app.clock.now();
        await pass(FRAME_MS);
        for (let ms = 0; ms < 10_000 && !isBack(); ms += FRAME_MS)
          await pass(FRAME_MS);
        expect(isBack()).toBe(true);

        await happen('foreground', false);
        await app.clock.advance(120_000);
        expect([app.clock.pendingTimers, held.size]).toEqual([0, 0]);
      }),
      {
        seed: Number(process.env.BAD_DAY_SEED ?? 7),
        numRuns: Number(process.env.BAD_DAYS ?? 200),
      },
    ),
  3_600_000,
);
