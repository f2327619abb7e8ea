// Models and a text engine for the screens' tests. They see a wall, a person
// and a sign, each of which a test may change.
import type { ModelName, Services } from '@forefeel/shared';

import { fakeDepthModel } from '../../../dev/fakes/fakeDepthModel';

const SHARP_AND_BRIGHT = [1000, 1000, 1000];
const PERSON_AHEAD = [0, 0.99, 0.3, 0.2, 0.7, 0.9];
const OUTPUTS = {
  signature: [[1], SHARP_AND_BRIGHT],
  detector: [PERSON_AHEAD, []],
};
const SIGN_CORNERS = [
  { x: 0.2, y: 0.45 },
  { x: 0.8, y: 0.45 },
  { x: 0.8, y: 0.5 },
  { x: 0.2, y: 0.5 },
];

export function fakeSights() {
  const depth = fakeDepthModel();
  const sees = Object.assign(depth.sees, { sign: '', failing: false });
  const unlessFailing = async <T>(result: T) => {
    if (sees.failing) throw new Error('Recognition failed');
    return result;
  };
  const load = async (name: ModelName) =>
    name === 'depth'
      ? depth.models.load(name)
      : {
          run: () =>
            unlessFailing(OUTPUTS[name].map(row => Float32Array.from(row))),
          dispose: () => undefined,
        };
  const read = () =>
    unlessFailing(
      sees.sign
        ? [{ text: sees.sign, confidence: 0.99, corners: SIGN_CORNERS }]
        : [],
    );
  const services: Pick<Services, 'models' | 'textEngine'> = {
    models: { load },
    textEngine: { scripts: ['latin'], read },
  };
  return { services, sees };
}
