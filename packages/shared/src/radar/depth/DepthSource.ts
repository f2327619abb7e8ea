// Turns each frame into a reading: by the depth sensor when it has an answer,
// and otherwise by the depth model.
import { brightness } from '../../helpers/brightness';
import { clamp, mean, toDegrees } from '../../helpers/numbers';
import type { Observable } from '../../helpers/Store';
import type { LazyModel } from '../../modes/LazyModel';
import type { DepthGrid, Frame, Picture, Size } from '../../services';
import type { Settings } from '../../settings/records';
import { DEPTH_INPUT, DEPTH_OUTPUT } from '../depthModelShape';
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
import { estimateDepth, type DepthEstimate } from './estimateDepth';

/** A depth model gives plausible depth for a black frame. */
const BLACK_BELOW = 6;
// Beside a sensor the model runs only now and then, to mark people.
const PEOPLE_REFRESH_MS = 500;
const PEOPLE_KEPT_MS = 1000;

export interface Measurement<Reading = RawReading> {
  reading: Reading;
  grid: DepthGrid | null;
}

function blindReading({ timestampMs, gravity }: Frame): RawReading {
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

export class DepthSource {
  private readonly finder = new ObstacleFinder();
  private readonly scaleKeeper = new ScaleKeeper();
  private readonly steadier = new Steadier();
  private people: { map: Float32Array; timestampMs: number } | null = null;
  private peopleAskedMs = -Infinity;

  constructor(
    private readonly model: LazyModel,
    private readonly settings: Observable<Settings>,
  ) {}

  async measure(frame: Frame): Promise<Measurement> {
    const { sensorDepth } = frame;
    const sensed = sensorDepth && this.read(frame, sensorDepth, SENSOR_RANGE_M);
    if (sensed) {
      // A model that fails costs a sensor only its "person" label.
      await this.refreshPeople(frame).catch(() => undefined);
      return { reading: { ...sensed, confidence: 1 }, grid: sensorDepth };
    }

    const picture = await frame.resized(DEPTH_INPUT);
    if (!(brightness(picture) >= BLACK_BELOW)) {
      return { reading: blindReading(frame), grid: null };
    }
    const estimate = await this.estimate(frame, picture);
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

  private async estimate(
    frame: Frame,
    picture: Picture,
  ): Promise<DepthEstimate> {
    const { gravity, timestampMs } = frame;
    const lens = lensOf(frame);
    const estimate = await estimateDepth(this.model, picture, lens, gravity);
    this.people = { map: estimate.person, timestampMs };
    return estimate;
  }

  /** Takes the pixels now, and lets the model answer in its own time. */
  private async refreshPeople(frame: Frame): Promise<void> {
    const sinceMs = Math.abs(frame.timestampMs - this.peopleAskedMs);
    if (sinceMs < PEOPLE_REFRESH_MS) return;
    this.peopleAskedMs = frame.timestampMs;
    const picture = await frame.resized(DEPTH_INPUT);
    this.estimate(frame, picture).catch(() => undefined);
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
