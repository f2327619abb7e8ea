// The watchdog. It runs on its own timers, apart from the camera, and tells the
// user when the radar cannot see and when it can again.
import type { Cues } from '../../feedback/Cues';
import type { Scope } from '../../helpers/Scope';
import { Store, type Cancel } from '../../helpers/Store';
import type { ModeVisit } from '../../modes/ModeRunner';
import type { Speech } from '../../speech/SpeechQueue';

export const CANT_SEE = "Can't see ahead";
export const SEEING_AGAIN = 'Watching again';
export const BLIND_AFTER_MS = 2000;

const REMIND_EVERY_MS = 5000;
const SAMPLE_EVERY_MS = 50;
/** How long a good reading counts as sight, if no other follows. */
const READING_LASTS_MS = 700;
const FLICKER = { samples: 3000 / SAMPLE_EVERY_MS, blindShare: 0.7 };
const RECOVERY = { samples: 1000 / SAMPLE_EVERY_MS, blindShare: 0.2 };

export class SightWatch {
  /** True from the warning until recovery has been announced. */
  readonly warned = new Store(false);
  private reminders: Scope | null = null;
  private notice: Speech | null = null;
  private cancelDeadline: Cancel;
  private sightings = 0;
  private seeingUntilMs = -Infinity;
  /** Whether the radar could see, at each of the latest samples. */
  private history: boolean[] = [];

  constructor(
    private readonly visit: Pick<ModeVisit, 'scope' | 'say'>,
    private readonly cues: Cues,
  ) {
    this.cancelDeadline = this.setDeadline();
    visit.scope.every(SAMPLE_EVERY_MS, () => this.sample());
  }

  note(sighted: boolean): void {
    // Nothing tells the age of a first frame: the camera may be frozen on it.
    if (sighted && this.sightings++ === 0) return;
    const nowMs = this.visit.scope.now();
    this.seeingUntilMs = sighted ? nowMs + READING_LASTS_MS : -Infinity;
    if (!sighted) return;
    this.cancelDeadline();
    this.cancelDeadline = this.setDeadline();
  }

  private setDeadline(): Cancel {
    return this.visit.scope.after(BLIND_AFTER_MS, () => this.warn());
  }

  private sample(): void {
    const seeing = this.visit.scope.now() < this.seeingUntilMs;
    this.history = [...this.history, seeing].slice(-FLICKER.samples);
    if (!this.warned.get()) {
      if (this.blindShare(FLICKER.samples) >= FLICKER.blindShare) this.warn();
      return;
    }
    const sawAtStart = this.history[this.history.length - RECOVERY.samples];
    const sawSince = this.blindShare(RECOVERY.samples) <= RECOVERY.blindShare;
    if (seeing && sawAtStart && sawSince) this.recover();
  }

  private blindShare(samples: number): number {
    return this.history.slice(-samples).filter(saw => !saw).length / samples;
  }

  private warn(): void {
    if (this.warned.get()) return;
    this.warned.set(true);
    this.history = [];
    this.announce(CANT_SEE, 'alert');
    this.cues.play('fault');
    this.reminders = this.visit.scope.child();
    this.reminders.every(REMIND_EVERY_MS, () => this.cues.play('fault'));
  }

  private recover(): void {
    this.warned.set(false);
    this.history = [];
    this.reminders?.close();
    this.announce(SEEING_AGAIN, 'prompt');
    this.cues.play('start');
  }

  private announce(text: string, urgency: 'alert' | 'prompt'): void {
    this.notice?.cancel();
    this.notice = this.visit.say({ text, urgency });
  }
}
