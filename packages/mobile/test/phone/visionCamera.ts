// react-native-vision-camera's sessions, with the refusals that its source has.
import { useState } from 'react';
import type * as Library from 'react-native-vision-camera';

import { captureDepth, captureFrame } from './cameraBuffers';
import { hybrid, partOf, sleep, world } from './world';

const START_MS = 100;

export const camera = {
  /** Null while no session is running. */
  connection: null as Library.CameraSessionConnection | null,
  config: undefined as Library.CameraSessionConfiguration | undefined,
  torch: false,
  raise: (error: Error): void => errorListeners.forEach(tell => tell(error)),
  faults: {
    refusedDevice: null as Library.DeviceType | null,
    stalledDevice: null as Library.DeviceType | null,
    depthSilent: false,
    unreadableFrames: false,
    cannotRotate: false,
  },
};

const errorListeners = new Set<(error: Error) => void>();
const deliveries = new Map<Library.CameraOutput, () => void>();
const sessionsOfOutputs = new Map<Library.CameraOutput, symbol>();

const deviceOf = (type: Library.DeviceType) =>
  partOf<Library.CameraDevice>({ id: type, type, position: 'back' });

function createSession(): Library.CameraSession {
  const self = Symbol();
  let connection: Library.CameraSessionConnection | undefined;
  let streaming = false;
  let cancelFrame = () => {};
  const deviceType = () => (connection?.input as Library.CameraDevice)?.type;

  function stream(): void {
    const rate = connection?.constraints.find(wish => 'fps' in wish);
    cancelFrame = world.clock.after(1000 / (rate?.fps ?? 30), stream);
    streaming = deviceType() !== camera.faults.stalledDevice;
    if (!streaming) return;
    connection?.outputs.forEach(({ output }) => deliveries.get(output)?.());
  }

  const controller = partOf<Library.CameraController>({
    async setTorchMode(mode) {
      if (!streaming) throw new Error('Camera is not active.');
      camera.torch = mode === 'on';
    },
  });

  return hybrid<Library.CameraSession>('session', {
    async configure([next], config) {
      connection?.outputs.forEach(({ output }) =>
        sessionsOfOutputs.delete(output),
      );
      connection = next;
      if (!next) return [];
      for (const { output } of next.outputs) {
        if (sessionsOfOutputs.has(output)) throw new Error('Already connected');
        sessionsOfOutputs.set(output, self);
      }
      if (world.permission !== 'authorized') throw new Error('No permission');
      if (deviceType() === camera.faults.refusedDevice) {
        throw new Error('The device has no format for these outputs');
      }
      camera.config = config;
      return [controller];
    },
    async start() {
      camera.connection = connection ?? null;
      cancelFrame();
      cancelFrame = world.clock.after(START_MS, stream);
    },
    async stop() {
      cancelFrame();
      streaming = false;
      await sleep(START_MS / 2);
      camera.connection = null;
    },
    addOnErrorListener(listener) {
      errorListeners.add(listener);
      return { remove: () => void errorListeners.delete(listener) };
    },
  });
}

export const VisionCamera = partOf<Library.CameraFactory>({
  get cameraPermissionStatus() {
    return world.permission;
  },
  async requestCameraPermission() {
    const refusal = world.os === 'ios' ? 'denied' : 'not-determined';
    world.permission = world.grantsPermission ? 'authorized' : refusal;
    return world.grantsPermission;
  },
  createDeviceFactory: async () =>
    partOf<Library.CameraDeviceFactory>({
      cameraDevices: world.cameras.map(deviceOf),
      getDefaultCamera: () => world.cameras.map(deviceOf)[0],
    }),
  createCameraSession: async () => createSession(),
  createFrameOutput({ enablePhysicalBufferRotation }) {
    const { faults } = camera;
    const output: Library.CameraFrameOutput = partOf<typeof output>({
      mediaType: 'video',
      setOnFrameCallback: onFrame =>
        deliveries.set(output, () => {
          const rotated = enablePhysicalBufferRotation && !faults.cannotRotate;
          const frame = captureFrame(rotated);
          if (faults.unreadableFrames) {
            frame.getPlanes = () => {
              throw new Error('Failed to lock PixelBuffer');
            };
          }
          onFrame?.(frame);
        }),
    });
    return output;
  },
  createDepthFrameOutput() {
    const output: Library.CameraDepthFrameOutput = partOf<typeof output>({
      mediaType: 'depth',
      setOnDepthFrameCallback: onDepth =>
        deliveries.set(output, () => {
          if (!camera.faults.depthSilent) onDepth?.(captureDepth());
        }),
    });
    return output;
  },
});

export const CommonResolutions = partOf<typeof Library.CommonResolutions>({
  VGA_4_3: { width: 480, height: 640 },
  HD_4_3: { width: 768, height: 1024 },
  FHD_4_3: { width: 1440, height: 1920 },
});

export const usePreviewOutput: typeof Library.usePreviewOutput = () =>
  useState(() => partOf<Library.CameraPreviewOutput>({}))[0];

export const NativePreviewView = 'PreviewView';
