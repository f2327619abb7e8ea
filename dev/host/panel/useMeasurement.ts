// The radar's newest depth and reading, and how many it makes a second.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import type { Core } from '@forefeel/shared';
import { useEffect, useState } from 'react';

import type { Host } from '../createHost';

const COUNTED_MS = 2000;

type Latest = NonNullable<ReturnType<Core['walking']['latest']['get']>>;
export type Measurement = Latest & { perSecond: number };

/** Null while the radar is not running. */
export function useMeasurement(host: Host): Measurement | null {
  const core = useObservable(host.core);
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  useEffect(() => {
    let recentMs: number[] = [];
    return core?.walking.latest.subscribe(latest => {
      const nowMs = core.appScope.now();
      recentMs = [...recentMs.filter(atMs => nowMs - atMs < COUNTED_MS), nowMs];
      const perSecond = (recentMs.length * 1000) / COUNTED_MS;
      setMeasurement(latest && { ...latest, perSecond });
    });
  }, [core]);
  return measurement;
}
