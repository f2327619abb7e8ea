// From a frame to its description, through the bundled models.
import type { Scope } from '../helpers/Scope';
import { LazyModel } from '../modes/LazyModel';
import { estimateDepth } from '../radar/depth/estimateDepth';
import { DEPTH_INPUT } from '../radar/depthModelShape';
import { lensOf, type Lens } from '../radar/geometry/lens';
import { CAMERA_RANGE_M, SENSOR_RANGE_M } from '../radar/reading';
import type { Frame, ModelName, ModelRuntime, Picture } from '../services';
import { detect } from './detector/detect';
import { fittedSize } from './detector/letterbox';
import type { Depth } from './distance';
import { glanceAt, SIGNATURE_INPUT, type Glance } from './glance';
import { DISTANCE } from './tuning';
import { FLAW_NOTICES } from './wording/notices';
import { putIntoWords, type Wording } from './wording/sentences';

export type Scene = Glance & Wording;

/** All that is needed of a frame, so the camera has it back before slow work. */
interface Snapshot extends Pick<Frame, 'gravity' | 'sensorDepth'> {
  pictures: Record<ModelName, Picture>;
  lens: Lens;
}

export async function snapshotOf(frame: Frame): Promise<Snapshot> {
  const sizes = [SIGNATURE_INPUT, fittedSize(frame), DEPTH_INPUT];
  const [signature, detector, depth] = await Promise.all(
    sizes.map(size => frame.resized(size)),
  );
  return {
    pictures: { signature, detector, depth },
    lens: lensOf(frame),
    gravity: frame.gravity,
    sensorDepth: frame.sensorDepth,
  };
}

export class SceneDescriber {
  private readonly detector: LazyModel;
  private readonly signature: LazyModel;

  /** Its own two models give their memory back when `owner` closes. */
  constructor(
    runtime: ModelRuntime,
    private readonly depthModel: LazyModel,
    owner: Scope,
  ) {
    this.detector = new LazyModel(runtime, 'detector', owner);
    this.signature = new LazyModel(runtime, 'signature', owner);
  }

  preload(): void {
    this.signature.preload();
    this.detector.preload();
  }

  async glance(frame: Frame): Promise<Glance> {
    return glanceAt(this.signature, await frame.resized(SIGNATURE_INPUT));
  }

  async describe(snapshot: Snapshot): Promise<Scene> {
    const glance = await glanceAt(this.signature, snapshot.pictures.signature);
    if (glance.flaw) {
      return { ...glance, text: FLAW_NOTICES[glance.flaw], things: [] };
    }
    const [depth, sightings] = await Promise.all([
      // A depth model that fails costs the description only its distance.
      this.measureDepth(snapshot).catch(() => null),
      detect(this.detector, snapshot.pictures.detector),
    ]);
    return { ...glance, ...putIntoWords(sightings, depth) };
  }

  private async measureDepth(snapshot: Snapshot): Promise<Depth | null> {
    const { gravity, lens, pictures, sensorDepth } = snapshot;
    if (sensorDepth)
      return { grid: sensorDepth, lens, maxRangeM: SENSOR_RANGE_M };
    const { grid, confidence } = await estimateDepth(
      this.depthModel,
      pictures.depth,
      lens,
      gravity,
    );
    return confidence >= DISTANCE.minConfidence
      ? { grid, lens, maxRangeM: CAMERA_RANGE_M }
      : null;
  }
}
