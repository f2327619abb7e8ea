// The built-in walk as a camera. It draws again only when the walker has moved.
import type { Observable, Picture } from '@forefeel/shared';
import { wrap, type Remote } from 'comlink';

import { FULL_SIZE, HORIZONTAL_FOV_DEG } from '../../walk/lens';
import { distanceAheadM } from '../../walk/obstacles';
import type { RoomCamera } from '../../walk/scene/RoomCamera';
import type { Stance, Walker } from '../../walk/Walker';
import { fitsIn, stretched } from './pixels';
import type { Shot, Source } from './source';

const NO_WEBGL =
  "Can't draw the built-in walk, which needs WebGL. Choose the webcam or a file.";

function startRoom(): Remote<RoomCamera> {
  return wrap<RoomCamera>(
    new Worker(new URL('../../walk/room.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
}

async function shootRoom(
  room: Remote<RoomCamera>,
  stance: Stance,
  hasSensor: boolean,
): Promise<Shot> {
  const { picture, gravity, sensorDepth } = await room.view(stance, hasSensor);
  let full: Promise<Picture> | undefined;
  return {
    ...FULL_SIZE,
    horizontalFovDeg: HORIZONTAL_FOV_DEG,
    gravity,
    sensorDepth,
    trueDistanceM: distanceAheadM(stance),
    preview: picture,
    resized: async size =>
      fitsIn(size, picture)
        ? stretched(picture, size)
        : stretched(await (full ??= room.fullPicture(stance)), size),
  };
}

export function walkSource(
  walker: Walker,
  depthSensor: Observable<boolean>,
): Source {
  let room: Remote<RoomCamera> | undefined;
  let last: { stance: Stance; hasSensor: boolean; shot: Promise<Shot> };
  return {
    kind: 'walk',
    name: 'Built-in walk',
    shoot() {
      room ??= startRoom();
      const [stance, hasSensor] = [walker.stance(), depthSensor.get()];
      if (last?.stance !== stance || last.hasSensor !== hasSensor) {
        last = { stance, hasSensor, shot: shootRoom(room, stance, hasSensor) };
      }
      return last.shot.catch(cause => {
        throw new Error(NO_WEBGL, { cause });
      });
    },
  };
}
