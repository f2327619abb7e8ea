// Makes a crash heard and felt, again and again, until the user restarts.
import type { Cues } from '../feedback/Cues';
import type { Scope } from '../helpers/Scope';
import type { Services } from '../services';
import type { SpeechQueue } from '../speech/SpeechQueue';
import { untilBackground } from './foreground';

export const CRASH_WORDS = {
  title: 'Forefeel stopped',
  meaning:
    'It is not watching for obstacles. Tap Restart, at the bottom of the screen.',
};

const REMIND_EVERY_MS = 5000;

interface CrashParts {
  services: Pick<Services, 'device'>;
  cues: Cues;
  speech: SpeechQueue;
}

export function warnOfCrash(
  { services: { device }, cues, speech }: CrashParts,
  scope: Scope,
): void {
  const text = `${CRASH_WORDS.title}. ${CRASH_WORDS.meaning}`;
  // Felt even with vibration turned off, since the phone may be muted too.
  const cue = () => cues.play('fault', 'high');
  const warn = () => {
    const stay = untilBackground(scope, device);
    if (!stay.isOpen) return;
    speech.say({ text, urgency: 'alert' }, stay);
    cue();
    stay.every(REMIND_EVERY_MS, cue);
  };
  scope.watch(device.foreground, warn);
  warn();
}
