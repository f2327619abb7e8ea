// react-native-fast-tflite: it ignores an input of the wrong size, has no lock,
// and reuses its outputs. Every model answers as a depth model that reads red.
import { DEPTH_INPUT, DEPTH_OUTPUT } from '@forefeel/shared';
import type * as Library from 'react-native-fast-tflite';

import { hybrid, METRES_AT_FULL_RED, sleep } from './world';

export const tflite = {
  cpuRunMs: 5,
  delegate: { loadMs: 2000, runMs: 3, gain: 1, missing: false, broken: false },
  loads: [] as string[],
  runs: [] as string[],
};

function estimate(rgba: Uint8Array, output: Float32Array, gain: number): void {
  const { width, height } = DEPTH_OUTPUT;
  const step = DEPTH_INPUT.width / width;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += 3) {
      const y = row * step + (step >> 1);
      const x = column * step + (step >> 1);
      const red = rgba[4 * (y * DEPTH_INPUT.width + x)];
      output[at] = (gain * METRES_AT_FULL_RED * red) / 255;
      output[at + 1] = 1;
    }
  }
}

export const loadTensorflowModel: typeof Library.loadTensorflowModel = async (
  _asset,
  [delegateName],
) => {
  const delegate = delegateName ? tflite.delegate : null;
  tflite.loads.push(delegateName ?? 'cpu');
  await sleep(delegate?.loadMs ?? 20);
  if (delegate?.missing) throw new Error('Failed to create interpreter!');

  const { width, height } = DEPTH_INPUT;
  const picture = new Uint8Array(4 * width * height);
  const output = new Float32Array(3 * DEPTH_OUTPUT.width * DEPTH_OUTPUT.height);
  return hybrid<Library.TfliteModel>('model', {
    inputs: [
      { name: 'picture', dataType: 'uint8', shape: [1, height, width, 4] },
      { name: 'camera', dataType: 'float32', shape: [1, 5] },
    ],
    async run([input]) {
      if (input.byteLength === picture.length) {
        picture.set(new Uint8Array(input));
      }
      tflite.runs.push(delegateName ?? 'cpu');
      await sleep(delegate?.runMs ?? tflite.cpuRunMs);
      if (delegate?.broken) throw new Error('Failed to run TFLite Model!');
      estimate(picture, output, delegate?.gain ?? 1);
      return [output.buffer];
    },
  });
};
