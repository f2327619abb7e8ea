// A .tflite file on one thread of LiteRT.js, in a browser or in Node. Call
// `loadLiteRt` first.
import { Turns, type Model } from '@forefeel/shared';
import { loadAndCompile, Tensor, type TypedArray } from '@litertjs/core';

export interface LiteRtModel extends Model {
  inputs: readonly { dtype: string; shape: Int32Array }[];
}

export async function liteRtModel(
  file: string | Uint8Array,
): Promise<LiteRtModel> {
  const model = await loadAndCompile(file, {
    accelerator: 'wasm',
    cpuOptions: { numThreads: 1 },
  });
  const inputs = model.getInputDetails();
  const turns = new Turns();

  const run: Model['run'] = async data => {
    const tensors: Tensor[] = [];
    try {
      for (const [index, { shape }] of inputs.entries()) {
        tensors.push(new Tensor(data[index] as TypedArray, shape));
      }
      const outputs = await model.run(tensors);
      tensors.push(...outputs);
      return outputs.map(output => new Float32Array(output.toTypedArray()));
    } finally {
      tensors.forEach(tensor => tensor.delete());
    }
  };

  return {
    inputs,
    run: data => turns.take(() => run(data)),
    dispose: () => void turns.take(() => model.delete()),
  };
}
