// Carries the model's scale from frame to frame. Once a wall fills the view one
// picture says little of its distance, but the frames before it did, and the
// way the picture grows says how much nearer it has come since.
import { clamp, percentile } from '../../helpers/numbers';
import type { DepthGrid, Frame, Picture } from '../../services';
import type { DepthEstimate } from '../depth/estimateDepth';
import { lensOf } from '../geometry/lens';
import { forwardOf, LEVEL_DOWN } from '../geometry/plane';
import { isDepth } from '../geometry/scene';
import { MAX_SPEED_M_PER_S } from '../tracking/approach';
import { sketchOf } from './sketch';
import { findStride, type EarlierFrame } from './stride';

const LONGEST_GAP_MS = 250;
const MEMORY_MS = 400;
/** On a blank view the user is taken to walk on, but may have stopped. */
const COASTING_MS = 1500;
/** If the model reads it this much nearer, they are taken to walk briskly. */
const DISPUTED_RATIO = 1.3;
const BRISK_M_PER_S = 1.5;
const FEWEST_CELLS = 60;
/** The model is believed at once when it reads nearer and is this sure... */
const SURE = 0.94;
/** ...and always for this much of a drop. */
const BELIEVED_RATIO = 1.05;
const LEAST_SCALE = 0.6;

export interface Step {
  metres: number;
  elapsedMs: number;
}

export interface ScaledDepth {
  grid: DepthGrid;
  /** Null unless this frame shows the same view as the one before. */
  step: Step | null;
}

interface Kept extends EarlierFrame {
  timestampMs: number;
  speedMPerS: number;
  /** How much the frames so far have told of the scale. */
  evidence: number;
}

/** Confidence runs from 0.5 to 1 with the chance of a depth within 25%. */
function evidenceOf(confidence: number): number {
  return Math.log(1 / clamp(2 - 2 * confidence, 0.05, 0.8)) ** 3;
}

function scaled(metres: Float32Array, scale: number): Float32Array {
  const result = new Float32Array(metres);
  for (let cell = result.length - 1; cell >= 0; cell--) result[cell] *= scale;
  return result;
}

export class ScaleKeeper {
  private kept: Kept | null = null;

  rescale(
    { grid, confidence }: Pick<DepthEstimate, 'grid' | 'confidence'>,
    picture: Picture,
    frame: Frame,
  ): ScaledDepth {
    const { timestampMs, gravity } = frame;
    const before = this.kept;
    const sketch = sketchOf(picture);
    const evidence = evidenceOf(confidence);
    const { metres } = grid;
    this.kept = { sketch, metres, timestampMs, speedMPerS: 0, evidence };
    const afresh = { grid, step: null };
    if (!before) return afresh;
    const elapsedMs = timestampMs - before.timestampMs;
    if (elapsedMs <= 0 || elapsedMs > LONGEST_GAP_MS) return afresh;

    const fading = (spanMs: number) => Math.exp(-elapsedMs / spanMs);
    const stride = findStride(before, sketch, {
      lens: lensOf(frame),
      heading: forwardOf(gravity ?? LEVEL_DOWN),
      expectedM: (before.speedMPerS * fading(COASTING_MS) * elapsedMs) / 1000,
    });
    if (!stride) return afresh;
    const ratios = stride.carried
      .map(({ cell, depthM }) => depthM / metres[cell])
      .filter(isDepth);
    if (ratios.length < FEWEST_CELLS) return afresh;

    const earlier = before.evidence * fading(MEMORY_MS);
    const scale = clamp(
      percentile(ratios, 0.5) ** (earlier / (earlier + evidence)),
      LEAST_SCALE,
      confidence >= SURE ? BELIEVED_RATIO : Infinity,
    );
    const leastMPerS = scale > DISPUTED_RATIO ? BRISK_M_PER_S : 0;
    const speedMPerS = (1000 * stride.metres) / elapsedMs;
    this.kept = {
      ...this.kept,
      metres: scaled(metres, scale),
      speedMPerS: clamp(speedMPerS, leastMPerS, MAX_SPEED_M_PER_S),
      evidence: earlier + evidence,
    };
    const cautious = clamp(1, scale / BELIEVED_RATIO, scale);
    return {
      grid: { ...grid, metres: scaled(metres, cautious) },
      step: { metres: stride.metres, elapsedMs },
    };
  }
}
