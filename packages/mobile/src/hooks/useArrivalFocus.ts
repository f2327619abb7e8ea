// Puts the screen reader's focus on a view each time that its screen is shown.
import { SCREEN_SETTLED_MS } from '@forefeel/shared';
import { useCallback } from 'react';
import type { View } from 'react-native';

import { useCore } from '../context/CoreContext';
import { useWhileShown } from './useWhileShown';

/** `findView` must keep its identity. */
export function useArrivalFocus(findView: () => View | null): void {
  const { services } = useCore();
  useWhileShown(
    useCallback(
      scope =>
        scope.after(SCREEN_SETTLED_MS, () => {
          const view = findView();
          if (view) services.moveFocus(view);
        }),
      [findView, services],
    ),
  );
}
