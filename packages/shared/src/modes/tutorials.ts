// What each mode says the first time it is used, and the advice that Setup
// shares with Walking.
import type { OnboardingState } from '../settings/records';
import type { StoredRecord } from '../settings/StoredRecord';
import type { Mode } from './mode';
import type { ModeVisit } from './ModeRunner';

export const WALKING_ADVICE = {
  hold: 'Hold the phone at your lower chest, tipped slightly down.',
  pace: 'Slow down at Near, and stop at Close.',
  limits:
    'Keep using your cane or dog: steps down, kerbs, glass, thin poles, and things at head height or outside the beam can be missed.',
};

export const TUTORIALS: Record<Mode, readonly string[]> = {
  walking: [
    'Ticks get faster as something ahead gets nearer.',
    ...Object.values(WALKING_ADVICE),
    'Tap Walking to hear the distance.',
  ],
  describe: [
    'Tap Describe to hear what is ahead.',
    'Turn on Auto to hear each new view.',
    'It can miss things, including stairs going down.',
  ],
  readText: [
    'Point at text and move slowly, and each part is read once.',
    'Tap Read Text to pause or resume.',
  ],
};

/**
 * Queues the mode's tutorial unless it has been heard. The result skips it,
 * and says whether there was anything to skip.
 */
export function playTutorial(
  mode: Mode,
  visit: ModeVisit,
  onboarding: StoredRecord<OnboardingState>,
): () => boolean {
  if (onboarding.get().tutorialSeen[mode]) return () => false;
  let playing = true;
  const markSeen = () =>
    onboarding.update({
      tutorialSeen: { ...onboarding.get().tutorialSeen, [mode]: true },
    });
  const lines = TUTORIALS[mode].map(text => visit.say({ text }));
  void Promise.all(lines.map(line => line.outcome)).then(outcomes => {
    playing = false;
    if (outcomes.every(outcome => outcome === 'spoken')) markSeen();
  });
  return () => {
    if (!playing) return false;
    playing = false;
    lines.forEach(line => line.cancel());
    markSeen();
    return true;
  };
}
