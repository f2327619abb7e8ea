// The round that the walker makes by itself: up to each thing in the room, and
// back to where it began.
import { toDegrees } from '@forefeel/shared';

import { FIRST_SPOT, SPOTS, type Pose, type Spot } from './layout';
import { distanceAheadM, shifted } from './obstacles';
import { atUsualPace, type Leg } from './pace';

const STOP_SHORT_M = 0.5;
const LOOK_MS = 1000;
const WAIT_MS = 1500;
const READ_MS = 4000;

const ROUTE: [Spot, 'approach' | 'read' | 'end'][] = [
  [FIRST_SPOT, 'approach'],
  ['frenchSign', 'read'],
  ['table', 'approach'],
  ['box', 'approach'],
  ['sign', 'read'],
  ['door', 'approach'],
  [FIRST_SPOT, 'end'],
];

function turn(fromDeg: number, toDeg: number, tiltDeg = 0): Leg {
  const turnDeg = ((toDeg - fromDeg + 900) % 360) - 180;
  return atUsualPace({ turnDeg, tiltDeg });
}

function legsBetween(from: Pose, to: Pose): Leg[] {
  const [eastM, northM] = [to.xM - from.xM, from.zM - to.zM];
  const bearingDeg = toDegrees(Math.atan2(eastM, northM));
  return [
    turn(from.headingDeg, bearingDeg),
    atUsualPace({ forwardM: Math.hypot(eastM, northM) }),
    turn(bearingDeg, to.headingDeg, to.tiltDeg - from.tiltDeg),
  ];
}

export function tourLegs(): Leg[] {
  const wait = (durationMs: number): Leg => ({ move: {}, durationMs });
  let here = SPOTS[FIRST_SPOT].pose;
  return ROUTE.flatMap(([spot, action]) => {
    const legs = legsBetween(here, SPOTS[spot].pose);
    here = SPOTS[spot].pose;
    if (action === 'end') return legs;
    if (action === 'read') return [...legs, wait(READ_MS)];
    const forwardM = distanceAheadM(here) - STOP_SHORT_M;
    here = shifted(here, forwardM);
    return [...legs, wait(LOOK_MS), atUsualPace({ forwardM }), wait(WAIT_MS)];
  });
}
