// What is fixed to the walls and the ceiling, at its true size.
import { ROOM, SIGN_TEXT, SPOTS, type Placing } from '../layout';
import {
  CHINA,
  cloth,
  IRON,
  LAMPLIGHT,
  OAK,
  plain,
  STEEL,
  WHITE_PAINT,
  wood,
} from './finishes';
import {
  box,
  pair,
  placed,
  round,
  sheet,
  type Finish,
  type Part,
} from './parts';
import { garden, hills, notice, shapes } from './prints';

export const WINDOW = { widthM: 1.5, heightM: 1.3, sillM: 0.95 };
export const WINDOWS_Z_M = [2.6, 5.9];
export const CEILING_LAMPS = [
  { xM: 3.9, zM: 2.1, headingDeg: 0 },
  { xM: 3.9, zM: 5.9, headingDeg: 0 },
];

const onNorth = (xM: number): Placing => ({ xM, zM: 0, headingDeg: 180 });
const onWest = (zM: number): Placing => ({ xM: 0, zM, headingDeg: 90 });
const onSouth = (xM: number) => ({ xM, zM: ROOM.lengthM, headingDeg: 0 });
const onEast = (zM: number) => ({ xM: ROOM.widthM, zM, headingDeg: 270 });

/** Each wall, by the middle of its foot. */
export const WALLS = [
  { ...onNorth(ROOM.widthM / 2), lengthM: ROOM.widthM, colour: 0xb9c7bb },
  { ...onSouth(ROOM.widthM / 2), lengthM: ROOM.widthM, colour: 0xe9e1d2 },
  { ...onWest(ROOM.lengthM / 2), lengthM: ROOM.lengthM, colour: 0xe9e1d2 },
  { ...onEast(ROOM.lengthM / 2), lengthM: ROOM.lengthM, colour: 0xe9e1d2 },
];

/** Four bars around an opening whose lower edge is at `y`. */
function frame(
  [widthM, heightM]: number[],
  [x, y]: number[],
  [barM, depthM]: number[],
  finish: Finish,
): Part[] {
  const z = depthM / 2;
  return [
    ...pair((widthM + barM) / 2, side =>
      box([barM, heightM, depthM], [x + side, y, z], finish),
    ),
    ...[y - barM, y + heightM].map(barY =>
      box([widthM + 2 * barM, barM, depthM], [x, barY, z], finish),
    ),
  ];
}

function picture(size: number[], art: Finish, edge: Finish): Part[] {
  const [widthM, heightM] = size;
  const y = 1.5 - heightM / 2;
  return [
    ...frame(size, [0, y], [0.025, 0.03], edge),
    sheet(size, [0, y, 0.012], CHINA),
    sheet([widthM - 0.1, heightM - 0.1], [0, y + 0.05, 0.015], art),
  ];
}

function door(): Part[] {
  const leaf = wood(0xa06c42);
  const moulding = wood(0x7d5030);
  return [
    ...frame([0.85, 2.05], [0, 0], [0.075, 0.045], WHITE_PAINT),
    sheet([0.85, 2.05], [0, 0, 0.02], IRON),
    box([0.83, 2.03, 0.03], [0, 0.01, 0.015], leaf),
    ...pair(0.18, x => [
      ...frame([0.21, 0.56], [x, 0.24], [0.02, 0.038], moulding),
      ...frame([0.21, 0.76], [x, 1.12], [0.02, 0.038], moulding),
    ]),
    box([0.045, 0.17, 0.008], [-0.355, 0.9, 0.034], STEEL),
    box([0.02, 0.02, 0.05], [-0.355, 1.01, 0.06], STEEL),
    box([0.13, 0.02, 0.016], [-0.3, 1.01, 0.085], STEEL),
    ...[0.22, 1.72].map(y => box([0.015, 0.1, 0.04], [0.418, y, 0.02], STEEL)),
  ];
}

