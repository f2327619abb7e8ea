// The walker, its round, and the true distance that judges the radar.
import fc from 'fast-check';

import { FIRST_SPOT, FURNITURE, SPOTS } from './layout';
import { clearanceM, distanceAheadM } from './obstacles';
import { tourLegs } from './tour';
import { NEAREST_APPROACH_M, Walker } from './Walker';

function walkerAt(spot) {
  let nowMs = 0;
  const walker = new Walker({ now: () => nowMs });
  walker.goTo(spot);
  const after = durationMs => {
    nowMs += durationMs;
    return walker.stance();
  };
  return { walker, after };
}

test('the true distance is to the first thing in the way', () => {
  expect(distanceAheadM(SPOTS.wall.pose)).toBeCloseTo(3, 1);
  expect(distanceAheadM(SPOTS.table.pose)).toBeCloseTo(2.65, 1);
  expect(distanceAheadM(SPOTS.chair.pose)).toBeCloseTo(6.5, 1);
  expect(FURNITURE.chairByPath.xM - SPOTS.chair.pose.xM).toBe(1);
});

test('a move takes its time, and then the walker is still', () => {
  const { walker, after } = walkerAt('wall');
  walker.walk({ move: { forwardM: 2 }, durationMs: 2000 });
  expect(after(500).zM).toBeCloseTo(2.5);
  const arrived = after(5000);
  expect(arrived.zM).toBeCloseTo(1);
  expect(after(1000)).toBe(arrived);
});

test('the round bumps into nothing, so it ends where it began', () => {
  const { walker, after } = walkerAt('door');
  const roundMs = tourLegs().reduce((sum, leg) => sum + leg.durationMs, 0);
  walker.startTour();
  const { xM, zM } = after(10 * roundMs);
  expect(xM).toBeCloseTo(SPOTS[FIRST_SPOT].pose.xM);
  expect(zM).toBeCloseTo(SPOTS[FIRST_SPOT].pose.zM);
  expect(walker.touring.get()).toBe(true);
  walker.keepMoving({ forwardM: 1 });
  expect(walker.touring.get()).toBe(false);
});

test('no moves take the walker into a wall or a thing', () => {
  const move = fc.record({
    forwardM: fc.integer({ min: -9, max: 9 }),
    rightM: fc.integer({ min: -3, max: 3 }),
    turnDeg: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(move), moves => {
      const { walker, after } = walkerAt(FIRST_SPOT);
      for (const each of moves) {
        walker.keepMoving(each);
        expect(clearanceM(after(1500))).toBeGreaterThanOrEqual(
          NEAREST_APPROACH_M,
        );
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
