// One run of VisionCamera's session. Each feed has a new one: on Android a
// session never starts again once its activity has been destroyed.
import {
  VisionCamera,
  type CameraController,
  type CameraDevice,
  type CameraPreviewOutput,
  type CameraSession,
  type ListenerSubscription,
} from 'react-native-vision-camera';

import type { DepthStream, PictureStream } from './streams';

export interface Rig {
  device: CameraDevice;
  pictures: PictureStream;
  depths: DepthStream | null;
}

export class Session {
  private controller: CameraController | null = null;
  private torchLit = false;

  private constructor(
    readonly rig: Rig,
    private readonly session: CameraSession,
    private readonly errors: ListenerSubscription,
  ) {}

  static async create(rig: Rig, onError: (error: Error) => void) {
    const session = await VisionCamera.createCameraSession(false);
    return new Session(rig, session, session.addOnErrorListener(onError));
  }

  /** Starts the camera, or changes its preview while it runs. */
  async run(preview: CameraPreviewOutput | null): Promise<void> {
    const { device, pictures, depths } = this.rig;
    const outputs = [pictures.output, depths?.output, preview].flatMap(
      output => (output ? [{ output, mirrorMode: 'off' as const }] : []),
    );
    const constraints = [
      { resolutionBias: pictures.output },
      { fps: pictures.fps },
      // Stabilising delays frames and crops the field of view.
      { videoStabilizationMode: 'off' as const },
      { previewStabilizationMode: 'off' as const },
    ];
    [this.controller] = await this.session.configure(
      [{ input: device, outputs, constraints }],
      { allowHapticsAndSystemSoundsPlayback: true },
    );
    await this.session.start();
  }

  async lightTorch(): Promise<void> {
    this.torchLit = true;
    await this.controller?.setTorchMode('on');
  }

  async end(): Promise<void> {
    this.errors.remove();
    if (this.torchLit) {
      // Android refuses this once the camera has stopped, with the torch out.
      this.controller?.setTorchMode('off').catch(() => undefined);
    }
    try {
      await this.session.stop();
      // iOS lets an output join the next session only after it has left this.
      await this.session.configure([]);
    } finally {
      this.session.dispose();
    }
  }
}
