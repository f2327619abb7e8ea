import fc from 'fast-check';

import { fakeFrame } from '../../../../../dev/fakes/fakeFrame';
import { roomDepth } from '../../../../../dev/fakes/roomDepth';
import { lensOf } from './lens';
import { ObstacleFinder } from './ObstacleFinder';

const lens = lensOf(fakeFrame(0));

function finder({ follow = true, knowsGravity = true } = {}) {
  const obstacles = new ObstacleFinder();
  let timestampMs = 0;
  return ({ sensorDepth, gravity = null }) =>
    obstacles.find(
      {
        grid: sensorDepth,
        gravity: knowsGravity ? gravity : null,
        lens,
        timestampMs: (timestampMs += 67),
        maxRangeM: 3,
      },
      follow,
    );
}

function painted(depthAt) {
  const [width, height] = [50, 60];
  const metres = Float32Array.from({ length: width * height }, (_, cell) =>
    depthAt(cell % width, Math.floor(cell / width)),
  );
  return { sensorDepth: { width, height, metres } };
}

const box = (across, up, aheadM, deepM = 0.4) => ({
  across,
  up,
  ahead: [aheadM, aheadM + deepM],
});
const wall = aheadM => box([-9, 9], [0, 3], aheadM);
const table = aheadM => box([-0.6, 0.6], [0.68, 0.75], aheadM, 0.8);

/** What is read at the end of a walk from 3.6 m to `endM`. */
function walkUpTo(obstacle, endM, pose, options) {
  const find = finder(options);
  let sighting;
  for (let step = Math.round((3.6 - endM) / 0.08); step >= 0; step--) {
    sighting = find(roomDepth([obstacle(endM + step * 0.08)], pose));
  }
  return { find, distanceM: sighting.distanceM };
}

describe('the beam', () => {
  test('is the middle 20% of the width and 30% of the height', () => {
    const inside = (x, y) => x >= 20 && x < 30 && y >= 21 && y < 39;
    const sighting = finder()(painted((x, y) => (inside(x, y) ? 2.5 : 0.5)));
    expect(sighting.distanceM).toBe(2.5);
    expect(sighting.cells).toHaveLength(10 * 18);
  });

  test('reads the 10th percentile of its valid cells', () => {
    const withNearRows = rows => (x, y) =>
      x === 25 ? NaN : y >= 21 && y < 21 + rows ? 1 : 2;
    expect(finder()(painted(withNearRows(1))).distanceM).toBe(2);
    expect(finder()(painted(withNearRows(2))).distanceM).toBe(1);
  });

  test.each([NaN, 0, -1, Infinity])('sees nothing in depth of %d', value => {
    expect(finder()(painted(() => value))).toBeNull();
  });

  test('takes a few near cells as an obstacle, but not a few far ones as open space', () => {
    const sliver = metres =>
      painted(x => (x === 22 || x === 23 ? metres : NaN));
    expect(finder()(sliver(1)).distanceM).toBe(1);
    expect(finder()(sliver(8))).toBeNull();
  });

  test('gives the true angle to a post, and centres a wall', () => {
    const post = box([-0.12, -0.04], [0, 2], 1.5, 0.05);
    expect(finder()(roomDepth([post])).azimuthDeg).toBeCloseTo(-3, 0);
    expect(finder()(roomDepth([wall(1.5)])).azimuthDeg).toBeCloseTo(0);
  });

  test('passes a chair that stands 1 m to the side', () => {
    const chair = aheadM => box([0.75, 1.25], [0, 0.9], aheadM);
    expect(walkUpTo(chair, 0.5, { pitchDeg: 12 }).distanceM).toBeGreaterThan(5);
  });
});

