// The bundled models, on react-native-fast-tflite.
import type { Clock, ModelName, ModelRuntime } from '@forefeel/shared';

import depth from '../../assets/models/depth.tflite';
import detector from '../../assets/models/detector.tflite';
import signature from '../../assets/models/signature.tflite';
import { AcceleratedModel } from './AcceleratedModel';
import { Interpreter } from './Interpreter';

const ASSETS: Record<ModelName, number> = { depth, detector, signature };

export function createModelRuntime(clock: Clock): ModelRuntime {
  return {
    async load(name) {
      const cpu = await Interpreter.load(ASSETS[name]);
      // A delegate would unpack the detector's 8-bit weights to several times
      // their size, and the signature is too small to gain from one.
      return name === 'depth' ? new AcceleratedModel(depth, cpu, clock) : cpu;
    },
  };
}
