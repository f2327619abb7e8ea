// What the walker can bump into, and how far ahead it truly is. This goes by the
// room's plan alone, so that it can judge the radar.
import { toRadians } from '@forefeel/shared';

import { FURNITURE, ROOM, type Placing, type Standing } from './layout';

const STEP_M = 0.01;
/** Across the beam, which spans about 5 degrees each way. */
const BEAM_RAYS_DEG = [-5, 0, 5];

/** The placing that lies some way ahead of another, and to its right. */
export function shifted<From extends Placing>(
  from: From,
  forwardM: number,
  rightM = 0,
): From {
  const sin = Math.sin(toRadians(from.headingDeg));
  const cos = Math.cos(toRadians(from.headingDeg));
  return {
    ...from,
    xM: from.xM + forwardM * sin + rightM * cos,
    zM: from.zM - forwardM * cos + rightM * sin,
  };
}

function gapTo(thing: Standing, { xM, zM }: Placing): number {
  const sin = Math.sin(toRadians(thing.headingDeg));
  const cos = Math.cos(toRadians(thing.headingDeg));
  const [eastM, southM] = [xM - thing.xM, zM - thing.zM];
  return Math.max(
    Math.abs(eastM * cos + southM * sin) - thing.widthM / 2,
    Math.abs(eastM * sin - southM * cos) - thing.depthM / 2,
  );
}

const THINGS = Object.values(FURNITURE);

/** The room left around a place; negative inside a wall or a thing. */
export function clearanceM(place: Placing): number {
  const { xM, zM } = place;
  return THINGS.reduce(
    (leastM, thing) => Math.min(leastM, gapTo(thing, place)),
    Math.min(xM, zM, ROOM.widthM - xM, ROOM.lengthM - zM),
  );
}

/** Along the ground to the first thing within the beam's width, at any height. */
export function distanceAheadM(from: Placing): number {
  const distances = BEAM_RAYS_DEG.map(rayDeg => {
    const slope = Math.tan(toRadians(rayDeg));
    let aheadM = 0;
    for (;;) {
      const gapM = clearanceM(shifted(from, aheadM, aheadM * slope));
      aheadM += gapM;
      if (gapM < STEP_M) return Math.max(0, aheadM);
    }
  });
  return Math.min(...distances);
}
