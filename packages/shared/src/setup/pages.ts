// The words of Setup, which are both shown and spoken.
import { CAMERA_ACCESS_NEEDED } from '../modes/CameraAccess';
import { MODE_NAMES, MODES, type Mode } from '../modes/mode';
import { WALKING_ADVICE } from '../modes/tutorials';

export const SETUP_PAGES = ['welcome', 'modes', 'levels', 'safety'] as const;

export type SetupPage = (typeof SETUP_PAGES)[number];

export const SETUP_TITLES: Record<SetupPage, string> = {
  welcome: 'Welcome',
  modes: 'Three modes',
  levels: 'Alert levels',
  safety: 'Walking safely',
};

export const MODE_SUMMARIES: Record<Mode, string> = {
  walking: 'Warns of obstacles',
  describe: 'Says what is ahead',
  readText: 'Reads print aloud',
};

export const SETUP_WORDS = {
  cameraReason: 'Forefeel uses the camera to see ahead.',
  privacy: 'Nothing is recorded or sent.',
  cameraAllowed: 'Camera allowed',
  next: 'Next is at the bottom of the screen.',
  swipe: 'Tap a mode, or swipe in any direction to change it.',
  swipeWithScreenReader:
    'Double-tap a mode, or use the Next mode action to change it.',
  levels:
    'Ticks get faster as you get nearer. Choose Play all to try each level.',
  finish: 'Finish is at the bottom of the screen.',
};

/** Android asks a second time before it leaves the choice to its settings. */
export const CAMERA_BUTTON_LABELS = {
  unasked: 'Allow camera',
  denied: 'System settings',
};

export function cameraRefused(
  permission: keyof typeof CAMERA_BUTTON_LABELS,
): string {
  const button = CAMERA_BUTTON_LABELS[permission];
  return `${CAMERA_ACCESS_NEEDED}. No mode works without it. Choose ${button} to turn it on, now or after Setup.`;
}

/** A screen reader keeps swipes for itself. */
export function howToChangeMode(screenReaderOn: boolean): string {
  return screenReaderOn ? SETUP_WORDS.swipeWithScreenReader : SETUP_WORDS.swipe;
}

/** What a page says after its title. */
export function spokenLines(
  page: SetupPage,
  screenReaderOn: boolean,
): string[] {
  switch (page) {
    case 'welcome':
      return [SETUP_WORDS.cameraReason];
    case 'modes':
      return [
        ...MODES.map(mode => `${MODE_NAMES[mode]}: ${MODE_SUMMARIES[mode]}.`),
        howToChangeMode(screenReaderOn),
      ];
    case 'levels':
      return [SETUP_WORDS.levels];
    case 'safety':
      return [...Object.values(WALKING_ADVICE), SETUP_WORDS.finish];
  }
}
