// What Home shows in each state of each mode. Every state says what to do next.
import {
  CAMERA_ACCESS_NEEDED,
  CANT_SEE,
  COULD_NOT_DESCRIBE,
  LEVEL_NAMES,
  type AlertLevel,
  type DescribeView,
  type ReadTextView,
  type Thing,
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
  const readout = distanceReadout(view);
  return view.alertsOff && readout.tone === 'primary'
    ? { ...readout, tone: 'warning', caption: 'Alerts are off' }
    : readout;
}

function distanceReadout(view: WalkingView): Readout {
  const { sight, distanceM, level, label, maxRangeM } = view;
  if (sight === 'blind') return fault(CANT_SEE, 'Stop and check');
  const face = {
    tone: level === 'alarm' ? 'danger' : 'primary',
    meter: level,
  } as const;
  if (sight === 'starting') {
    return { ...face, headline: '– –', caption: 'Starting' };
  }
  if (distanceM === null || level === 'none') {
    const headline = `${maxRangeM}+ m`;
    return { ...face, headline, caption: 'Nothing detected' };
  }
  return {
    ...face,
    headline: `${distanceM.toFixed(1)} m`,
    caption: LEVEL_NAMES[level] + (label === 'person' ? ', person' : ''),
  };
}

const PLACES: Record<Thing['position'], string> = {
  ahead: 'ahead',
  middle: 'in the middle',
  left: 'on the left',
  right: 'on the right',
};

export function describeReadout(view: DescribeView): Readout {
  const { status, auto, description } = view;
  const tone = 'primary';
  if (status === 'failed') return fault(COULD_NOT_DESCRIBE, 'Tap to try again');
  if (status === 'working') {
    return { tone, headline: 'Looking…', caption: 'Hold still' };
  }
  const caption = auto ? 'Tap, or turn the phone' : 'Tap to describe';
  const thing = description?.things[0];
  if (!thing) return { tone, headline: 'Ready', caption };
  const words = thing.words[0].toUpperCase() + thing.words.slice(1);
  return { tone, headline: `${words} ${PLACES[thing.position]}`, caption };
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
  blind: 'Uncover the camera and point it ahead.',
  alertsOff: 'Raise the volume, or Haptic strength in Settings.',
  walking: (screenReaderOn: boolean) =>
    screenReaderOn
      ? 'Double-tap Walking for the distance.'
      : 'Tap Walking for the distance.\nSwipe to change mode.',
  describe: 'Point, then tap Describe.\nAuto describes each new view.',
  readText: 'Point at a sign, a label or a page, and move slowly.',
  readTextFailed: 'If this lasts, change mode and come back.',
};
