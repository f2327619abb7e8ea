// From a depth grid to the one obstacle that the radar reports.
import { clamp, mean, toDegrees } from '../../helpers/numbers';
import type { DepthGrid, Vector } from '../../services';
import { readBeam, type Obstacle } from './beam';
import { findFloor, likelyDropM, MIN_DROP_M } from './floor';
import { Follower } from './Follower';
import type { Lens } from './lens';
import { LEVEL_DOWN, type Plane } from './plane';
import { sceneOf, type Scene } from './scene';

const MAX_AZIMUTH_DEG = 30;
/** Without gravity, how long the last floor still says which way is down. */
const TILT_KEPT_MS = 3000;

export interface DepthView {
  grid: DepthGrid;
  lens: Lens;
  gravity: Vector | null;
  timestampMs: number;
  maxRangeM: number;
}

export interface Sighting extends Obstacle {
  azimuthDeg: number;
}

export class ObstacleFinder {
  private readonly follower = new Follower();
  private lastFloor: (Plane & { timestampMs: number }) | null = null;

  /** The nearest thing ahead, at any distance; null if too little is seen. */
  find(view: DepthView, followObstacles: boolean): Sighting | null {
    const { gravity, timestampMs, maxRangeM } = view;
    const scene = sceneOf(view.grid, view.lens);
    const floor = findFloor(scene, gravity);
    if (floor) this.lastFloor = { ...floor, timestampMs };
    const inBeam = readBeam(scene, floor, maxRangeM);
    if (!inBeam) return null;

    const ground = followObstacles
      ? (floor ?? this.likelyGround(view, scene))
      : null;
    const found = inBeam.distanceM <= maxRangeM ? inBeam : null;
    const followed =
      ground && this.follower.follow(scene, ground, found, timestampMs);
    const nearest =
      followed && followed.distanceM < inBeam.distanceM ? followed : inBeam;

    const slope = mean(
      nearest.cells.map(cell => scene.columnSlopes[cell % scene.width]),
    );
    const azimuthDeg = toDegrees(Math.atan(slope));
    return {
      ...nearest,
      azimuthDeg: clamp(azimuthDeg, -MAX_AZIMUTH_DEG, MAX_AZIMUTH_DEG),
    };
  }

  /** Where the floor should be while furniture hides it. It frees no cell. */
  private likelyGround(view: DepthView, scene: Scene): Plane {
    const remembered = this.rememberedFloor(view);
    return remembered
      ? { down: remembered.down, dropM: likelyDropM(scene, remembered) }
      : { down: view.gravity ?? LEVEL_DOWN, dropM: MIN_DROP_M };
  }

  private rememberedFloor({ gravity, timestampMs }: DepthView): Plane | null {
    const { lastFloor } = this;
    if (!lastFloor) return null;
    if (gravity) return { down: gravity, dropM: lastFloor.dropM };
    const ageMs = Math.abs(timestampMs - lastFloor.timestampMs);
    return ageMs <= TILT_KEPT_MS ? lastFloor : null;
  }
}
