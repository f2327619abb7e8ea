// The camera's picture and its depth, each with the beam drawn on, and the true
// distance against the one that the radar read.
import {
  BEAM,
  type DepthReading,
  type Observable,
  type Picture,
} from '@forefeel/shared';
import { useSyncExternalStore } from 'react';

import type { Host } from '../createHost';
import { PictureCanvas } from '../PictureCanvas';
import { useRadarWatch } from './useRadarWatch';

const NO_FIGURE = '–';
const UPRIGHT_SHAPE = 3 / 4;
const NARROWEST_SHAPE = 1 / 2;
const BEAM_STYLE = {
  width: `${BEAM.width * 100}%`,
  height: `${BEAM.height * 100}%`,
};

const metres = (distanceM: number) => `${distanceM.toFixed(2)} m`;

function readDistance({ rawM, maxRangeM }: DepthReading): string {
  if (rawM === null) return "Can't see";
  return rawM > maxRangeM ? `Over ${maxRangeM} m` : metres(rawM);
}

interface BeamFigureProps {
  caption: string;
  pictures: Observable<Picture | null>;
  whenEmpty: string;
  aspectRatio: number;
}

function BeamFigure(props: BeamFigureProps) {
  const { caption, pictures, whenEmpty, aspectRatio } = props;
  const isEmpty = useSyncExternalStore(
    pictures.subscribe,
    () => !pictures.get(),
  );
  return (
    <figure>
      <div className="view" style={{ aspectRatio }}>
        <PictureCanvas pictures={pictures} />
        {isEmpty ? whenEmpty : <div className="beam" style={BEAM_STYLE} />}
      </div>
      <figcaption className="note">{caption}</figcaption>
    </figure>
  );
}

export function RadarView({ host }: { host: Host }) {
  const { preview } = host.camera;
  const { depth, trueDistanceM, reading, perSecond } = useRadarWatch(host);
  const aspectRatio = useSyncExternalStore(preview.subscribe, () => {
    const picture = preview.get();
    const shape = picture ? picture.width / picture.height : UPRIGHT_SHAPE;
    return Math.max(NARROWEST_SHAPE, shape);
  });
  const figures = {
    'True distance': trueDistanceM ? metres(trueDistanceM) : NO_FIGURE,
    'Radar reads': reading ? readDistance(reading) : NO_FIGURE,
    Readings: reading ? `${perSecond} a second` : NO_FIGURE,
  };
  return (
    <div className="radar">
      <BeamFigure
        caption="The view, with the beam"
        pictures={preview}
        whenEmpty="No picture yet"
        aspectRatio={aspectRatio}
      />
      <BeamFigure
        caption="Its depth: nearer is lighter"
        pictures={depth}
        whenEmpty={reading ? 'Too dark' : 'Shown in Walking'}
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
