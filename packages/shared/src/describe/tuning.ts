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

/** Areas are shares of the frame. */
export const OBJECTS = {
  /** A small thing is more often mistaken, and matters less. */
  sure: [
    { area: 0.1, score: 0.9 },
    { area: 0.03, score: 0.97 },
    { area: 0.01, score: 0.99 },
  ],
  /** COCO labels only tables laid for eating, so others score low. */
  sureTable: { area: 0.03, score: 0.8 },
  /** Enough to be counted when another of its kind is sure. */
  counted: { area: 0.004, score: 0.9 },
  /** Each box has this much inside the other: one thing under two names. */
  sameBoxShare: 0.9,
  /** A box this much inside one of its kind is a part of it, */
  partShare: 0.8,
  /** unless both score this well, as a child held in arms does. */
  wholeScore: 0.99,
  onScreenShare: 0.95,
};

/** A cell with this chance of a fixture belongs to a region of it. */
export const REGION_CHANCE = 0.4;
/** A region is named when this many of its cells reach its kind's chance. */
export const SURE_CELLS = 6;

/** A chair splits a table's region in two, so furniture is not counted. */
export const FIXTURES: Record<Fixture, { chance: number; most: number }> = {
  door: { chance: 0.5, most: 3 },
  stairs: { chance: 0.5, most: 2 },
  cabinet: { chance: 0.9, most: 1 },
  'dining table': { chance: 0.85, most: 1 },
};

export const CHOICE = {
  /** More would be too long to keep in mind. */
  maxGroups: 4,
  /** A kind's share of the frame is multiplied by this to rank it. */
  weights: {
    stairs: 1000,
    door: 30,
    person: 2,
    cabinet: 0.1,
  } as Partial<Record<Label, number>>,
};

export const DISTANCE = {
  /** The depth model's confidence, below which no distance is given. */
  minConfidence: 0.6,
  /** The part of a box's width and height that is measured, at its centre. */
  coreShare: 0.6,
  minKnownShare: 0.4,
  nearPercentile: 0.2,
  /** The lowest part of a flight of stairs, where its first step is. */
  firstStepShare: 0.25,
  /** A thing ahead that is this much nearer than the most prominent one leads. */
  nearerByM: 0.5,
  /** A distance that would make a thing smaller than this is wrong. */
  leastSizeM: {
    person: 0.5,
    bicycle: 0.8,
    motorcycle: 0.9,
    door: 0.9,
    car: 1.2,
    truck: 1.6,
    bus: 2.4,
    train: 2.4,
  } as Partial<Record<Label, number>>,
  /** Unless it spans this much of the frame, and so may not all be in it. */
  fillsFrameShare: 0.9,
};
