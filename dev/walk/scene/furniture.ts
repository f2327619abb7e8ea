// What stands on the floor, at its true size.
import { toRadians } from '@forefeel/shared';

import { FURNITURE, type Standing } from '../layout';
import {
  CHINA,
  cloth,
  IRON,
  LAMPLIGHT,
  matt,
  OAK,
  plain,
  STEEL,
  WALNUT,
} from './finishes';
import { between } from './painting';
import {
  ball,
  box,
  cushion,
  leaning,
  pair,
  placed,
  round,
  sheet,
  type Part,
} from './parts';
import { parcelLabel } from './prints';

const TABLE_TOP_M = 0.75;
const PLATE = [0.07, 0, 0.125, 0.02, 0.08, 0.008, 0, 0.008];
const CUP = [0.03, 0, 0.04, 0.09, 0.035, 0.09, 0, 0.02];
const BOWL = [0.06, 0, 0.13, 0.05, 0.15, 0.09, 0.14, 0.09, 0, 0.03];
const BOTTLE = [0.038, 0, 0.038, 0.18, 0.014, 0.24, 0.014, 0.31, 0, 0.31];
const POT = [0.12, 0, 0.17, 0.32, 0.15, 0.32, 0, 0.28];
const BOOK_COLOURS = [0x8c2f2a, 0x27455e, 0xd9cfb8, 0x3d5c46, 0xc48a35];

function placeSetting(x: number, z: number): Part[] {
  return [
    round(PLATE, [x, TABLE_TOP_M, z], CHINA),
    round(CUP, [x * 1.55, TABLE_TOP_M, z * 0.55], CHINA),
    ...pair(0.16, side =>
      box([0.018, 0.004, 0.19], [x + side, TABLE_TOP_M, z], STEEL),
    ),
  ];
}

function table({ widthM, depthM }: Standing): Part[] {
  return [
    box([widthM, 0.04, depthM], [0, TABLE_TOP_M - 0.04, 0], WALNUT),
    box([widthM - 0.14, 0.08, depthM - 0.14], [0, 0.63, 0], WALNUT),
    ...pair(widthM / 2 - 0.09, x =>
      pair(depthM / 2 - 0.09, z => box([0.07, 0.71, 0.07], [x, 0, z], WALNUT)),
    ),
    ...pair(0.4, x => pair(0.27, z => placeSetting(x, z))),
    round(BOWL, [0, TABLE_TOP_M, 0.03], plain(0x41698c)),
    ...pair(0.045, x => ball(0.08, [x, 0.8, 0.03 + x / 2], plain(0xe8891d))),
    round(BOTTLE, [0.24, TABLE_TOP_M, -0.06], plain(0x23442c)),
  ];
}

function chair({ widthM, depthM }: Standing): Part[] {
  const [sideM, endM] = [widthM / 2 - 0.025, depthM / 2 - 0.04];
  const back = [
    ...pair(sideM, x => box([0.036, 0.49, 0.036], [x, 0, 0], OAK)),
    box([widthM - 0.08, 0.08, 0.02], [0, 0.4, 0], OAK),
    box([widthM - 0.08, 0.035, 0.02], [0, 0.1, 0], OAK),
    ...[-0.1, 0, 0.1].map(x => box([0.045, 0.28, 0.014], [x, 0.13, 0], OAK)),
  ];
  return [
    box([widthM, 0.05, depthM - 0.03], [0, 0.39, 0], OAK),
    box([widthM - 0.03, 0.03, depthM - 0.08], [0, 0.44, 0.02], cloth(0x5d6b78)),
    ...pair(sideM, x => [
      ...pair(endM, z => box([0.036, 0.4, 0.036], [x, 0, z], OAK)),
      box([0.02, 0.025, 2 * endM], [x, 0.16, 0], OAK),
    ]),
    ...leaning(6, [0, 0.43, -endM], back),
  ];
}

