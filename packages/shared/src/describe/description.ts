// What Describe finds in a frame, and what it says and shows.
import type { Label } from './detector/labels';

/** Edges, as fractions of the upright frame. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Sighting {
  label: Label;
  box: Box;
  /** False when it is only good enough to be counted beside a sure one. */
  sure: boolean;
}

export type Position = 'ahead' | 'middle' | 'left' | 'right';

/** Something that a description names. */
export interface Thing {
  label: Label;
  /** As the text has it: "two chairs". */
  words: string;
  position: Position;
}

export interface Description {
  id: string;
  text: string;
  createdAtMs: number;
  frameSignature: number[];
  things: Thing[];
}

export interface DescribeView {
  status: 'idle' | 'working' | 'failed';
  auto: boolean;
  /** The last one of this stay in the mode; slow or failed work keeps it. */
  description: Description | null;
}
