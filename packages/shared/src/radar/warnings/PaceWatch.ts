// Asks the user, once, to walk slowly when readings come too seldom.
import type { ModeVisit } from '../../modes/ModeRunner';
import { BLIND_AFTER_MS } from './SightWatch';

const WINDOW_MS = 3000;
const MIN_READINGS = (5 * WINDOW_MS) / 1000;

export class PaceWatch {
  private arrivalsMs: number[] = [];
  private sinceMs = 0;
  private told = false;

  constructor(private readonly visit: Pick<ModeVisit, 'scope' | 'say'>) {}

  noteReading(): void {
    const nowMs = this.visit.scope.now();
    // A camera that stopped is blind, not slow.
    const isRunning = this.arrivalsMs.some(ms => nowMs - ms < BLIND_AFTER_MS);
    if (!isRunning) this.sinceMs = nowMs;
    this.arrivalsMs = [...this.arrivalsMs, nowMs].filter(
      ms => nowMs - ms <= WINDOW_MS,
    );
    if (this.told || nowMs - this.sinceMs < WINDOW_MS) return;
    if (this.arrivalsMs.length >= MIN_READINGS) return;
    this.told = true;
    this.visit.say({
      text: 'Alerts are delayed. Walk slowly.',
      urgency: 'prompt',
    });
  }
}
