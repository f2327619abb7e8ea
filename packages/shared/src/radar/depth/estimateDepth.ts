// Runs the depth model on one picture.
import { percentile } from '../../helpers/numbers';
import type { LazyModel } from '../../modes/LazyModel';
import type { DepthGrid, Picture, Vector } from '../../services';
import { DEPTH_OUTPUT } from '../depthModelShape';
import { beamBounds } from '../geometry/beam';
import type { Lens } from '../geometry/lens';
import { MIN_CONFIDENCE } from '../reading';

const RUN_LIMIT_MS = 1500;
const CHANNELS = 3;

export interface DepthEstimate {
  /** Cells that the model doubts have no value. */
  grid: DepthGrid;
  /** The median over the beam. */
  confidence: number;
  /** For each cell, the chance that it shows a person. */
  person: Float32Array;
}

/** The model gives depth, confidence and person for each cell in turn. */
export function unpackEstimate(output: Float32Array): DepthEstimate {
  const { width, height } = DEPTH_OUTPUT;
  const metres = new Float32Array(width * height);
  const person = new Float32Array(width * height);
  for (let cell = 0; cell < metres.length; cell++) {
    const at = cell * CHANNELS;
    metres[cell] = output[at + 1] >= MIN_CONFIDENCE ? output[at] : NaN;
    person[cell] = output[at + 2];
  }
  const { left, top, right, bottom } = beamBounds(DEPTH_OUTPUT);
  const confidences: number[] = [];
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      confidences.push(output[(row * width + column) * CHANNELS + 1] || 0);
    }
  }
  return {
    grid: { width, height, metres },
    confidence: percentile(confidences, 0.5),
    person,
  };
}

/** `picture` is the whole frame, stretched to `DEPTH_INPUT`. */
export async function estimateDepth(
  model: LazyModel,
  picture: Picture,
  lens: Lens,
  gravity: Vector | null,
): Promise<DepthEstimate> {
  const { x, y, z } = gravity ?? { x: 0, y: 0, z: 0 };
  const camera = Float32Array.of(lens.tanX, lens.tanY, x, y, z);
  const [output] = await model.run([picture.rgba, camera], RUN_LIMIT_MS);
  return unpackEstimate(output);
}