describe('the floor', () => {
  const pose = fc.record({
    heightM: fc.integer({ min: 90, max: 160 }).map(cm => cm / 100),
    pitchDeg: fc.integer({ min: 0, max: 35 }),
  });

  test('is free space at any usual height and tilt, with or without gravity', () =>
    fc.assert(
      fc.property(pose, fc.boolean(), (held, knowsGravity) => {
        const sighting = finder({ knowsGravity })(roomDepth([], held));
        expect(sighting.distanceM).toBeGreaterThan(5);
      }),
      { seed: 3, numRuns: 60 },
    ));

  test('never swallows a wall', () =>
    fc.assert(
      fc.property(
        pose,
        fc.boolean(),
        fc.integer({ min: 3, max: 15 }).map(tenths => tenths / 10),
        (held, knowsGravity, aheadM) => {
          const view = roomDepth([wall(aheadM)], held);
          const { distanceM } = finder({ knowsGravity })(view);
          expect(distanceM / aheadM).toBeLessThan(1.15);
        },
      ),
      { seed: 4, numRuns: 60 },
    ));

  test('is not a table top, however large', () => {
    const top = box([-9, 9], [0.7, 0.75], 0.3, 9);
    const view = roomDepth([top], { heightM: 1.4, pitchDeg: 25 });
    expect(finder()(view).distanceM).toBeLessThan(1.3);
  });

  test.each([true, false])(
    'is not a table top with the real floor beneath it (gravity known: %s)',
    knowsGravity => {
      const top = box([-0.45, 0.45], [0.55, 0.6], 0.3, 2.5);
      const view = roomDepth([top], { heightM: 1.55, pitchDeg: 30 });
      expect(finder({ knowsGravity })(view).distanceM).toBeLessThan(2);
    },
  );

  test('is not, without gravity, a plane that stops short of the feet', () => {
    const clutter = box([-9, 9], [0, 0.3], 0.2, 0.7);
    const view = roomDepth([clutter], { pitchDeg: 25 });
    expect(finder({ knowsGravity: false })(view).distanceM).toBeLessThan(3);
    expect(finder()(view).distanceM).toBeGreaterThan(5);
  });

  test('is still found beside a kerb', () => {
    const pavement = box([-9, 0.3], [0, 0.14], 0, 25);
    const view = roomDepth([pavement], { heightM: 1.3, pitchDeg: 25 });
    expect(finder()(view).distanceM).toBeGreaterThan(5);
  });

  test('is kept as an obstacle when it disagrees with gravity', () => {
    const ramp = roomDepth([], { pitchDeg: 35 });
    const level = { ...ramp, gravity: { x: 0, y: 1, z: 0 } };
    expect(finder()(level).distanceM).toBeLessThan(2);
  });
});

