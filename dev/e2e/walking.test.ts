// The radar in the built-in walk: from pixels through the real depth model, and
// again with a depth sensor.
import { openHost } from './harness';

const LEVELS = { 900: 'far', 500: 'medium', 250: 'near', 120: 'close' };
const WALL_M = 3;
/** Walked straight through, Far is over before its second tick. */
const PAUSE_AT_M = 2.8;
const STOP_SHORT_M = 0.4;
const PACE_M_PER_S = 0.6;

const times = outputs => outputs.map(({ atMs }) => atMs);

/** The levels whose interval the outputs keep, in the order first met. */
function levelsOf(outputs) {
  const gapsMs = outputs
    .slice(1)
    .map(({ atMs }, index) => Math.round(atMs - outputs[index].atMs));
  return [...new Set(gapsMs.flatMap(gapMs => LEVELS[gapMs] ?? []))];
}

/** Takes half a step, stands for a moment, and then walks up to the wall. */
async function approachWall(host) {
  await host.move({ forwardM: WALL_M - PAUSE_AT_M }, 400);
  await host.advance(1500);
  const startMs = await host.now();
  const forwardM = PAUSE_AT_M - STOP_SHORT_M;
  await host.move({ forwardM }, (forwardM / PACE_M_PER_S) * 1000);
  await host.advance(500);
  const distanceAt = atMs =>
    PAUSE_AT_M - ((atMs - startMs) / 1000) * PACE_M_PER_S;
  return { distanceAt, startMs, endMs: await host.now() };
}

describe.each([
  { by: 'the camera alone', depthSensor: false, rangeM: 3, errorM: 0.15 },
  { by: 'a depth sensor', depthSensor: true, rangeM: 5, errorM: 0.05 },
])('with $by', ({ depthSensor, rangeM, errorM }) => {
  test('acceptance check 4: ticks quicken toward a wall, and the alarm sounds at 0.7 m', async () => {
    const host = await openHost({ spot: 'wall', switches: { depthSensor } });
    const { distanceAt, startMs, endMs } = await approachWall(host);

    const ticks = await host.outputs('tick');
    expect(levelsOf(ticks)).toEqual(['far', 'medium', 'near', 'close']);
    const [alarm] = await host.outputs('alarm');
    expect(Math.abs(distanceAt(alarm.atMs) - 0.7)).toBeLessThanOrEqual(errorM);
    expect(await host.outputs('stopAlarm')).toEqual([]);
    expect(await host.phone.innerText()).toMatch(/0\.[1-7] m\s+Alarm/);
    expect(await host.spoken()).toEqual(['Walking']);

    const { bursts } = await host.heard(startMs, endMs);
    const tone = bursts.at(-1);
    expect(bursts.length).toBeGreaterThan(8);
    expect(tone.atMs).toBeLessThan(alarm.atMs + 20);
    expect(tone.atMs + tone.durationMs).toBeGreaterThan(endMs - 2);
  });

  test('acceptance check 5: a muted phone taps at the intervals of the ticks', async () => {
    const switches = { depthSensor, muted: true };
    const host = await openHost({ spot: 'wall', switches });
    const { endMs } = await approachWall(host);

    expect((await host.heard(0, endMs)).bursts).toEqual([]);
    const taps = await host.outputs('tap');
    expect(times(taps)).toEqual(times(await host.outputs('tick')));
    expect(levelsOf(taps).slice(-3)).toEqual(['medium', 'near', 'close']);
    const [alarm] = await host.outputs('alarm');
    expect(await host.outputs('hold', 'stopHold')).toEqual([
      { kind: 'hold', strength: 'high', atMs: alarm.atMs },
    ]);
  });

  test('acceptance check 6: a chair 1 m beside a clear path sounds no alert', async () => {
    const host = await openHost({ spot: 'chair', switches: { depthSensor } });
    // A steady hand still wanders a little.
    await host.move({ turnDeg: 1, tiltDeg: 2 }, 1500);
    await host.move({ turnDeg: -1, tiltDeg: -2 }, 1500);
    await host.press('Walking');

    expect(await host.outputs('tick', 'tap', 'alarm', 'hold')).toEqual([]);
    expect(await host.spoken()).toEqual([
      'Walking',
      `Nothing detected within ${rangeM} metres`,
    ]);

    // The same chair is found once the beam is on it.
    await host.move({ rightM: 1, forwardM: 0.8 }, 1000);
    await host.advance(500);
    expect(await host.outputs('tick')).not.toEqual([]);
  });
});
