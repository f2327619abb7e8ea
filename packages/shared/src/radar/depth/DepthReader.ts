// From a frame's depth, sensed or estimated, to its reading.
import { clamp, mean, toDegrees } from '../../helpers/numbers';
import type { Observable } from '../../helpers/Store';
import type { DepthGrid, Frame, Picture, Size } from '../../services';
import type { Settings } from '../../settings/records';
import { DEPTH_OUTPUT } from '../depthModelShape';
import { lensOf } from '../geometry/lens';
import { ObstacleFinder } from '../geometry/ObstacleFinder';
import { ScaleKeeper } from '../motion/ScaleKeeper';
import { Steadier } from '../motion/Steadier';
import {
  CAMERA_RANGE_M,
  MIN_CONFIDENCE,
  SENSOR_RANGE_M,
  type RawReading,
  type TimedDistance,
} from '../reading';
import type { DepthEstimate } from './estimateDepth';

const PEOPLE_KEPT_MS = 1000;

export interface Measurement<Reading = RawReading> {
  reading: Reading;
  grid: DepthGrid | null;
}

export function blindReading({ timestampMs, gravity }: Frame): RawReading {
  return {
    timestampMs,
    rawM: null,
    azimuthDeg: 0,
    confidence: 0,
    label: null,
    maxRangeM: CAMERA_RANGE_M,
    pitchDeg: gravity && toDegrees(Math.asin(clamp(gravity.z, -1, 1))),
  };
}

export class DepthReader {
  private readonly finder = new ObstacleFinder();
  private readonly scaleKeeper = new ScaleKeeper();
  private readonly steadier = new Steadier();
  private people: { map: Float32Array; timestampMs: number } | null = null;

  constructor(private readonly settings: Observable<Settings>) {}

  /** Null unless the frame has sensor depth, and it sees enough. */
  fromSensor(frame: Frame): Measurement | null {
    const grid = frame.sensorDepth;
    const sensed = grid && this.read(frame, grid, SENSOR_RANGE_M);
    return sensed && { reading: { ...sensed, confidence: 1 }, grid };
  }

  fromModel(
    frame: Frame,
    picture: Picture,
    estimate: DepthEstimate,
  ): Measurement {
    this.markPeople(frame, estimate);
    const { confidence } = estimate;
    const blind = { ...blindReading(frame), confidence };
    if (!(confidence >= MIN_CONFIDENCE)) {
      return { reading: blind, grid: estimate.grid };
    }
    const { grid, step } = this.scaleKeeper.rescale(estimate, picture, frame);
    const seen = this.read(frame, grid, CAMERA_RANGE_M);
    if (!seen) return { reading: blind, grid };
    const rawM = this.steadier.steady(seen, step);
    return { reading: { ...seen, rawM, confidence }, grid };
  }

  markPeople({ timestampMs }: Frame, { person }: DepthEstimate): void {
    this.people = { map: person, timestampMs };
  }

  private read(
    frame: Frame,
    grid: DepthGrid,
    maxRangeM: number,
  ): (RawReading & TimedDistance) | null {
    const { gravity, timestampMs } = frame;
    const sighting = this.finder.find(
      { grid, lens: lensOf(frame), gravity, timestampMs, maxRangeM },
      this.settings.get().followObstacles,
    );
    if (!sighting) return null;
    const isPerson = this.showsPerson(sighting.cells, grid, timestampMs);
    return {
      ...blindReading(frame),
      rawM: sighting.distanceM,
      azimuthDeg: sighting.azimuthDeg,
      label: isPerson ? 'person' : null,
      maxRangeM,
    };
  }

  private showsPerson(cells: number[], grid: Size, nowMs: number): boolean {
    const { people } = this;
    if (!people || Math.abs(nowMs - people.timestampMs) > PEOPLE_KEPT_MS) {
      return false;
    }
    const chances = cells.map(cell => {
      const across = ((cell % grid.width) + 0.5) / grid.width;
      const down = (Math.floor(cell / grid.width) + 0.5) / grid.height;
      const column = Math.floor(across * DEPTH_OUTPUT.width);
      const row = Math.floor(down * DEPTH_OUTPUT.height);
      return people.map[row * DEPTH_OUTPUT.width + column];
    });
    return mean(chances) > 0.5;
  }
}
