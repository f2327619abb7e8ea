// Ticks above taps, sliding left as time passes.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { useEffect, useState } from 'react';

import type { Host } from '../createHost';
import { SHOWN_MS, withEvent, type Mark } from './timelineMarks';

const REDRAW_MS = 50;

interface LaneProps {
  label: string;
  /** The kinds of mark that it shows; the alarm's comes first. */
  kinds: Mark['kind'][];
  marks: Mark[];
  nowMs: number;
}

function Lane({ label, kinds: [alarm, ...others], marks, nowMs }: LaneProps) {
  const outline = (shown: Mark['kind'][]) =>
    marks
      .filter(mark => shown.includes(mark.kind))
      .map(({ fromMs, toMs }) => {
        const [left, right] = [fromMs - nowMs, Math.min(0, toMs - nowMs)];
        return `M${left} 0H${right}V1H${left}Z`;
      })
      .join('');
  return (
    <>
      <span className="note">{label}</span>
      <svg viewBox={`${-SHOWN_MS} 0 ${SHOWN_MS} 1`} preserveAspectRatio="none">
        <path d={outline(others)} fill="var(--accent)" />
        <path d={outline([alarm])} fill="var(--danger)" />
      </svg>
    </>
  );
}

export function Timeline({ host }: { host: Host }) {
  const isMuted = useObservable(host.system.switches.muted);
  const [drawn, setDrawn] = useState({ marks: [] as Mark[], nowMs: 0 });
  useEffect(() => {
    let marks: Mark[] = [];
    let drawnMs = 0;
    const stopListening = host.events.subscribe(event => {
      marks = withEvent(marks, event);
    });
    const timer = setInterval(() => {
      const nowMs = host.services.clock.now();
      const isBusy = marks.some(mark => mark.toMs > drawnMs - SHOWN_MS);
      if (isBusy && nowMs > drawnMs) setDrawn({ marks, nowMs });
      drawnMs = nowMs;
    }, REDRAW_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, [host]);
  return (
    <div
      className="timeline"
      role="img"
      aria-label="A timeline of sounds and vibrations"
    >
      <Lane
        label={isMuted ? 'Muted' : 'Sound'}
        kinds={['alarm', 'tick', 'cue']}
        {...drawn}
      />
      <Lane label="Vibration" kinds={['hold', 'tap', 'pulse']} {...drawn} />
    </div>
  );
}
