// Our own native module, and the libraries of which we use a call or two.
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import { useEffect } from 'react';
import type * as DeviceInfo from 'react-native-device-info';
import type { AnimatedSensor, Value3D } from 'react-native-reanimated';

import type {
  NativeTextLine,
  Spec,
} from '../../src/services/native/NativeForefeel';
import { LONG_SIDE_FOV_DEG } from './cameraBuffers';
import { encoded, type Bitmap } from './nitroImage';
import { partOf, world } from './world';

export const system = {
  awake: false,
  sensingGravity: false,
  stored: new Map<string, string>(),
  textInView: [] as NativeTextLine[],
  recognised: [] as { picture?: Bitmap; script: string }[],
};

export const Forefeel: Spec = {
  async readText(jpegBase64, script) {
    system.recognised.push({ picture: encoded.get(jpegBase64), script });
    return system.textInView;
  },
  thermalState: async () => world.thermalState,
  fieldOfViewDeg: async () => LONG_SIDE_FOV_DEG,
};

export const asyncStorage = partOf<AsyncStorage>({
  getItem: async key => system.stored.get(key) ?? null,
  setItem: async (key, value) => void system.stored.set(key, value),
});

export const deviceInfo = partOf<typeof DeviceInfo>({
  isHeadphonesConnected: async () => world.headphones,
});

export const keepAwake = partOf<typeof KeepAwake>({
  activateKeepAwake: () => void (system.awake = true),
  deactivateKeepAwake: () => void (system.awake = false),
});

const gravity = partOf<AnimatedSensor<Value3D>>({
  sensor: partOf<AnimatedSensor<Value3D>['sensor']>({
    get: () => ({ ...world.gravity, interfaceOrientation: 0 }),
  }),
});

export const reanimated = {
  SensorType: { GRAVITY: 3 },
  useAnimatedSensor(type: number) {
    useEffect(() => {
      system.sensingGravity = type === reanimated.SensorType.GRAVITY;
      return () => void (system.sensingGravity = false);
    }, [type]);
    return gravity;
  },
};
