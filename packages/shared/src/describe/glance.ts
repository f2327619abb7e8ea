// A cheap look at a frame: which view it is, and whether it is fit to describe.
import type { LazyModel } from '../modes/LazyModel';
import type { Picture } from '../services';
import { PICTURE, TIMING, VIEW } from './tuning';

export const SIGNATURE_INPUT = { width: 256, height: 256 };

export type Flaw = 'dark' | 'blank' | 'blurred';

export interface Glance {
  frameSignature: number[];
  flaw: Flaw | null;
}

function flawOf([brightness, detail, sharpness]: Float32Array): Flaw | null {
  if (brightness < PICTURE.darkBelow) return 'dark';
  if (detail < PICTURE.blankBelow) return 'blank';
  return sharpness < PICTURE.blurredBelow ? 'blurred' : null;
}

export function readGlance([signature, measures]: Float32Array[]): Glance {
  if (signature.includes(NaN) || measures.includes(NaN)) {
    throw new Error('The signature model gave no numbers');
  }
  return { frameSignature: Array.from(signature), flaw: flawOf(measures) };
}

/** `picture` is the whole frame, stretched to `SIGNATURE_INPUT`. */
export async function glanceAt(
  model: LazyModel,
  picture: Picture,
): Promise<Glance> {
  return readGlance(await model.run([picture.rgba], TIMING.signatureLimitMs));
}

/** The model gives signatures of length 1. */
function cosineDistance(a: Glance, b: Glance): number {
  let product = 0;
  for (let at = 0; at < a.frameSignature.length; at++) {
    product += a.frameSignature[at] * b.frameSignature[at];
  }
  return 1 - product;
}

export function isNewView(now: Glance, described: Glance): boolean {
  // With nothing to see, a signature follows the camera's noise.
  if (now.flaw && now.flaw === described.flaw) return false;
  return cosineDistance(now, described) > VIEW.newAbove;
}

export function hasSettled(now: Glance, justBefore: Glance): boolean {
  if (now.flaw !== justBefore.flaw) return false;
  if (now.flaw === 'dark') return true;
  return cosineDistance(now, justBefore) < VIEW.settledBelow;
}
