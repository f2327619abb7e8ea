// What Home shows in each state of each mode. Every state says what to do next.
import {
  ALERTS_OFF,
  CAMERA_ACCESS_NEEDED,
  CANT_SEE,
  howToChangeMode,
  LEVEL_NAMES,
  type AlertLevel,
  type DescribeView,
  type ReadTextView,
  type WalkingView,
} from '@forefeel/shared';

import type { IconName } from '../../components/Icon';

/** The active button's face. */
export interface Readout {
  tone: 'primary' | 'warning' | 'danger';
  headline: string;
  caption: string;
  meter?: AlertLevel;
  icon?: IconName;
}

const fault = (headline: string, caption: string): Readout => ({
  tone: 'warning',
  icon: 'warning',
  headline,
  caption,
});

export const NO_CAMERA = fault('No camera', CAMERA_ACCESS_NEEDED);

export function walkingReadout(view: WalkingView): Readout {
  const { sight, distanceM, level, label, maxRangeM, alertsOff } = view;
  if (sight === 'blind') return fault(CANT_SEE, 'Not watching');
  const calm = alertsOff ? 'warning' : 'primary';
  const tone = level === 'alarm' ? 'danger' : calm;
  if (sight === 'starting') {
    return { tone, meter: level, headline: '– –', caption: 'Starting' };
  }
  if (distanceM === null || level === 'none') {
    const headline = `${maxRangeM}+ m`;
    return { tone, meter: 'none', headline, caption: 'Nothing detected' };
  }
  return {
    tone,
    meter: level,
    headline: `${distanceM.toFixed(1)} m`,
    caption: LEVEL_NAMES[level] + (label === 'person' ? ', person' : ''),
  };
}

export function describeReadout({ status, auto }: DescribeView): Readout {
  if (status === 'failed') {
    return fault("Couldn't describe", 'Tap to try again');
  }
  const tone = 'primary';
  if (status === 'working') {
    return { tone, headline: 'Looking…', caption: 'Hold still' };
  }
  const caption = auto ? 'or turn to a new view' : 'what is ahead';
  return { tone, headline: 'Tap to hear', caption };
}

export function readTextReadout({ status }: ReadTextView): Readout {
  const tone = 'primary';
  switch (status) {
    case 'looking':
      return { tone, headline: 'Looking…', caption: 'Tap to pause' };
    case 'reading':
      return {
        tone,
        icon: 'sound',
        headline: 'Reading',
        caption: 'Tap to pause',
      };
    case 'paused':
      return {
        tone,
        icon: 'pause',
        headline: 'Paused',
        caption: 'Tap to resume',
      };
    case 'failed':
      return fault("Can't read text", 'Still trying');
  }
}

/** The strip's words, for when the mode has no text of its own to show. */
export const ADVICE = {
  noCamera: 'Allow the camera, and this mode starts by itself.',
  blind: 'Stop. Uncover the camera and point it ahead.',
  alertsOff: `${ALERTS_OFF} Raise the volume, or Haptic strength in Settings.`,
  walking: (screenReaderOn: boolean) =>
    screenReaderOn
      ? `Double-tap Walking to hear the distance. ${howToChangeMode(true)}`
      : 'Tap Walking to hear the distance. Swipe to change mode.',
  describe: 'Point the phone and tap Describe. Auto describes each new view.',
  readText: 'Point at a sign, a label or a page, and move slowly.',
  readTextFailed: 'If this lasts, change mode and come back.',
};
