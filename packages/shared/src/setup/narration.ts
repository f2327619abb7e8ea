// Reads Setup's pages and Sound Test's notices aloud, and asks for the camera.
import type { Scope } from '../helpers/Scope';
import type { Observable } from '../helpers/Store';
import type { CameraAccess } from '../modes/CameraAccess';
import type { Services } from '../services';
import type { Settings } from '../settings/records';
import type { SpeechQueue } from '../speech/SpeechQueue';
import { nextForeground, untilBackground } from './foreground';
import { outputNotices } from './outputNotices';
import {
  cameraRefused,
  SETUP_TITLES,
  SETUP_WORDS,
  spokenLines,
  type SetupPage,
} from './pages';

/** A screen has slid in by now, and can take a screen reader's focus. */
export const SCREEN_SETTLED_MS = 400;
/** Moving the focus would cut off an announcement made before it. */
const AFTER_FOCUS_MS = SCREEN_SETTLED_MS + 200;
const ASK_FOR_CAMERA_WITHIN_MS = 3800;

interface NarrationParts {
  services: Pick<Services, 'device' | 'haptics' | 'screenReader'>;
  settings: Observable<Settings>;
  speech: SpeechQueue;
  access: CameraAccess;
}

/** Says the lines in turn. One that is cut off by leaving the app is said again. */
async function narrate(
  lines: readonly string[],
  { services: { device }, speech }: NarrationParts,
  scope: Scope,
): Promise<void> {
  const unsaid = [...lines];
  while (unsaid.length > 0 && scope.isOpen) {
    await nextForeground(scope, device);
    const turn = untilBackground(scope, device);
    const outcome = await speech.say({ text: unsaid[0] }, turn).outcome;
    turn.close();
    if (outcome !== 'cancelled') unsaid.shift();
  }
}

/** On the first page, resolves once the camera has been asked for. */
export async function narrateSetupPage(
  page: SetupPage,
  parts: NarrationParts,
  scope: Scope,
): Promise<void> {
  const reading = readPage(page, parts, scope);
  if (page !== 'welcome') return reading;
  await Promise.race([reading, scope.sleep(ASK_FOR_CAMERA_WITHIN_MS)]);
  await nextForeground(scope, parts.services.device);
  // A user who hurries on to the next page is asked at once.
  if (parts.access.permission.get() === 'unasked') await parts.access.request();
  tellOfPermission(parts, scope);
}

export async function narrateSoundTest(
  parts: NarrationParts,
  scope: Scope,
): Promise<void> {
  await scope.sleep(AFTER_FOCUS_MS);
  await narrate(outputNotices(parts), parts, scope);
}

async function readPage(
  page: SetupPage,
  parts: NarrationParts,
  scope: Scope,
): Promise<void> {
  const screenReaderOn = parts.services.screenReader.enabled.get();
  const lines = spokenLines(page, screenReaderOn);
  if (page === 'levels') lines.push(...outputNotices(parts));
  // A screen reader says the title itself, when its focus lands there.
  if (screenReaderOn) await scope.sleep(AFTER_FOCUS_MS);
  else lines.unshift(SETUP_TITLES[page]);
  await narrate(lines, parts, scope);
}

function tellOfPermission(parts: NarrationParts, scope: Scope): void {
  const { permission } = parts.access;
  const { cameraAllowed, privacy, next } = SETUP_WORDS;
  let telling: Scope | null = null;
  const tell = () => {
    telling?.close();
    telling = scope.child();
    const given = permission.get();
    const answer = given === 'granted' ? cameraAllowed : cameraRefused(given);
    void narrate([answer, privacy, next], parts, telling);
  };
  scope.watch(permission, tell);
  tell();
}
