// Ways to get about the built-in walk. Every key has a button too, since a screen
// reader keeps the arrow keys for itself.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';

import { SPOTS, type Spot } from '../../walk/layout';
import { atUsualPace, type Move } from '../../walk/pace';
import type { Host } from '../createHost';
import { Card } from './Card';
import { useWalkingKeys } from './useWalkingKeys';

const STEPS: [label: string, key: string, move: Move][] = [
  ['Turn left', '←', { turnDeg: -15 }],
  ['Forward', '↑', { forwardM: 0.5 }],
  ['Turn right', '→', { turnDeg: 15 }],
  ['Tilt up', 'R', { tiltDeg: -10 }],
  ['Step back', '↓', { forwardM: -0.5 }],
  ['Tilt down', 'F', { tiltDeg: 10 }],
];

export function WalkCard({ host: { camera, walker } }: { host: Host }) {
  const isWalk = useObservable(camera.source).kind === 'walk';
  const isTouring = useObservable(walker.touring);
  useWalkingKeys(walker, isWalk);
  return (
    <Card
      title="Walk"
      note={isWalk ? 'Hold a key, or press a button' : 'For the built-in walk'}
    >
      <fieldset className="buttons" disabled={!isWalk} aria-label="Move">
        <button
          className="button main wide"
          onClick={() => (isTouring ? walker.stop() : walker.startTour())}
        >
          {isTouring ? 'Stand still' : 'Walk by itself'}
        </button>
        {STEPS.map(([label, key, move]) => (
          <button
            key={label}
            className="button"
            onClick={() => walker.walk(atUsualPace(move))}
          >
            <kbd aria-hidden>{key}</kbd>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset className="buttons" disabled={!isWalk}>
        <legend className="note">Stand facing</legend>
        {Object.entries(SPOTS).map(([spot, { label }]) => (
          <button
            key={spot}
            className="button"
            onClick={() => walker.goTo(spot as Spot)}
          >
            {label}
          </button>
        ))}
      </fieldset>
    </Card>
  );
}