describe('following', () => {
  const lowBox = aheadM => box([-0.3, 0.3], [0, 0.3], aheadM);
  const sign = aheadM => box([-0.4, 0.4], [1.55, 1.9], aheadM, 0.03);

  test.each([
    ['a table', table, 0.8, { pitchDeg: 5 }],
    ['a low box', lowBox, 0.7, { pitchDeg: 25 }],
    ['a head-height sign', sign, 0.7, { pitchDeg: 0, heightM: 1.3 }],
  ])(
    'keeps %s that leaves the beam, by its distance along the ground',
    (_, obstacle, endM, pose) => {
      expect(
        Math.abs(walkUpTo(obstacle, endM, pose).distanceM - endM),
      ).toBeLessThan(0.1);
      expect(
        walkUpTo(obstacle, endM, pose, { follow: false }).distanceM,
      ).toBeGreaterThan(3);
    },
  );

  describe('a low box that leaves the bottom of the picture', () => {
    const pose = { pitchDeg: 13, heightM: 1.35 };

    test('is carried on at the speed that it was closing', () => {
      expect(walkUpTo(lowBox, 0.6, pose).distanceM).toBeCloseTo(0.6, 1);
    });

    test('is let go within a second', () => {
      const { find } = walkUpTo(lowBox, 0.6, pose);
      const view = roomDepth([], pose);
      const readings = Array.from({ length: 15 }, () => find(view).distanceM);
      expect(readings[14]).toBeGreaterThan(5);
    });

    test('is not carried on if the user turned away first', () => {
      const { find, distanceM } = walkUpTo(lowBox, 1.6, pose);
      expect(distanceM).toBeCloseTo(1.6, 1);
      expect(find(roomDepth([], pose)).distanceM).toBeGreaterThan(5);
    });
  });

  test('does not climb from a door jamb to a low lintel', () => {
    const find = finder();
    let sighting;
    for (let aheadM = 3; aheadM > 1.4; aheadM -= 0.08) {
      const jamb = box([0.2, 2], [0, 3], aheadM, 0.1);
      const lintel = box([-2, 2], [1.85, 3], aheadM, 0.1);
      sighting = find(roomDepth([jamb, lintel]));
    }
    expect(sighting.distanceM).toBeGreaterThan(5);
  });

  test('holds on when the model suddenly reads a table a third nearer', () => {
    const pose = { pitchDeg: 5 };
    const { find } = walkUpTo(table, 1.2, pose);
    expect(find(roomDepth([table(0.8)], pose)).distanceM).toBeCloseTo(0.8, 1);
  });

  test('works with neither gravity nor a floor', () => {
    const pose = { heightM: 2.2 };
    const shelf = aheadM => box([-0.6, 0.6], [1.7, 1.9], aheadM);
    const { distanceM } = walkUpTo(shelf, 0.8, pose, { knowsGravity: false });
    expect(distanceM).toBeCloseTo(0.8, 1);
  });

  test('never takes for the obstacle a strip of floor whose scale has drifted', () => {
    const pose = { pitchDeg: 10, heightM: 1.5 };
    const { find } = walkUpTo(wall, 1.2, pose);
    const drifted = roomDepth([wall(1.5)], { ...pose, heightM: 1.25 });
    // Too little of the floor is left to fit a plane to.
    drifted.sensorDepth.metres.fill(NaN, 48 * 44, 48 * 61);
    drifted.sensorDepth.metres.fill(1.4, 48 * 61);
    expect(find(drifted).distanceM).toBeCloseTo(1.5, 1);
  });

  test('leaves a wall that fills the beam to the beam, though it seems to lean', () => {
    const { find } = walkUpTo(wall, 0.8, { pitchDeg: 10 });
    const leaning = {
      ...painted((x, y) => 0.74 + y / 600),
      gravity: roomDepth([], { pitchDeg: 10 }).gravity,
    };
    const readings = Array.from({ length: 8 }, () => find(leaning).distanceM);
    readings.forEach(metres => expect(metres).toBeCloseTo(0.777, 2));
  });

  test('does not creep from a wall along a floor that is read too high', () => {
    const find = finder();
    const view = roomDepth([wall(2.2)], { heightM: 0.7 });
    const readings = Array.from({ length: 8 }, () => find(view).distanceM);
    readings.forEach(metres => expect(metres).toBeCloseTo(2.2, 1));
  });

  test('does not creep along a floor that has drifted too near a low phone to be fitted', () => {
    const find = finder();
    find(roomDepth([], { heightM: 0.92, pitchDeg: 20 }));
    const drifted = roomDepth([], { heightM: 0.7, pitchDeg: 20 });
    const readings = Array.from({ length: 8 }, () => find(drifted).distanceM);
    expect(Math.min(...readings)).toBeGreaterThan(1.2);
  });

  test('keeps a low table that hides the floor from a low phone', () => {
    const lowTable = aheadM => box([-9, 9], [0, 0.4], aheadM, 9);
    const pose = { heightM: 0.92, pitchDeg: 10 };
    expect(walkUpTo(lowTable, 0.4, pose).distanceM).toBeCloseTo(0.4, 1);
  });

  test('keeps a table when the wall behind it fills the beam', () => {
    const find = finder();
    let sighting;
    for (let step = 35; step >= 0; step--) {
      const aheadM = 0.8 + step * 0.08;
      const room = [table(aheadM), wall(aheadM + 0.8)];
      sighting = find(roomDepth(room, { pitchDeg: 5 }));
    }
    expect(sighting.distanceM).toBeCloseTo(0.8, 1);
  });

  test('never starts from outside the beam', () => {
    const find = finder();
    const view = roomDepth([lowBox(1.2)], { pitchDeg: 12 });
    const readings = [find(view), find(view), find(view)];
    expect(readings.every(each => each.distanceM > 5)).toBe(true);
  });

  test('lets go once the user turns away', () => {
    const pose = { pitchDeg: 15 };
    const { find } = walkUpTo(table, 1, pose);
    const aside = box([0.3, 1.5], [0.68, 0.75], 1, 0.8);
    expect(find(roomDepth([aside], pose)).distanceM).toBeGreaterThan(5);
  });
});
