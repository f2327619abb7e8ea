// A depth model for tests, which sees a wall wherever it is told to.
import { DEPTH_OUTPUT, type ModelRuntime } from '@forefeel/shared';

export function fakeDepthModel() {
  const sees = { depthM: 2, confidence: 0.9, person: 0 };
  const output = new Float32Array(DEPTH_OUTPUT.width * DEPTH_OUTPUT.height * 3);
  const models: ModelRuntime = {
    load: async () => ({
      async run() {
        output.set([sees.depthM, sees.confidence, sees.person]);
        for (let filled = 3; filled < output.length; filled *= 2) {
          output.copyWithin(filled, 0, filled);
        }
        return [output];
      },
      dispose: () => undefined,
    }),
  };
  return { models, sees };
}
