// The demo of levels and sides, on the radar's own player.
import fc from 'fast-check';

import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { createCore } from '../createCore';
import { SOUNDING_LEVELS } from '../radar/levels';
import { AlertDemo, SIDES } from './AlertDemo';

function demoApp() {
  const fakes = fakeServices();
  const core = createCore(fakes.services);
  return { ...fakes, ...fakes.services, core, demo: new AlertDemo(core) };
}

test.each([
  ['far', 900],
  ['medium', 500],
  ['near', 250],
  ['close', 120],
] as const)('%s ticks and taps every %i ms', async (level, intervalMs) => {
  const { clock, demo, outputs } = demoApp();
  void demo.play([level]);
  await clock.advance(6000);
  const times = outputs('tick').map(tick => tick.atMs);
  const gaps = times.slice(1).map((atMs, index) => atMs - times[index]);
  expect(new Set(gaps)).toEqual(new Set([intervalMs]));
  expect(outputs('tap').map(tap => tap.atMs)).toEqual(times);
  expect(demo.playing.get()).toBeNull();
});

test('the sides are panned in headphones', async () => {
  const { clock, demo, device, outputs, spoken } = demoApp();
  device.headphones.set(true);
  void demo.play(SIDES);
  await clock.advance(10_000);
  const pans = new Set(outputs('tick').map(tick => tick.pan));
  expect([...pans]).toEqual([-0.8, 0, 0.8]);
  expect(spoken()).toEqual(['Left', 'Centre', 'Right']);
});

test.each([
  [false, true, /Connect headphones/],
  [true, false, /Turn on Spatial audio/],
])('a side in mono says why', async (headphones, spatialAudio, reason) => {
  const { clock, core, demo, device, outputs, spoken } = demoApp();
  device.headphones.set(headphones);
  core.settings.update({ spatialAudio });
  void demo.play(['right']);
  await clock.advance(10_000);
  expect(outputs('tick').map(tick => tick.pan)).toEqual([0, 0, 0]);
  expect(spoken()).toEqual(['Right', expect.stringMatching(reason)]);
});

test('the levels still play when speech fails', async () => {
  const { clock, demo, outputs, speaker } = demoApp();
  speaker.speak = () => Promise.reject(new Error('No speech engine'));
  void demo.play(SOUNDING_LEVELS);
  await clock.advance(20_000);
  expect(outputs('hold', 'stopHold')).toHaveLength(2);
});

test('whatever was pressed, nothing outlasts Stop or the background', async () => {
  const samples = fc.subarray([...SOUNDING_LEVELS, ...SIDES]);
  const presses = fc.array(fc.tuple(samples, fc.nat(5000)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(presses, fc.boolean(), async (pressed, leavesApp) => {
      const { clock, demo, device, log, outputs, state } = demoApp();
      for (const [chosen, pauseMs] of pressed) {
        void demo.play(chosen);
        await clock.advance(pauseMs);
      }
      if (leavesApp) device.foreground.set(false);
      else demo.stop();
      const logged = log.length;
      device.foreground.set(true);
      await clock.advance(30_000);
      expect(log).toHaveLength(logged);
      expect(outputs('alarm', 'stopAlarm').at(-1)?.kind).not.toBe('alarm');
      expect(outputs('hold')).toHaveLength(outputs('stopHold').length);
      expect([demo.playing.get(), state.warm]).toEqual([null, false]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
