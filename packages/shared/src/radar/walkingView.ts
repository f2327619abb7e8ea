// What Walking shows on its button, and says when it is tapped.
import type { AlertLevel } from './levels';
import type { RadarAlert } from './Radar';
import { CAMERA_RANGE_M, type RawReading } from './reading';
import { CANT_SEE } from './warnings/SightWatch';

export interface WalkingView {
  /** `beyond` means that it sees, and that nothing is within range. */
  sight: 'starting' | 'measured' | 'beyond' | 'blind';
  /** To a tenth of a metre; null unless measured. */
  distanceM: number | null;
  level: AlertLevel;
  label: RawReading['label'];
  maxRangeM: number;
  /** Sound and vibration are both off. */
  alertsOff: boolean;
}

const NOTHING = { distanceM: null, level: 'none', label: null } as const;

export const STARTING_VIEW: WalkingView = {
  ...NOTHING,
  sight: 'starting',
  maxRangeM: CAMERA_RANGE_M,
  alertsOff: false,
};

export function viewOf(alert: RadarAlert | null): Partial<WalkingView> {
  if (!alert) return { ...NOTHING, sight: 'blind' };
  const { level, label, maxRangeM } = alert;
  const distanceM = Math.max(1, Math.round(alert.distanceM * 10)) / 10;
  return level === 'none' || distanceM > maxRangeM
    ? { ...NOTHING, sight: 'beyond', level, maxRangeM }
    : { sight: 'measured', distanceM, level, label, maxRangeM };
}

/** Never says that the path is clear: the radar cannot know that. */
export function spokenDistance(view: WalkingView): string {
  if (view.sight === 'beyond') {
    return `Nothing detected within ${view.maxRangeM} metres`;
  }
  if (view.distanceM === null) return CANT_SEE;
  const unit = view.distanceM === 1 ? 'metre' : 'metres';
  const distance = `${view.distanceM} ${unit}`;
  return view.label === 'person' ? `Person, ${distance}` : distance;
}
