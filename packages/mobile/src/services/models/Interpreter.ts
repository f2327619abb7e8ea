// One loaded .tflite file, made safe to call. Left to itself, fast-tflite lets
// runs overlap, reuses its outputs, and runs on stale data when an input has
// the wrong size.
import { Turns, type Model } from '@forefeel/shared';
import {
  loadTensorflowModel,
  type Tensor,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';

export type Inputs = Parameters<Model['run']>[0];

export function lengthOf(tensor: Tensor): number {
  return tensor.shape.reduce((product, side) => product * side, 1);
}

function fits(input: Inputs[number], tensor: Tensor): boolean {
  const dataType = input instanceof Uint8Array ? 'uint8' : 'float32';
  return dataType === tensor.dataType && input.length === lengthOf(tensor);
}

/** The library takes whole buffers, so a view of part of one is copied out. */
function bufferOf(input: Inputs[number]): ArrayBuffer {
  const isWhole = input.byteLength === input.buffer.byteLength;
  return (isWhole ? input : input.slice()).buffer as ArrayBuffer;
}

export class Interpreter implements Model {
  readonly tensors: Tensor[];
  private readonly turns = new Turns();

  private constructor(private readonly model: TfliteModel) {
    this.tensors = model.inputs;
  }

  static async load(
    asset: number,
    delegates: TensorflowModelDelegate[] = [],
  ): Promise<Interpreter> {
    return new Interpreter(await loadTensorflowModel(asset, delegates));
  }

  run(inputs: Inputs): Promise<Float32Array[]> {
    return this.turns.take(async () => {
      if (
        inputs.length !== this.tensors.length ||
        !inputs.every((input, index) => fits(input, this.tensors[index]))
      ) {
        throw new Error("The inputs do not have the model's types and sizes");
      }
      const outputs = await this.model.run(inputs.map(bufferOf));
      return outputs.map(output => new Float32Array(output.slice(0)));
    });
  }

  dispose(): void {
    void this.turns.take(() => this.model.dispose());
  }
}
