// `replay describe`: what one tap says of each picture.
import { COULD_NOT_DESCRIBE } from '@forefeel/shared';

import { headlessApp, type HeadlessApp } from '../node/headlessApp';
import type { Still } from '../node/openImage';
import type { Replayer } from './Replayer';

const FRAME_MS = 1000 / 15;

/** Taps, and holds the picture before the camera until the answer comes. */
export async function tapOn(app: HeadlessApp, still: Still) {
  const { clock, core, show } = app;
  core.modes.press('describe');
  while (core.describe.view.get().status === 'working') {
    await clock.advance(FRAME_MS);
    await show(still);
  }
  const { description, status } = core.describe.view.get();
  if (status === 'failed' || !description) throw new Error(COULD_NOT_DESCRIBE);
  return { text: description.text, things: description.things };
}

export function createReplayer(): Replayer {
  return {
    async run(_input, openView) {
      const view = await openView();
      const app = await headlessApp('describe');
      return tapOn(app, view).finally(app.core.close);
    },
  };
}
