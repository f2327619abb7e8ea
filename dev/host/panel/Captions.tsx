// What has been said, newest first, and by which voice. Words that no voice said
// also go to the visitor's own screen reader.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { APP_LANGUAGE, languageName } from '@forefeel/shared';
import { useEffect, useState } from 'react';

import type { Host } from '../createHost';

const KEPT = 30;

interface Caption {
  id: number;
  text: string;
  /** Null for the screen reader's channel. */
  language: string | null;
}

export function Captions({ host }: { host: Host }) {
  const unvoiced = useObservable(host.unvoiced);
  const [captions, setCaptions] = useState<Caption[]>([]);
  useEffect(
    () =>
      host.events.subscribe(event => {
        if (!('text' in event)) return;
        const language = event.kind === 'speak' ? event.language : null;
        setCaptions(earlier => [
          { id: (earlier[0]?.id ?? 0) + 1, text: event.text, language },
          ...earlier.slice(0, KEPT - 1),
        ]);
      }),
    [host],
  );
  return (
    <>
      <ol className="captions" aria-label="Spoken, newest first" tabIndex={0}>
        {captions.length === 0 && (
          <li className="note">What the app says appears here.</li>
        )}
        {captions.map(({ id, text, language }) => (
          <li key={id}>
            <span lang={language ?? APP_LANGUAGE}>{text}</span>
            <span className="note">
              {language ? `${languageName(language)} voice` : 'Screen reader'}
            </span>
          </li>
        ))}
      </ol>
      <div className="unseen" aria-live="polite">
        <p key={unvoiced.id} lang={unvoiced.language}>
          {unvoiced.text}
        </p>
      </div>
    </>
  );
}
