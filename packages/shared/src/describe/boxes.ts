// Sizes and places of boxes in the frame.
import type { Box, Position } from './description';

export type Side = Exclude<Position, 'middle'>;

/** The middle 20% of the width: what someone walking on would meet. */
const AHEAD = { left: 0.4, right: 0.6 };

export function sideOf({ left, right }: Box): Side {
  if (right < AHEAD.left) return 'left';
  return left > AHEAD.right ? 'right' : 'ahead';
}

export function areaOf({ left, top, right, bottom }: Box): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

/** How much of `inner` lies within `outer`, from 0 to 1. */
export function shareInside(inner: Box, outer: Box): number {
  const shared = {
    left: Math.max(inner.left, outer.left),
    top: Math.max(inner.top, outer.top),
    right: Math.min(inner.right, outer.right),
    bottom: Math.min(inner.bottom, outer.bottom),
  };
  return areaOf(shared) / areaOf(inner);
}
