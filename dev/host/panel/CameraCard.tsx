// What the camera looks at, and what the radar makes of it.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { useEffect, useRef, type ChangeEvent } from 'react';

import { openFile } from '../camera/openFile';
import { openWebcam } from '../camera/openWebcam';
import type { Host } from '../createHost';
import { Card } from './Card';
import { RadarView } from './RadarView';

export function CameraCard({ host }: { host: Host }) {
  const { camera, walk } = host;
  const source = useObservable(camera.source);
  const problem = useObservable(camera.problem);
  const isOn = useObservable(camera.isOn);
  const picker = useRef<HTMLInputElement>(null);

  useEffect(() => {
    camera.setWatched(true);
    return () => camera.setWatched(false);
  }, [camera]);

  const openChosen = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0];
    if (file) void camera.pointAt(openFile(file));
    // Choosing the same file again must count as a change.
    target.value = '';
  };

  return (
    <Card title="Camera" note={`${source.name} · ${isOn ? 'on' : 'off'}`}>
      <div className="choices">
        <button
          className="button"
          aria-pressed={source.kind === 'walk'}
          onClick={() => camera.pointAt(Promise.resolve(walk))}
        >
          Built-in walk
        </button>
        <button
          className="button"
          aria-pressed={source.kind === 'webcam'}
          onClick={() => camera.pointAt(openWebcam())}
        >
          Webcam
        </button>
        <button
          className="button"
          aria-pressed={source.kind === 'file'}
          onClick={() => picker.current?.click()}
        >
          Photo or video…
        </button>
        <input
          ref={picker}
          type="file"
          accept="image/*,video/*"
          hidden
          onChange={openChosen}
        />
      </div>
      {problem && (
        <p className="problem" role="alert">
          {problem}
        </p>
      )}
      <RadarView host={host} />
    </Card>
  );
}
