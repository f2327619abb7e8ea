// The back camera, through react-native-vision-camera. Walking uses LiDAR where
// an iPhone has it; the library's depth on Android is unfinished.
import {
  Store,
  Turns,
  type Camera,
  type CameraFeed,
  type CameraPermission,
  type Clock,
  type Mode,
  type Vector,
} from '@forefeel/shared';
import {
  VisionCamera,
  type CameraPreviewOutput,
} from 'react-native-vision-camera';

import { PhoneFeed } from './PhoneFeed';
import type { Rig } from './Session';
import { DepthStream, PictureStream } from './streams';
import { cameraGravity } from './upright';

/** A feed that closes sooner with no frame was only left early. */
const STALLED_AFTER_MS = 3000;

export class PhoneCamera implements Camera {
  readonly inUse = new Store(false);
  /** Set while a preview is mounted. */
  readonly preview = new Store<CameraPreviewOutput | null>(null);
  /** Set while the gravity sensor runs. */
  readonly gravitySensor = new Store<{ get(): Vector } | null>(null);
  private readonly turns = new Turns();
  private readonly pictures: Partial<Record<Mode, PictureStream>> = {};
  private depths: DepthStream | null = null;
  private refused = false;
  private skipLidar = false;

  constructor(private readonly clock: Clock) {}

  permission(): CameraPermission {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') return 'granted';
    // After a first refusal Android still says that it is not determined.
    return status === 'not-determined' && !this.refused ? 'unasked' : 'denied';
  }

  async requestPermission(): Promise<void> {
    this.refused = !(await VisionCamera.requestCameraPermission());
  }

  open(mode: Mode): CameraFeed {
    const openedMs = this.clock.now();
    const wantsLidar = mode === 'walking' && !this.skipLidar;
    this.inUse.set(true);
    return new PhoneFeed({
      turns: this.turns,
      preview: this.preview,
      chooseRig: () => this.chooseRig(mode, wantsLidar),
      gravity: () => {
        const sensor = this.gravitySensor.get();
        return sensor && cameraGravity(sensor.get());
      },
      onClose: ({ failed, gaveFrames }) => {
        const waited = this.clock.now() - openedMs >= STALLED_AFTER_MS;
        // If the LiDAR camera will not run, the next try is the ordinary one.
        this.skipLidar = wantsLidar && (failed || (waited && !gaveFrames));
        this.inUse.set(false);
      },
    });
  }

  private async chooseRig(mode: Mode, wantsLidar: boolean): Promise<Rig> {
    const cameras = await VisionCamera.createDeviceFactory();
    const pictures = (this.pictures[mode] ??= new PictureStream(mode));
    const lidar =
      wantsLidar &&
      cameras.cameraDevices.find(({ type }) => type === 'lidar-depth');
    if (lidar) {
      this.depths ??= new DepthStream();
      return { device: lidar, pictures, depths: this.depths };
    }
    const device = cameras.getDefaultCamera('back');
    if (!device) throw new Error('This phone has no back camera');
    return { device, pictures, depths: null };
  }
}
