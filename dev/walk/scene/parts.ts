// The shapes that everything in the room is made of. A piece is modelled at the
// origin, standing on y = 0 and facing +z, and then placed.
import { toRadians } from '@forefeel/shared';
import {
  BoxGeometry,
  LatheGeometry,
  PlaneGeometry,
  SphereGeometry,
  Vector2,
  type BufferGeometry,
  type Texture,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import type { Placing } from '../layout';

/** Light is baked at the corners of facets, so long faces are cut up. */
const FACET_M = 0.4;

export interface Finish {
  /** 0xRRGGBB, which tints the texture. */
  colour: number;
  texture?: Texture;
  /** The size of one repeat; without it the texture covers the face once. */
  tileM?: number;
  /** Gives light, so it neither takes nor casts a shadow. */
  glows?: boolean;
}

export interface Part {
  geometry: BufferGeometry;
  finish: Finish;
}

/** Across, up and forward. As a position, the middle of the underside. */
export type Triple = readonly [number, number, number];

/** Lays the texture on each face with its grain along the longer side. */
function tile(geometry: BufferGeometry, size: Triple, tileM: number): void {
  const { position, normal, uv } = geometry.attributes;
  const longestFirst = [0, 1, 2].sort((a, b) => size[b] - size[a]);
  for (let index = 0; index < position.count; index++) {
    const facing = [0, 1, 2].map(axis =>
      Math.abs(normal.getComponent(index, axis)),
    );
    const [u, v] = longestFirst
      .filter(axis => axis !== facing.indexOf(Math.max(...facing)))
      .map(axis => position.getComponent(index, axis) / tileM);
    uv.setXY(index, u, v);
  }
}

function part(
  geometry: BufferGeometry,
  size: Triple,
  [x, y, z]: Triple,
  finish: Finish,
): Part {
  geometry.translate(x, y + size[1] / 2, z);
  if (finish.tileM) tile(geometry, size, finish.tileM);
  return { geometry, finish };
}

export function box(size: Triple, at: Triple, finish: Finish): Part {
  const facets = size.map(sideM => Math.ceil(sideM / FACET_M));
  return part(new BoxGeometry(...size, ...facets), size, at, finish);
}

export function cushion(size: Triple, at: Triple, finish: Finish): Part {
  return part(new RoundedBoxGeometry(...size, 1, 0.05), size, at, finish);
}

/** A flat face toward the front, such as a print. */
export function sheet(
  [widthM, heightM]: number[],
  at: Triple,
  finish: Finish,
): Part {
  const plane = new PlaneGeometry(widthM, heightM, 2, 2);
  return part(plane, [widthM, heightM, 0], at, finish);
}

export function ball(acrossM: number, at: Triple, finish: Finish): Part {
  const sphere = new SphereGeometry(acrossM / 2, 8, 5);
  return part(sphere, [acrossM, acrossM, acrossM], at, finish);
}

/** Something round, from its outline: radius, height, radius, height... */
export function round(outline: number[], at: Triple, finish: Finish): Part {
  const points = Array.from({ length: outline.length / 2 }, (_, index) =>
    new Vector2().fromArray(outline, index * 2),
  );
  return part(new LatheGeometry(points, 12), [0, 0, 0], at, finish);
}

/** Leans parts backward about the origin, and moves that to `at`. */
export function leaning(degrees: number, at: Triple, parts: Part[]): Part[] {
  for (const { geometry } of parts) {
    geometry.rotateX(toRadians(-degrees)).translate(...at);
  }
  return parts;
}

export function placed({ xM, zM, headingDeg }: Placing, parts: Part[]): Part[] {
  for (const { geometry } of parts) {
    geometry.rotateY(toRadians(180 - headingDeg)).translate(xM, 0, zM);
  }
  return parts;
}

/** Makes something on the left and again on the right. */
export function pair(
  offsetM: number,
  make: (offsetM: number) => Part | Part[],
): Part[] {
  return [-offsetM, offsetM].flatMap(make);
}
