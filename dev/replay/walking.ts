// `replay walking`: each frame's reading, and the alert level after it.
import { headlessApp, type HeadlessApp } from '../node/headlessApp';
import type { ReplayInput } from './inputs';
import type { Replayer } from './Replayer';

const USUAL_FRAME_MS = 1000 / 15;
/** The radar has long forgotten the last frame by then. */
const LONGEST_GAP_MS = 10_000;
const RESTART_STEP_MS = 50;

interface Walk {
  app: HeadlessApp;
  sequence: ReplayInput['sequence'];
  timeMs: number;
}

export function createReplayer(): Replayer {
  let walk: Walk | null = null;

  async function walkTo({ sequence, timeMs }: ReplayInput) {
    if (sequence === null || sequence !== walk?.sequence) {
      walk?.app.core.close();
      walk = {
        app: await headlessApp('walking'),
        sequence,
        timeMs: timeMs ?? 0,
      };
      return walk.app;
    }
    const gapMs = timeMs === null ? USUAL_FRAME_MS : timeMs - walk.timeMs;
    if (gapMs <= 0) throw new Error('timeMs must rise within a sequence');
    walk.timeMs += gapMs;
    const { camera, clock } = walk.app;
    await clock.advance(Math.min(gapMs, LONGEST_GAP_MS));
    // After a long gap the radar may be in the middle of restarting its camera.
    while (!camera.run) await clock.advance(RESTART_STEP_MS);
    return walk.app;
  }

  return {
    async run(input, openView) {
      const view = await openView();
      const { core, show } = await walkTo(input);
      const before = core.walking.latest.get();
      await show(view);
      const latest = core.walking.latest.get();
      if (!latest || latest === before) {
        throw new Error('The depth model gave no answer');
      }
      const { rawM, confidence, label } = latest.reading;
      return { rawM, level: core.walking.view.get().level, confidence, label };
    },
  };
}
