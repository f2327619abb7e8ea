// Turns each frame into a reading: by the depth sensor when it has an answer,
// and otherwise by the depth model.
import { brightness } from '../../helpers/brightness';
import type { Observable } from '../../helpers/Store';
import type { LazyModel } from '../../modes/LazyModel';
import type { Frame, Picture } from '../../services';
import type { Settings } from '../../settings/records';
import { DEPTH_INPUT } from '../depthModelShape';
import { lensOf } from '../geometry/lens';
import { blindReading, DepthReader, type Measurement } from './DepthReader';
import { estimateDepth, type DepthEstimate } from './estimateDepth';

/** A depth model gives plausible depth for a black frame. */
const BLACK_BELOW = 6;
/** Beside a sensor the model runs only now and then, to mark people. */
const PEOPLE_REFRESH_MS = 500;

export class DepthSource {
  private readonly reader: DepthReader;
  private peopleAskedMs = -Infinity;

  constructor(
    private readonly model: LazyModel,
    settings: Observable<Settings>,
  ) {
    this.reader = new DepthReader(settings);
  }

  async measure(frame: Frame): Promise<Measurement> {
    const sensed = this.reader.fromSensor(frame);
    if (sensed) {
      // A model that fails costs a sensor only its "person" label.
      await this.refreshPeople(frame).catch(() => undefined);
      return sensed;
    }

    const picture = await frame.resized(DEPTH_INPUT);
    if (!(brightness(picture) >= BLACK_BELOW)) {
      return { reading: blindReading(frame), grid: null };
    }
    const estimate = await this.estimate(frame, picture);
    return this.reader.fromModel(frame, picture, estimate);
  }

  private estimate(frame: Frame, picture: Picture): Promise<DepthEstimate> {
    return estimateDepth(this.model, picture, lensOf(frame), frame.gravity);
  }

  /** Takes the pixels now, and lets the model answer in its own time. */
  private async refreshPeople(frame: Frame): Promise<void> {
    const sinceMs = Math.abs(frame.timestampMs - this.peopleAskedMs);
    if (sinceMs < PEOPLE_REFRESH_MS) return;
    this.peopleAskedMs = frame.timestampMs;
    const picture = await frame.resized(DEPTH_INPUT);
    this.estimate(frame, picture)
      .then(estimate => this.reader.markPeople(frame, estimate))
      .catch(() => undefined);
  }
}