function curtain(x: number): Part[] {
  return [-0.105, -0.035, 0.035, 0.105].map(fold =>
    round(
      [0.045, 0, 0.042, 0.8, 0.036, 1.6],
      [x + fold, 0.8, 0.08],
      cloth(0xc9b79c),
    ),
  );
}

function windowWithRadiator(): Part[] {
  const { widthM, heightM, sillM } = WINDOW;
  const fins = Array.from({ length: 14 }, (_, fin) =>
    box([0.05, 0.55, 0.06], [(fin - 6.5) * 0.075, 0.18, 0.07], WHITE_PAINT),
  );
  return [
    sheet([widthM, heightM], [0, sillM, 0.005], garden()),
    ...frame([widthM, heightM], [0, sillM], [0.06, 0.05], WHITE_PAINT),
    box([0.05, heightM, 0.04], [0, sillM, 0.02], WHITE_PAINT),
    box([widthM, 0.035, 0.03], [0, sillM + 0.9, 0.015], WHITE_PAINT),
    box([widthM + 0.2, 0.03, 0.13], [0, sillM - 0.07, 0.065], WHITE_PAINT),
    box([widthM + 0.8, 0.02, 0.02], [0, 2.4, 0.08], IRON),
    ...pair(widthM / 2 + 0.2, curtain),
    box([1, 0.48, 0.02], [0, 0.21, 0.05], plain(0xc9c7c2)),
    ...fins,
  ];
}

function wallPlate(widthM: number, y: number): Part[] {
  return [
    box([widthM, 0.086, 0.01], [0, y, 0.005], CHINA),
    ...pair(widthM / 5, x =>
      box([0.02, 0.03, 0.006], [x, y + 0.028, 0.012], STEEL),
    ),
  ];
}

function sign(text: string, borderColour: string): Part[] {
  return [
    box([0.5, 0.25, 0.008], [0, 1.15, 0.004], STEEL),
    sheet([0.5, 0.25], [0, 1.15, 0.01], notice(text, borderColour)),
  ];
}

function mouldings(lengthM: number): Part[] {
  return [
    box([lengthM, 0.11, 0.018], [0, 0, 0.009], WHITE_PAINT),
    box([lengthM, 0.06, 0.04], [0, ROOM.heightM - 0.06, 0.02], WHITE_PAINT),
  ];
}

function ceilingLamp(): Part[] {
  const dome = [0, 0, 0.16, 0.03, 0.22, 0.1];
  return [round(dome, [0, ROOM.heightM - 0.1, 0], LAMPLIGHT)];
}

/** Each fitting's parts, in their place in the room. */
export function fittings(): Part[][] {
  const socket = () => wallPlate(0.146, 0.4);
  const doorZM = SPOTS.door.pose.zM;
  return [
    ...WALLS.map(wall => placed(wall, mouldings(wall.lengthM))),
    ...WINDOWS_Z_M.map(zM => placed(onWest(zM), windowWithRadiator())),
    ...CEILING_LAMPS.map(lamp => placed(lamp, ceilingLamp())),
    placed(onNorth(3.2), picture([0.9, 0.65], hills(190), IRON)),
    placed(onNorth(4.1), picture([0.45, 0.65], shapes(), IRON)),
    placed(onEast(2.6), picture([1.1, 0.6], hills(60), OAK)),
    placed(onWest(4.25), picture([0.4, 0.5], shapes(), OAK)),
    placed(onSouth(2.6), picture([0.6, 0.8], hills(260), IRON)),
    placed(onNorth(2.7), socket()),
    placed(onNorth(4.7), socket()),
    placed(onSouth(5.2), socket()),
    placed(onEast(doorZM), door()),
    placed(onEast(doorZM - 0.7), wallPlate(0.086, 1.15)),
    placed(onSouth(SPOTS.sign.pose.xM), sign(SIGN_TEXT.english, '#1f6b45')),
    placed(
      onNorth(SPOTS.frenchSign.pose.xM),
      sign(SIGN_TEXT.french, '#24468c'),
    ),
  ];
}
