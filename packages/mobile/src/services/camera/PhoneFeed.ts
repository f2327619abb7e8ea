// A mode's feed of frames: starts a session, and answers the core from it.
import {
  toRadians,
  type CameraFeed,
  type Cancel,
  type Frame,
  type Observable,
  type Turns,
  type Vector,
} from '@forefeel/shared';
import type { CameraPreviewOutput } from 'react-native-vision-camera';

import NativeForefeel from '../native/NativeForefeel';
import { PhoneFrame } from './PhoneFrame';
import { Session, type Rig } from './Session';
import type { PictureCapture } from './worklets';

interface FeedParts {
  /** Shared by all feeds, so that one has ended before the next starts. */
  turns: Turns;
  preview: Observable<CameraPreviewOutput | null>;
  chooseRig(): Promise<Rig>;
  gravity(): Vector | null;
  onClose(outcome: { failed: boolean; gaveFrames: boolean }): void;
}

export class PhoneFeed implements CameraFeed {
  private readonly started: Promise<Session>;
  private readonly forgetPreview: Cancel;
  private session: Session | null = null;
  private ending: Error | null = null;
  private longSideFovDeg = 0;
  private lastTimestampMs: number | null = null;
  private halfRate = false;
  private onFirstFrame: (() => void) | null = null;

  constructor(private readonly parts: FeedParts) {
    const { turns, preview } = parts;
    const fail = (error: Error) => this.fail(error);
    this.started = turns.take(() => this.start());
    this.started.catch(fail);
    this.forgetPreview = preview.subscribe(() => {
      if (this.session) turns.take(() => this.run()).catch(fail);
    });
  }

  async next(): Promise<Frame> {
    const { pictures, depths } = (await this.started).rig;
    if (this.ending) throw this.ending;
    // Changing the camera's rate would restart it, so frames are skipped.
    const picture = await pictures.next(
      this.halfRate && this.lastTimestampMs !== null
        ? this.lastTimestampMs + 1.5 * (1000 / pictures.fps)
        : -Infinity,
    );
    this.lastTimestampMs = picture.timestampMs;
    this.onFirstFrame?.();
    return new PhoneFrame(
      { ...picture, focalLengthPx: this.focalLengthPx(picture) },
      this.parts.gravity(),
      depths?.at(picture.timestampMs) ?? null,
    );
  }

  setHalfRate(halved: boolean): void {
    this.halfRate = halved;
  }

  /** A torch lights only on a running camera, of which a frame is the proof. */
  async lightTorch(): Promise<void> {
    const session = await this.started;
    if (this.lastTimestampMs === null) {
      await new Promise<void>(resolve => (this.onFirstFrame = resolve));
    }
    if (this.ending) throw this.ending;
    await session.lightTorch();
  }

  close(): void {
    this.parts.onClose({
      failed: this.ending !== null,
      gaveFrames: this.lastTimestampMs !== null,
    });
    this.forgetPreview();
    this.fail(new Error('The camera was closed'));
    void this.parts.turns.take(() => this.session?.end());
  }

  private async start(): Promise<Session> {
    const rig = await this.parts.chooseRig();
    this.session = await Session.create(rig, error => this.fail(error));
    await this.run();
    const fieldOfView = NativeForefeel.fieldOfViewDeg(rig.device.id);
    this.longSideFovDeg = await fieldOfView.catch(() => 0);
    return this.session;
  }

  private async run(): Promise<void> {
    // A swipe may pass through a mode before its camera has had time to start.
    if (this.ending) throw this.ending;
    await this.session?.run(this.parts.preview.get());
  }

  private fail(error: Error): void {
    this.ending ??= error;
    this.session?.rig.pictures.fail(error);
  }

  private focalLengthPx({ focalLengthPx, width, height }: PictureCapture) {
    if (focalLengthPx || !this.longSideFovDeg) return focalLengthPx;
    const tanHalfFov = Math.tan(toRadians(this.longSideFovDeg) / 2);
    return Math.max(width, height) / 2 / tanHalfFov;
  }
}
