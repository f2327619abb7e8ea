// Loads a model on the phone's GPU or Neural Engine, which can give wrong depth
// without any error, and keeps it only if it matches the CPU and is quicker.
import type { Clock } from '@forefeel/shared';
import { Platform } from 'react-native';
import type { Tensor } from 'react-native-fast-tflite';

import { Interpreter, lengthOf, type Inputs } from './Interpreter';

// Half-precision arithmetic differs a little: 4 cm at a depth of 1 m passes.
const RELATIVE_TOLERANCE = 0.02;
const ABSOLUTE_TOLERANCE = 0.02;
const CARD_SQUARE_PX = 24;
const CARD_NUMBER = 0.5;

/** For a picture, coloured squares that give every layer edges to work on. */
function testCard(tensor: Tensor): Inputs[number] {
  if (tensor.dataType !== 'uint8') {
    return new Float32Array(lengthOf(tensor)).fill(CARD_NUMBER);
  }
  const [, height, width] = tensor.shape;
  const pixels = new Uint32Array(width * height).map((_, index) => {
    const column = Math.floor((index % width) / CARD_SQUARE_PX);
    const row = Math.floor(index / width / CARD_SQUARE_PX);
    return 0xff000000 | (column * 0x1b4d65 + row * 0x593117);
  });
  return new Uint8Array(pixels.buffer);
}

function agrees(answer: Float32Array, truth: Float32Array): boolean {
  return truth.every(
    (value, index) =>
      Math.abs(answer[index] - value) <=
      ABSOLUTE_TOLERANCE + RELATIVE_TOLERANCE * Math.abs(value),
  );
}

interface Trial {
  asset: number;
  cpu: Interpreter;
  cpuRunMs: number;
  clock: Clock;
}

/** Rejects when the delegate is missing, fails, is wrong or is no quicker. */
export async function provenDelegate(trial: Trial): Promise<Interpreter> {
  const { asset, cpu, cpuRunMs, clock } = trial;
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  const candidate = await Interpreter.load(asset, [delegate]);
  try {
    const card = cpu.tensors.map(testCard);
    const truths = await cpu.run(card);
    const answers = await candidate.run(card);
    if (!truths.every((truth, index) => agrees(answers[index], truth))) {
      throw new Error("The delegate's answer is not the CPU's");
    }
    const startMs = clock.now();
    await candidate.run(card);
    if (clock.now() - startMs >= cpuRunMs) {
      throw new Error('The delegate is no quicker than the CPU');
    }
    return candidate;
  } catch (error) {
    candidate.dispose();
    throw error;
  }
}
