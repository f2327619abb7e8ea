// The alert levels: their distances, tick rates and names.

/** From farthest to nearest. */
export const ALERT_LEVELS = [
  'none',
  'far',
  'medium',
  'near',
  'close',
  'alarm',
] as const;

export type AlertLevel = (typeof ALERT_LEVELS)[number];
export type SoundingLevel = Exclude<AlertLevel, 'none'>;

export const SOUNDING_LEVELS = ALERT_LEVELS.filter(level => level !== 'none');

export const LEVEL_NAMES: Record<SoundingLevel, string> = {
  far: 'Far',
  medium: 'Medium',
  near: 'Near',
  close: 'Close',
  alarm: 'Alarm',
};

export const TICK_INTERVALS_MS: Record<AlertLevel, number | null> = {
  none: null,
  far: 900,
  medium: 500,
  near: 250,
  close: 120,
  alarm: null,
};

const ALARM_HYSTERESIS_MM = 100;

const millimetres = (metres: number) => Math.round(metres * 1000);

interface LevelLimits {
  alarmDistanceM: number;
  maxRangeM: number;
  /** Whether the alarm is already sounding. */
  alarming: boolean;
}

/** A boundary belongs to the nearer level. */
export function levelAt(
  distanceM: number | null,
  { alarmDistanceM, maxRangeM, alarming }: LevelLimits,
): AlertLevel {
  if (distanceM === null) return 'none';
  const mm = millimetres(distanceM);
  const alarmMm = millimetres(alarmDistanceM);
  if (mm <= alarmMm) return 'alarm';
  if (alarming && mm < alarmMm + ALARM_HYSTERESIS_MM) return 'alarm';
  if (mm <= 1000) return 'close';
  if (mm <= 1500) return 'near';
  if (mm <= 2500) return 'medium';
  return mm <= millimetres(maxRangeM) ? 'far' : 'none';
}

export function isNearer(level: AlertLevel, than: AlertLevel): boolean {
  return ALERT_LEVELS.indexOf(level) > ALERT_LEVELS.indexOf(than);
}
