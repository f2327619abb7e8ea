// Lights the torch when it is too dark to see. It goes out with the mode.
import { brightness } from '../helpers/brightness';
import type { Frame } from '../services';
import type { ModeVisit } from './ModeRunner';

const CHECK_EVERY_MS = 400;
const CALL_LIMIT_MS = 2000;
// A camera's first frames are dark while its exposure settles.
const DARK_CHECKS = 3;
const DARK_BELOW = 25;
const SAMPLE_SIZE = { width: 16, height: 16 };

async function isDark(frame: Frame): Promise<boolean> {
  return brightness(await frame.resized(SAMPLE_SIZE)) < DARK_BELOW;
}

export async function watchLight(visit: ModeVisit): Promise<void> {
  const { scope, viewfinder } = visit;
  let darkChecks = 0;
  while (scope.isOpen) {
    try {
      const dark = await viewfinder.look(CALL_LIMIT_MS, isDark);
      darkChecks = dark ? darkChecks + 1 : 0;
      if (darkChecks >= DARK_CHECKS) {
        await scope.within(CALL_LIMIT_MS, viewfinder.lightTorch());
        visit.say({ text: 'Too dark. Torch on.' });
        return;
      }
    } catch {
      // Each mode tells of a camera that fails, or a view that stays dark.
      darkChecks = 0;
    }
    await scope.sleep(CHECK_EVERY_MS);
  }
}