function parcel({ widthM, depthM }: Standing): Part[] {
  return [
    box([widthM, 0.4, depthM], [0, 0, 0], matt(0xc39a68)),
    box([0.06, 0.1, depthM + 0.004], [0, 0.302, 0], plain(0x9a6f3c)),
    sheet([0.13, 0.09], [0.15, 0.1, depthM / 2 + 0.002], parcelLabel()),
  ];
}

function sofa({ widthM, depthM }: Standing): Part[] {
  const cover = cloth(0x64809a);
  const seatM = widthM / 2 - 0.2;
  return [
    cushion([widthM - 0.1, 0.2, depthM - 0.06], [0, 0.1, 0], cover),
    cushion([widthM - 0.1, 0.62, 0.16], [0, 0.15, 0.08 - depthM / 2], cover),
    ...pair(widthM / 2 - 0.1, x => [
      cushion([0.2, 0.52, depthM], [x, 0.1, 0], cover),
      ...pair(0.35, z => box([0.05, 0.1, 0.05], [x, 0, z], WALNUT)),
    ]),
    ...pair(seatM / 2, x => [
      cushion([seatM, 0.16, 0.66], [x, 0.29, 0.11], cover),
      ...leaning(
        12,
        [x, 0.43, -0.18],
        [
          cushion([seatM, 0.46, 0.17], [0, 0, 0], cover),
          cushion([0.36, 0.34, 0.11], [x / 2, -0.02, 0.14], cloth(0xe6b450)),
        ],
      ),
    ]),
  ];
}

function lamp({ widthM }: Standing): Part[] {
  return [
    round([0.14, 0, 0.14, 0.02, 0.012, 0.035, 0.012, 1.35], [0, 0, 0], IRON),
    round([0, 0, widthM / 2, 0, 0.12, 0.27, 0, 0.27], [0, 1.32, 0], LAMPLIGHT),
  ];
}

function plant(): Part[] {
  const leaves = Array.from({ length: 14 }, (_, index) => {
    const leaf = ball(1, [0, 0, 0], plain(index % 2 ? 0x4c8248 : 0x6b9c52));
    leaf.geometry
      .scale(0.085, between(0.5, 0.95), 0.012)
      .rotateX(toRadians(between(2, 16)))
      .translate(0, 0.26, 0.05)
      .rotateY(index * 2.4);
    return leaf;
  });
  return [round(POT, [0, 0, 0], plain(0xb9694a)), ...leaves];
}

function books(widthM: number, shelfM: number): Part[] {
  const row: Part[] = [];
  const endM = between(0.1, 0.45) * widthM;
  for (let x = -widthM / 2; x < endM;) {
    const size = [between(0.03, 0.06), between(0.19, 0.28), 0.18] as const;
    const colour = BOOK_COLOURS[Math.floor(between(0, BOOK_COLOURS.length))];
    row.push(box(size, [x + size[0] / 2, shelfM, 0.04], plain(colour)));
    x += size[0] + 0.003;
  }
  return row;
}

function bookcase({ widthM, depthM }: Standing): Part[] {
  return [
    box([widthM, 1.8, 0.01], [0, 0, 0.005 - depthM / 2], OAK),
    box([widthM, 0.03, depthM], [0, 1.8, 0], OAK),
    ...pair(widthM / 2 - 0.015, x => box([0.03, 1.8, depthM], [x, 0, 0], OAK)),
    ...[0.05, 0.4, 0.75, 1.1, 1.45].flatMap(y => [
      box([widthM - 0.06, 0.025, depthM], [0, y, 0], OAK),
      ...books(widthM - 0.08, y + 0.025),
    ]),
  ];
}

const MAKERS: Record<keyof typeof FURNITURE, (size: Standing) => Part[]> = {
  table,
  windowChairLeft: chair,
  windowChairRight: chair,
  northChair: chair,
  southChair: chair,
  chairByPath: chair,
  box: parcel,
  sofa,
  lamp,
  plant,
  bookcase,
};

/** Each piece's parts, in their place in the room. */
export function furniture(): Part[][] {
  return Object.entries(FURNITURE).map(([name, thing]) =>
    placed(thing, MAKERS[name as keyof typeof FURNITURE](thing)),
  );
}
