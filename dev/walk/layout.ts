// The plan of the built-in walk's room, in metres: x runs east from the west
// wall and z south from the north wall. Headings are clockwise from north.

export const ROOM = { widthM: 7, lengthM: 8, heightM: 2.7 };

export interface Placing {
  xM: number;
  zM: number;
  headingDeg: number;
}

/** A thing that stands on the floor, by its middle and the way it faces. */
export interface Standing extends Placing {
  widthM: number;
  depthM: number;
}

const standing = (
  [xM, zM, headingDeg]: number[],
  [widthM, depthM]: number[],
): Standing => ({ xM, zM, headingDeg, widthM, depthM });

const CHAIR_SIZE_M = [0.44, 0.46];

export const FURNITURE = {
  table: standing([1.4, 2.6, 90], [1.6, 0.9]),
  windowChairLeft: standing([0.8, 2.98, 90], CHAIR_SIZE_M),
  windowChairRight: standing([0.78, 2.22, 90], CHAIR_SIZE_M),
  northChair: standing([1.4, 1.62, 180], CHAIR_SIZE_M),
  southChair: standing([1.42, 3.6, 0], CHAIR_SIZE_M),
  chairByPath: standing([4.5, 3.7, 215], CHAIR_SIZE_M),
  box: standing([1.5, 5.4, 98], [0.55, 0.4]),
  sofa: standing([6.53, 2.6, 270], [2, 0.88]),
  lamp: standing([6.65, 1.25, 270], [0.36, 0.36]),
  plant: standing([1.75, 0.4, 0], [0.45, 0.45]),
  bookcase: standing([1.2, 7.83, 0], [1.2, 0.3]),
};

export const SIGN_TEXT = {
  english: 'Please keep this room tidy',
  french: 'Merci de fermer la porte en sortant',
};

/** Where the walker stands, and how far the phone is tipped down. */
export interface Pose extends Placing {
  tiltDeg: number;
}

const WALKING_TILT_DEG = 10;

const spot = (
  label: string,
  [xM, zM, headingDeg]: number[],
  tiltDeg = WALKING_TILT_DEG,
) => ({ label, pose: { xM, zM, headingDeg, tiltDeg } });

export const SPOTS = {
  chair: spot('Clear path', [3.5, 6.5, 0]),
  wall: spot('Wall', [3.5, 3, 0]),
  bareWall: spot('Bare wall', [4, 7, 90]),
  table: spot('Table', [4.5, 2.6, 270]),
  sofa: spot('Sofa', [3.1, 2.6, 90]),
  box: spot('Low box', [4.9, 5.4, 270]),
  door: spot('Door', [4, 5.4, 90]),
  sign: spot('English sign', [4.2, 7.1, 180], 0),
  frenchSign: spot('French sign', [5.5, 0.9, 0], 0),
};

export type Spot = keyof typeof SPOTS;

export const FIRST_SPOT: Spot = 'chair';
