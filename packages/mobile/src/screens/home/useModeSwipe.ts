// A swipe right or down goes to the next mode, left or up to the one before,
// and never also presses the button that it began on.
import type { Mode } from '@forefeel/shared';
import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { useCore } from '../../context/CoreContext';

/** A tap made while walking slides a little, and must stay a tap. */
const SWIPE_FROM_PT = 40;
/** A browser reports a click just after the finger lifts. */
const CLICK_LAG_MS = 100;

export function useModeSwipe() {
  const { modes, services } = useCore();
  const touch = useRef({ x: 0, y: 0, swipingUntilMs: -Infinity });

  const swipe = usePanGesture({
    testID: 'mode-swipe',
    runOnJS: true,
    minDistance: SWIPE_FROM_PT,
    onBegin: ({ absoluteX: x, absoluteY: y }) => {
      touch.current = { x, y, swipingUntilMs: -Infinity };
    },
    onActivate: () => {
      touch.current.swipingUntilMs = Infinity;
    },
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      touch.current.swipingUntilMs = services.clock.now() + CLICK_LAG_MS;
      // The event's own translation leaves out the first 40 points.
      const rightPt = absoluteX - touch.current.x;
      const downPt = absoluteY - touch.current.y;
      if (!canceled) modes.step(rightPt + downPt > 0 ? 1 : -1);
    },
  });

  const press = (mode: Mode) => {
    if (services.clock.now() >= touch.current.swipingUntilMs) modes.press(mode);
  };

  return { swipe, press };
}
