// Reads a page of Setup aloud, for as long as the scope that it is given.
import { narrateSetupPage, type Scope, type SetupPage } from '@forefeel/shared';
import { useCallback } from 'react';

import { useCore } from '../../context/CoreContext';

export function usePageNarration(page: SetupPage): (scope: Scope) => void {
  const core = useCore();
  return useCallback(
    scope => void narrateSetupPage(page, core, scope),
    [core, page],
  );
}
