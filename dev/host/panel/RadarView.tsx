// The camera's picture and its depth, each with the beam drawn on, and the true
// distance against the one that the radar read.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { BEAM, type Picture } from '@forefeel/shared';
import { useMemo } from 'react';

import type { Host } from '../createHost';
import { PictureCanvas } from '../PictureCanvas';
import { depthPicture } from './depthPicture';
import { useMeasurement, type Measurement } from './useMeasurement';

const NO_FIGURE = '–';
const BEAM_STYLE = {
  width: `${BEAM.width * 100}%`,
  height: `${BEAM.height * 100}%`,
};

const metres = (distanceM: number | null | undefined) =>
  distanceM ? `${distanceM.toFixed(2)} m` : NO_FIGURE;

function readDistance({ reading: { rawM, maxRangeM } }: Measurement): string {
  if (rawM === null) return 'Blind';
  return rawM > maxRangeM ? `Over ${maxRangeM} m` : metres(rawM);
}

interface BeamFigureProps {
  caption: string;
  picture: Picture | null | undefined;
  whenEmpty: string;
  aspectRatio: number;
}

function BeamFigure(props: BeamFigureProps) {
  const { caption, picture, whenEmpty, aspectRatio } = props;
  return (
    <figure>
      <div className="view" style={{ aspectRatio }}>
        {picture && <PictureCanvas picture={picture} />}
        {picture ? <div className="beam" style={BEAM_STYLE} /> : whenEmpty}
      </div>
      <figcaption className="note">{caption}</figcaption>
    </figure>
  );
}

export function RadarView({ host }: { host: Host }) {
  const shot = useObservable(host.camera.shot);
  const measurement = useMeasurement(host);
  const grid = measurement?.grid;
  const depth = useMemo(() => grid && depthPicture(grid), [grid]);
  const aspectRatio = shot ? Math.max(0.5, shot.width / shot.height) : 3 / 4;
  const figures = {
    'True distance': metres(shot?.trueDistanceM),
    'Radar reads': measurement ? readDistance(measurement) : NO_FIGURE,
    Readings: measurement
      ? `${Math.round(measurement.perSecond)} a second`
      : NO_FIGURE,
  };
  return (
    <div className="radar">
      <BeamFigure
        caption="View, with beam"
        picture={shot?.preview}
        whenEmpty="No picture yet"
        aspectRatio={aspectRatio}
      />
      <BeamFigure
        caption="Depth: near is light"
        picture={depth}
        whenEmpty={measurement ? 'Too dark' : 'Shown in Walking'}
        aspectRatio={aspectRatio}
      />
      <dl>
        {Object.entries(figures).map(([name, figure]) => (
          <div key={name}>
            <dt className="note">{name}</dt>
            <dd>{figure}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}
