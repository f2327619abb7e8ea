// A screen reader keeps swipes for itself, so every control on Home offers
// "Next mode" and "Previous mode" as actions. Its focus follows the mode, so
// that a double tap anywhere is a tap in the active one.
import { modeAfter } from '@forefeel/shared';
import { createRef, useCallback, useState } from 'react';
import type { AccessibilityProps, View } from 'react-native';

import { useCore } from '../../context/CoreContext';
import { useArrivalFocus } from '../../hooks/useArrivalFocus';

const NEXT = { name: 'Next mode', label: 'Next mode' };
const PREVIOUS = { name: 'Previous mode', label: 'Previous mode' };

export type ModeActions = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

export function useModeActions() {
  const { modes, services } = useCore();
  const [buttonRefs] = useState(() => ({
    walking: createRef<View>(),
    describe: createRef<View>(),
    readText: createRef<View>(),
  }));
  useArrivalFocus(
    useCallback(
      () => buttonRefs[modes.mode.get()].current,
      [buttonRefs, modes],
    ),
  );

  const actions: ModeActions = {
    accessibilityActions: [NEXT, PREVIOUS],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const steps = actionName === NEXT.name ? 1 : -1;
      const button = buttonRefs[modeAfter(modes.mode.get(), steps)].current;
      // Focus goes first, or reading the button would cut off the mode's name.
      if (button) services.moveFocus(button);
      modes.step(steps);
    },
  };

  return { actions, buttonRefs };
}
