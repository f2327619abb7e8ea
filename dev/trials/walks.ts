// Trial walks as `python -m render.walks` writes them, one to a folder.
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DepthGrid } from '@forefeel/shared';
import * as v from 'valibot';

export const LARGE_KINDS = [
  'plain wall',
  'textured wall',
  'door',
  'person standing',
  'person stepping in',
  'table',
  'chair',
] as const;
export const SMALL_KINDS = ['pole', 'low box', 'sign'] as const;
export const CLEAR_KINDS = [
  'clear corridor',
  'clear doorway',
  'clear pavement',
] as const;

const walkSchema = v.object({
  kind: v.picklist([...LARGE_KINDS, ...SMALL_KINDS, ...CLEAR_KINDS]),
  place: v.string(),
  heightM: v.number(),
  tiltDeg: v.number(),
  dim: v.boolean(),
  horizontalFovDeg: v.number(),
  sensor: v.object({ width: v.number(), height: v.number() }),
  frameMs: v.number(),
  speedMPerS: v.number(),
  /** Along the ground to the obstacle; null on a clear walk. */
  startGapM: v.nullable(v.number()),
  frames: v.array(
    v.object({
      gravity: v.object({ x: v.number(), y: v.number(), z: v.number() }),
      /** Null unless the obstacle fills a tenth of the beam. */
      obstacleInBeamM: v.nullable(v.number()),
    }),
  ),
});

export type Walk = v.InferOutput<typeof walkSchema> & { folder: string };

async function readWalk(folder: string): Promise<Walk> {
  const path = join(folder, 'walk.json');
  try {
    const json: unknown = JSON.parse(await readFile(path, 'utf8'));
    return { ...v.parse(walkSchema, json), folder };
  } catch (error) {
    throw new Error(`Can't read ${path}: ${(error as Error).message}`);
  }
}

export async function readWalks(root: string): Promise<Walk[]> {
  const names = existsSync(root) ? await readdir(root) : [];
  const folders = names
    .sort()
    .map(name => join(root, name))
    .filter(folder => existsSync(join(folder, 'walk.json')));
  if (folders.length === 0) {
    throw new Error(
      `There are no walks in ${root}. Make them with python -m render.walks.`,
    );
  }
  return Promise.all(folders.map(readWalk));
}

/** One grid for each frame. */
export async function readSensor(walk: Walk): Promise<DepthGrid[]> {
  const path = join(walk.folder, 'sensor.bin');
  const bytes = await readFile(path);
  const cells = walk.sensor.width * walk.sensor.height;
  if (bytes.length !== 2 * cells * walk.frames.length) {
    throw new Error(`Can't read ${path}: it is cut off or damaged`);
  }
  return walk.frames.map((_, frame) => ({
    ...walk.sensor,
    metres: new Float32Array(cells).map(
      (_zero, cell) => bytes.readUInt16LE(2 * (frame * cells + cell)) / 1000,
    ),
  }));
}
