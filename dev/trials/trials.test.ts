import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { judge } from './outcome';
import { faults, tables, targets } from './report';
import { readSensor, readWalks } from './walks';

/** 30 frames, 0.1 m apart. An alert is heard 0.15 m after its frame. */
function walkOf(kind, startGapM, obstacleInBeamM = null) {
  return {
    kind,
    folder: kind,
    place: 'room',
    heightM: 1.2,
    tiltDeg: 10,
    dim: false,
    horizontalFovDeg: 50,
    sensor: { width: 2, height: 1 },
    frameMs: 100,
    speedMPerS: 1,
    startGapM,
    frames: Array(30).fill({ gravity: { x: 0, y: 1, z: 0 }, obstacleInBeamM }),
  };
}

const alerts = levelAt =>
  Array.from({ length: 30 }, (_, frame) => ({
    level: levelAt(frame) || 'none',
    blind: false,
  }));
const closeFrom = first => alerts(frame => frame >= first && 'close');
const door = walkOf('door', 3, 2);

describe('judging a walk', () => {
  test('counts the ground covered between light and alert', () => {
    expect(judge(door, 'camera', closeFrom(22)).warnedInTime).toBe(true);
    expect(judge(door, 'camera', closeFrom(23)).warnedInTime).toBe(false);
  });

  test('takes ticks short of Close for no warning', () => {
    const ticks = alerts(() => 'near');
    expect(judge(door, 'camera', ticks).warnedInTime).toBe(false);
  });

  test('takes an alarm far from the obstacle for a false one', () => {
    const blip = alerts(frame => frame < 3 && 'alarm');
    expect(judge(door, 'camera', blip)).toMatchObject({
      warnedInTime: false,
      falseAlarms: 1,
    });
  });

  test("holds an obstacle to the range of the walk's own source", () => {
    const box = walkOf('low box', 4, 3.5);
    expect(judge(box, 'camera', closeFrom(99)).enteredBeam).toBe(false);
    expect(judge(box, 'sensor', closeFrom(99)).enteredBeam).toBe(true);
  });

  test('counts every tick and each start of an alarm on a clear walk', () => {
    const twice = alerts(frame => frame % 15 < 3 && 'close');
    const outcome = judge(walkOf('clear corridor', null), 'camera', twice);
    expect(outcome).toMatchObject({ falseAlarms: 2, tickingMs: 600 });
  });
});

test('the report keeps misses of the beam apart from late warnings', () => {
  const outcomes = [
    judge(door, 'camera', closeFrom(20)),
    judge(door, 'camera', closeFrom(28)),
    judge(walkOf('sign', 3, 2), 'camera', closeFrom(20)),
    judge(walkOf('sign', 3), 'camera', closeFrom(99)),
    judge(walkOf('clear doorway', null), 'camera', closeFrom(29)),
  ];
  expect(tables(outcomes)).toMatch(/door +\| 2 +\| 0 +\| 1 of 2/);
  expect(tables(outcomes)).toMatch(/sign +\| 2 +\| 1 +\| 1 of 1/);
  expect(targets(outcomes).map(({ met }) => met)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(faults(outcomes)).toEqual([
    expect.stringMatching(/^door .*not warned in time$/),
    expect.stringMatching(/^clear doorway .*false alarm$/),
  ]);
});

test('walks are read from their folders, and damage is named', async () => {
  const root = await mkdtemp(join(tmpdir(), 'walks-'));
  await expect(readWalks(root)).rejects.toThrow('There are no walks in');

  await mkdir(join(root, 'a'));
  await writeFile(join(root, 'a/walk.json'), JSON.stringify(door));
  const millimetres = Uint16Array.from({ length: 60 }, (_, at) => at * 250);
  await writeFile(join(root, 'a/sensor.bin'), millimetres);
  const [walk] = await readWalks(root);
  expect([...(await readSensor(walk))[1].metres]).toEqual([0.5, 0.75]);

  await writeFile(join(root, 'a/sensor.bin'), millimetres.slice(1));
  await expect(readSensor(walk)).rejects.toThrow('cut off or damaged');
  await writeFile(join(root, 'a/walk.json'), '{}');
  await expect(readWalks(root)).rejects.toThrow(/Can't read .*walk\.json/);
  await rm(root, { recursive: true });
});
