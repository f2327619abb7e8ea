// The radar's newest depth and reading, and how many readings it makes a second.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { Store, type DepthReading, type Picture } from '@forefeel/shared';
import { useEffect, useState } from 'react';

import type { Host } from '../createHost';
import { depthPicture } from './depthPicture';

const COUNTED_MS = 2000;
/** Slow enough for the figures to be read. */
const REFRESH_MS = 200;

interface Figures {
  trueDistanceM: number | null;
  /** Null when the radar has made none lately. */
  reading: DepthReading | null;
  perSecond: number;
}

const NO_FIGURES: Figures = {
  trueDistanceM: null,
  reading: null,
  perSecond: 0,
};

export function useRadarWatch({ camera, core, services: { clock } }: Host) {
  const latest = useObservable(core)?.walking.latest;
  const [depth] = useState(() => new Store<Picture | null>(null));
  const [figures, setFigures] = useState(NO_FIGURES);

  useEffect(() => {
    let recentMs: number[] = [];
    const stopWatching = latest?.subscribe(measurement => {
      if (measurement) recentMs.push(clock.now());
      depth.set(measurement?.grid ? depthPicture(measurement.grid) : null);
    });
    const timer = setInterval(() => {
      recentMs = recentMs.filter(atMs => clock.now() - atMs < COUNTED_MS);
      const reading = (recentMs.length > 0 && latest?.get()?.reading) || null;
      if (!reading) depth.set(null);
      setFigures({
        trueDistanceM: camera.shot?.trueDistanceM ?? null,
        reading,
        perSecond: Math.floor((recentMs.length * 1000) / COUNTED_MS),
      });
    }, REFRESH_MS);
    return () => {
      stopWatching?.();
      clearInterval(timer);
    };
  }, [latest, camera, clock, depth]);

  return { depth, ...figures };
}
