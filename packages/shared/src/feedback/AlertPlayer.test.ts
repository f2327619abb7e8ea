import fc from 'fast-check';

import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { createCore } from '../createCore';

function player() {
  const fakes = fakeServices();
  const { alerts, settings } = createCore(fakes.services);
  const play = (level, forMs, azimuthDeg = 0) => {
    alerts.play({ level, azimuthDeg });
    return fakes.services.clock.advance(forMs);
  };
  const tickTimes = () => fakes.outputs('tick').map(tick => tick.atMs);
  return { ...fakes, settings, play, tickTimes };
}

test('a nearer level does not wait out the old interval', async () => {
  const { play, tickTimes } = player();
  await play('far', 300);
  await play('near', 50);
  await play('close', 200);
  expect(tickTimes()).toEqual([0, 300, 420, 540]);
});

test('however the level wavers, ticks neither stall nor burst', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('far', 'medium', 'near', 'close'),
          fc.integer({ min: 50, max: 400 }),
        ),
        { minLength: 30, maxLength: 60 },
      ),
      async script => {
        const { play, tickTimes, services } = player();
        for (const [level, forMs] of script) await play(level, forMs);
        const times = tickTimes();
        const gaps = times.slice(1).map((ms, i) => ms - times[i]);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(120);
        expect(
          Math.max(...gaps, services.clock.now() - times.at(-1)),
        ).toBeLessThanOrEqual(900);
      },
    ),
    { seed: 5, numRuns: 30 },
  ));

test.each([
  [true, true, 5, 0.8],
  [true, true, -2.5, -0.4],
  [true, true, 30, 0.8],
  [true, true, 0, 0],
  [true, false, 5, 0],
  [false, true, 5, 0],
])(
  'with headphones %s and spatial audio %s, %d degrees pans to %d',
  async (headphones, spatialAudio, azimuthDeg, pan) => {
    const { play, outputs, services, settings } = player();
    services.device.headphones.set(headphones);
    settings.update({ spatialAudio });
    await play('far', 10, azimuthDeg);
    expect(outputs('tick')).toMatchObject([{ pan }]);
  },
);

test('volume and strength change a running alarm', async () => {
  const { play, outputs, settings } = player();
  await play('alarm', 100);
  settings.update({ tickVolume: 0.2, hapticStrength: 'low' });
  await play('alarm', 200);
  await play('none', 1000);
  expect(outputs('alarm', 'stopAlarm', 'hold', 'stopHold')).toMatchObject([
    { kind: 'hold', strength: 'high' },
    { kind: 'alarm', volume: 0.8 },
    { kind: 'stopHold' },
    { kind: 'hold', strength: 'low' },
    { kind: 'alarm', volume: 0.2 },
    { kind: 'stopAlarm' },
    { kind: 'stopHold' },
  ]);
});
