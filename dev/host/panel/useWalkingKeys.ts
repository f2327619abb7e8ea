// Walks while the arrow keys or their letter twins are held, wherever the focus is.
import { useEffect } from 'react';

import { USUAL_PACE, type Move, type Way } from '../../walk/pace';
import type { Walker } from '../../walk/Walker';

const KEYS: Record<string, [Way, 1 | -1]> = {
  ArrowUp: ['forwardM', 1],
  ArrowDown: ['forwardM', -1],
  ArrowLeft: ['turnDeg', -1],
  ArrowRight: ['turnDeg', 1],
  KeyW: ['forwardM', 1],
  KeyS: ['forwardM', -1],
  KeyA: ['rightM', -1],
  KeyD: ['rightM', 1],
  KeyR: ['tiltDeg', -1],
  KeyF: ['tiltDeg', 1],
};

const USES_ARROWS = '[role=slider], [role=radio]';

export function useWalkingKeys(walker: Walker, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const held = new Set<string>();
    const follow = () => {
      const move: Move = {};
      for (const code of held) {
        const [way, sign] = KEYS[code];
        move[way] = sign * USUAL_PACE[way];
      }
      walker.keepMoving(move);
    };
    const press = (event: KeyboardEvent) => {
      const { code, altKey, ctrlKey, metaKey, target } = event;
      if (!(code in KEYS) || altKey || ctrlKey || metaKey) return;
      if (target instanceof Element && target.closest(USES_ARROWS)) return;
      event.preventDefault();
      held.add(code);
      follow();
    };
    const release = (code: string) => held.delete(code) && follow();

    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    addEventListener('keydown', press, options);
    addEventListener('keyup', event => release(event.code), options);
    addEventListener('blur', () => held.forEach(release), {
      signal: listening.signal,
    });
    return () => {
      listening.abort();
      walker.stop();
    };
  }, [walker, isEnabled]);
}
