// Turns an alert level into ticks, taps and the alarm, on one clock.
import { attempt } from '../helpers/attempt';
import { clamp } from '../helpers/numbers';
import type { Scope } from '../helpers/Scope';
import { Store, type Cancel, type Observable } from '../helpers/Store';
import { TICK_INTERVALS_MS, type AlertLevel } from '../radar/levels';
import type { Placement, Services } from '../services';
import type { Settings } from '../settings/records';
import type { Vibration } from './Vibration';

// The beam spans about 5 degrees each way, so its edge must already be well to
// one side. A pan of 1 would silence the other ear.
const BEAM_EDGE_DEG = 5;
const MAX_PAN = 0.8;
const SOFT_ALARM_GAIN = 0.35;
const ALARM_REFRESH_MS = 250;

export interface Alert {
  level: AlertLevel;
  azimuthDeg: number;
  /** The distance has not changed for a while, as in a queue or a lift. */
  steady?: boolean;
}

export const NO_ALERT: Alert = { level: 'none', azimuthDeg: 0 };

interface AlertPlayerParts extends Pick<Services, 'tickPlayer' | 'device'> {
  vibration: Vibration;
  settings: Observable<Settings>;
  speaking: Observable<boolean>;
  scope: Scope;
}

export class AlertPlayer {
  /** False while the sound calls are failing. */
  readonly soundWorking = new Store(true);
  private alert = NO_ALERT;
  private lastTickMs = -Infinity;
  private cancelNext: Cancel | null = null;

  constructor(private readonly parts: AlertPlayerParts) {
    parts.scope.watch(parts.speaking, () => {
      if (this.alert.level === 'alarm') this.schedule();
    });
    parts.scope.onClose(() => this.play(NO_ALERT));
  }

  play(alert: Alert): void {
    const before = this.alert.level;
    this.alert = alert;
    if (alert.level === before) return;
    if (before === 'alarm') {
      attempt(() => this.parts.tickPlayer.stopAlarm());
      this.parts.vibration.release();
    }
    this.schedule();
  }

  /** The next tick is one new interval after the last, or now if that is past. */
  private schedule(): void {
    this.cancelNext?.();
    if (this.alert.level === 'alarm') return this.alarm();
    const intervalMs = TICK_INTERVALS_MS[this.alert.level];
    if (intervalMs === null) return;
    const waitMs = this.lastTickMs + intervalMs - this.parts.scope.now();
    if (waitMs <= 0) this.tick(intervalMs);
    else this.next(waitMs, () => this.tick(intervalMs));
  }

  private next(delayMs: number, step: () => void): void {
    this.cancelNext = this.parts.scope.after(delayMs, step);
  }

  private tick(intervalMs: number): void {
    const { tickPlayer, vibration, scope } = this.parts;
    this.lastTickMs = scope.now();
    this.next(intervalMs, () => this.tick(intervalMs));
    vibration.tap();
    this.soundWorking.set(attempt(() => tickPlayer.tick(this.placement(1))));
  }

  private alarm(): void {
    const { tickPlayer, vibration, speaking } = this.parts;
    const gain = this.alert.steady || speaking.get() ? SOFT_ALARM_GAIN : 1;
    this.next(ALARM_REFRESH_MS, () => this.alarm());
    vibration.hold();
    this.soundWorking.set(
      attempt(() => tickPlayer.alarm(this.placement(gain))),
    );
  }

  private placement(gain: number): Placement {
    const { spatialAudio, tickVolume } = this.parts.settings.get();
    const side = clamp(this.alert.azimuthDeg / BEAM_EDGE_DEG, -1, 1);
    const spatial = spatialAudio && this.parts.device.headphones.get();
    return { pan: spatial ? side * MAX_PAN : 0, volume: tickVolume * gain };
  }
}
