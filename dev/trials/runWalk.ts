// Plays one walk's frames to the real app, and notes the alert after each.
import { join } from 'node:path';

import type { AlertLevel } from '@forefeel/shared';

import { headlessApp } from '../node/headlessApp';
import { openImage } from '../node/openImage';
import { readSensor, type Walk } from './walks';

export const SOURCES = ['camera', 'sensor'] as const;
export type Source = (typeof SOURCES)[number];

export interface Moment {
  level: AlertLevel;
  blind: boolean;
}

export async function runWalk(walk: Walk, source: Source): Promise<Moment[]> {
  const grids = source === 'sensor' ? await readSensor(walk) : [];
  const { clock, core, show } = await headlessApp('walking');
  const moments: Moment[] = [];
  for (const [index, { gravity }] of walk.frames.entries()) {
    await show({
      ...(await openImage(join(walk.folder, `${index}.jpg`))),
      horizontalFovDeg: walk.horizontalFovDeg,
      gravity,
      sensorDepth: grids[index] ?? null,
    });
    const { level, sight } = core.walking.view.get();
    moments.push({ level, blind: sight === 'blind' || sight === 'starting' });
    await clock.advance(walk.frameMs);
  }
  core.close();
  return moments;
}
