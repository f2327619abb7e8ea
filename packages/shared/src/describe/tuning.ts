// Describe's tuning values. docs/describe.md says how they were chosen.
import type { Fixture, Label } from './detector/labels';

export const TIMING = {
  /** A shorter stay is a swipe on the way to another mode: nothing loads. */
  stayMs: 1000,
  glanceEveryMs: 250,
  pixelsLimitMs: 3000,
  signatureLimitMs: 3000,
  detectorLimitMs: 15_000,
  // A tap jolts the phone, and a camera's first frames are dark.
  retakes: 3,
  retakeAfterMs: 200,
  tapPulseMs: 30,
};

/** Cosine distances between signatures. */
export const VIEW = { newAbove: 0.25, settledBelow: 0.15 };

/** Limits on the signature model's measures of a picture. */
export const PICTURE = {
  darkBelow: 0.06,
  blankBelow: 0.025,
  blurredBelow: 0.31,
};

export const OBJECTS = {
  sureScore: 0.96,
  sureTableScore: 0.7,
  /** Enough to be counted when another of its kind is sure. */
  countedScore: 0.85,
  /** Shares of the frame. */
  sureArea: 0.01,
  countedArea: 0.003,
  /** Two boxes are one thing when this much of the smaller is in the other. */
  sameThingOverlap: 0.8,
};

export const FIXTURE_REGIONS = {
  /** A cell with this chance belongs to a region. */
  memberChance: 0.5,
  /** A region is named when this many cells reach its kind's sure chance. */
  sureCells: 4,
  sureChance: {
    door: 0.8,
    stairs: 0.8,
    window: 0.9,
    cabinet: 0.9,
    shelves: 0.9,
    'dining table': 0.9,
  } satisfies Record<Fixture, number>,
};

export const CHOICE = {
  maxKinds: 4,
  maxGroups: 5,
  /** A kind's share of the frame is multiplied by this to rank it. */
  weights: {
    stairs: 1000,
    door: 30,
    person: 2,
    window: 0.1,
    cabinet: 0.1,
    shelves: 0.1,
  } as Partial<Record<Label, number>>,
};

export const DISTANCE = {
  /** The depth model's confidence, below which no distance is given. */
  minConfidence: 0.6,
  /** The part of a box's width and height that is measured, at its centre. */
  coreShare: 0.6,
  minKnownShare: 0.4,
  nearPercentile: 0.2,
};
