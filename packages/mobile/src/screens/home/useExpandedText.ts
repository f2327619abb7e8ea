// Whether the strip's text is opened over the buttons. That is said aloud, for
// whoever opened it by accident, and it ends with the mode or the screen.
import { untilBackground } from '@forefeel/shared';
import { useCallback, useState } from 'react';

import { useCore } from '../../context/CoreContext';
import { useWhileShown } from '../../hooks/useWhileShown';

const OPENED = 'The text covers the buttons. Tap it to close.';

export function useExpandedText() {
  const { modes, services, speech } = useCore();
  const [expanded, setExpanded] = useState(false);
  useWhileShown(
    useCallback(
      scope => {
        if (!expanded) return;
        const open = untilBackground(scope, services.device);
        open.watch(modes.mode, () => open.close());
        open.onClose(() => setExpanded(false));
        speech.say({ text: OPENED, urgency: 'prompt' }, open);
      },
      [expanded, modes, services, speech],
    ),
  );
  return [expanded, setExpanded] as const;
}
