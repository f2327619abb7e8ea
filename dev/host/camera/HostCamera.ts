// The dev host's camera: it films the chosen source, and hands the app the frames
// that it asks for.
import {
  Store,
  type CameraPermission,
  type Clock,
  type Picture,
} from '@forefeel/shared';

import { ManualCamera } from '../../fakes/ManualCamera';
import type { PhoneSystem } from '../standIns/PhoneSystem';
import type { Track } from '../track';
import { plainShot } from './pixels';
import type { Shot, Source } from './source';

const COVERED = plainShot({
  width: 480,
  height: 640,
  rgba: new Uint8Array(new Uint32Array(480 * 640).fill(0xff000000).buffer),
});

export class HostCamera extends ManualCamera {
  readonly source: Store<Source>;
  shot: Shot | null = null;
  readonly preview = new Store<Picture | null>(null);
  /** Whether the app has the camera open. */
  readonly isOn = new Store(false);
  /** Why the last source that was chosen gave no picture. */
  readonly problem = new Store<string | null>(null);
  /** Frames that the app has taken and not released. */
  framesHeld = 0;
  /** The panel shows the scene even while the app is not looking at it. */
  private isWatched = false;
  private isFailing = false;
  private opening: Promise<Source> | null = null;

  constructor(
    source: Source,
    private readonly system: PhoneSystem,
    private readonly track: Track,
  ) {
    super();
    this.source = new Store(source);
    const follow = (access: CameraPermission) => (this.access = access);
    follow(system.permission.get());
    system.permission.subscribe(follow);
  }

  override requestPermission(): Promise<void> {
    return this.system.askForCamera();
  }

  setWatched(isWatched: boolean): void {
    this.isWatched = isWatched;
  }

  /** Keeps the present source if the new one fails, or a later one is chosen. */
  async pointAt(opening: Promise<Source>): Promise<void> {
    this.opening = opening;
    this.problem.set(null);
    try {
      const source = await this.track(opening);
      if (this.opening !== opening) return source.close?.();
      this.source.get().close?.();
      this.source.set(source);
      this.problem.set(null);
    } catch (error) {
      if (this.opening === opening) this.problem.set((error as Error).message);
    }
  }

  /** Shoots one frame after another, no faster than the rate. */
  film(clock: Clock, framesPerSecond: number): void {
    const shootNext = async () => {
      const startedMs = clock.now();
      await this.track(this.shoot(startedMs));
      clock.after(startedMs + 1000 / framesPerSecond - clock.now(), shootNext);
    };
    clock.after(0, shootNext);
  }

  private async shoot(timestampMs: number): Promise<void> {
    this.isOn.set(this.run !== null);
    const shot = await this.look().catch(({ message }: Error) => {
      this.isFailing = true;
      this.problem.set(message);
      return null;
    });
    if (shot && this.isFailing) {
      this.isFailing = false;
      this.problem.set(null);
    }
    this.shot = shot;
    this.preview.set(shot?.preview ?? null);
    if (!shot) return;
    const wasWanted = this.capture(() => ({
      ...shot,
      timestampMs,
      resized: size => this.track(shot.resized(size)),
      release: () => void this.framesHeld--,
    }));
    if (wasWanted) this.framesHeld++;
  }

  private async look(): Promise<Shot | null> {
    const source = this.source.get();
    if (!this.run && (source.switchOff || !this.isWatched)) {
      source.switchOff?.();
      return null;
    }
    if (this.system.switches.lensCovered.get()) return COVERED;
    return source.shoot(
      Boolean(this.run?.waiter && this.run.mode !== 'walking'),
    );
  }
}
