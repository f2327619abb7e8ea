// Gives a screen a lifetime for each time that it is shown, so that nothing it
// starts goes on after it is left.
import type { Scope } from '@forefeel/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useCore } from '../context/CoreContext';

/** `start` must keep its identity, as for `useFocusEffect`. */
export function useWhileShown(start: (scope: Scope) => void): void {
  const { appScope } = useCore();
  useFocusEffect(
    useCallback(() => {
      const scope = appScope.child();
      start(scope);
      return () => scope.close();
    }, [appScope, start]),
  );
}
