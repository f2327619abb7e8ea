// Builds every service of a real phone.
import { systemClock } from '@forefeel/shared';
import { AccessibilityInfo } from 'react-native';

import { CameraPreview } from './camera/CameraPreview';
import { GravitySensor } from './camera/GravitySensor';
import { PhoneCamera } from './camera/PhoneCamera';
import { createDevice } from './device';
import { createHaptics } from './haptics';
import { createModelRuntime } from './models/modelRuntime';
import { PhoneTickPlayer } from './sound/PhoneTickPlayer';
import { PhoneSpeaker } from './speech/PhoneSpeaker';
import { createScreenReader } from './speech/screenReader';
import { storage } from './storage';
import { createTextEngine } from './textEngine';
import type { AppServices } from './types';

// React Native has this global but no type for it.
declare const performance: { now(): number };

export function createPhone(
  clock = systemClock({ performance, setTimeout, clearTimeout }),
) {
  const camera = new PhoneCamera(clock);
  const tickPlayer = new PhoneTickPlayer();
  const device = createDevice(clock, tickPlayer);
  const speaker = new PhoneSpeaker(device.language);
  const services: AppServices = {
    clock,
    camera,
    device,
    speaker,
    storage,
    tickPlayer,
    haptics: createHaptics(clock),
    models: createModelRuntime(clock),
    screenReader: createScreenReader(device, speaker),
    textEngine: createTextEngine(),
    CameraPreview: props => <CameraPreview camera={camera} {...props} />,
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
  return {
    services,
    /** Mounted beside App, because gravity is offered only as a hook. */
    Sensors: () => <GravitySensor camera={camera} />,
  };
}
