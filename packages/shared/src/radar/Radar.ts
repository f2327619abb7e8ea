// From readings to the alert. It keeps its own time, so that it still acts when
// readings stop: confidence often collapses right in front of a blank wall.
import type { Alert } from '../feedback/AlertPlayer';
import type { Scope } from '../helpers/Scope';
import type { Observable } from '../helpers/Store';
import type { Settings } from '../settings/records';
import { isNearer } from './levels';
import { isSighted, type DepthReading, type RawReading } from './reading';
import { LevelKeeper } from './tracking/LevelKeeper';
import { Track, type TrackedDistance } from './tracking/Track';
import { BLIND_AFTER_MS } from './warnings/SightWatch';

const CHECK_EVERY_MS = 50;
/** With no reading at all for this long, sight is lost. */
const OVERDUE_MS = 250;
const HOLD_TICKS_MS = 500;
const KEEP_CLOSING_WITHIN_M = 1.5;

export interface RadarAlert extends Alert {
  distanceM: number;
  maxRangeM: number;
  label: RawReading['label'];
}

interface LastSight extends TrackedDistance {
  reading: RawReading;
  atMs: number;
  lostAtMs: number;
}

export class Radar {
  private track = new Track();
  private keeper = new LevelKeeper();
  private last: LastSight | null = null;

  /** `onAlert` is given null once there is nothing left to go by. */
  constructor(
    private readonly settings: Observable<Settings>,
    private readonly scope: Scope,
    private readonly onAlert: (alert: RadarAlert | null) => void,
  ) {
    scope.every(CHECK_EVERY_MS, () => this.decide());
  }

  receive(reading: RawReading): DepthReading {
    const nowMs = this.scope.now();
    if (!isSighted(reading)) {
      if (this.last) this.last.lostAtMs = Math.min(this.last.lostAtMs, nowMs);
      return { ...reading, rawM: null, smoothedM: null };
    }
    if (!this.track.continuesWith(reading)) this.track = new Track();
    const tracked = this.track.add(reading);
    const lostAtMs = nowMs + OVERDUE_MS;
    this.last = { ...tracked, reading, atMs: nowMs, lostAtMs };
    this.decide();
    return { ...reading, smoothedM: tracked.smoothedM };
  }

  private decide(): void {
    if (!this.last) return;
    const nowMs = this.scope.now();
    const distanceM = this.distanceAt(nowMs, this.last);
    if (distanceM === null) {
      this.last = null;
      this.keeper = new LevelKeeper();
      return this.onAlert(null);
    }
    const { azimuthDeg, label, maxRangeM } = this.last.reading;
    const { alarmDistanceM } = this.settings.get();
    this.keeper.update(distanceM, { alarmDistanceM, maxRangeM }, nowMs);
    const { level, steady } = this.keeper;
    this.onAlert({ level, steady, azimuthDeg, distanceM, maxRangeM, label });
  }

  private distanceAt(nowMs: number, last: LastSight): number | null {
    const { distanceM, closingMPerS, atMs, lostAtMs } = last;
    if (nowMs < lostAtMs) return distanceM;
    if (nowMs - atMs >= BLIND_AFTER_MS - CHECK_EVERY_MS) return null;
    if (closingMPerS > 0 && distanceM <= KEEP_CLOSING_WITHIN_M) {
      return Math.max(0, distanceM - (closingMPerS * (nowMs - atMs)) / 1000);
    }
    const isHeld =
      isNearer(this.keeper.level, 'near') || nowMs - lostAtMs < HOLD_TICKS_MS;
    return isHeld ? distanceM : null;
  }
}
