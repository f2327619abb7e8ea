// Keeps the alert level from flickering: nearer at once, farther after a wait.
import { isNearer, levelAt, type AlertLevel } from '../levels';

const EASE_OFF_MS = 500;
const STEADY_WITHIN_M = 0.1;
const STEADY_AFTER_MS = 3000;

export class LevelKeeper {
  level: AlertLevel = 'none';
  /** Whether the distance has stayed the same for a while. */
  steady = false;
  private fartherSinceMs: number | null = null;
  private anchor = { distanceM: Infinity, sinceMs: 0 };

  update(
    distanceM: number,
    limits: { alarmDistanceM: number; maxRangeM: number },
    nowMs: number,
  ): void {
    const alarming = this.level === 'alarm';
    const wanted = levelAt(distanceM, { ...limits, alarming });
    // The alarm has its own margin, in distance rather than time.
    const easing = !alarming && isNearer(this.level, wanted);
    this.fartherSinceMs ??= nowMs;
    if (!easing || nowMs - this.fartherSinceMs >= EASE_OFF_MS) {
      this.level = wanted;
      this.fartherSinceMs = null;
    }

    if (Math.abs(distanceM - this.anchor.distanceM) > STEADY_WITHIN_M) {
      this.anchor = { distanceM, sinceMs: nowMs };
    }
    // An alarm always starts at full volume.
    if (!alarming) this.anchor.sinceMs = nowMs;
    this.steady = nowMs - this.anchor.sinceMs >= STEADY_AFTER_MS;
  }
}
