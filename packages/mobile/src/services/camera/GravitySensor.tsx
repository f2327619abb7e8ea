// Runs the gravity sensor for the camera, and only while that is in use.
import { useEffect, useSyncExternalStore } from 'react';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';

import type { PhoneCamera } from './PhoneCamera';

const INTERVAL_MS = 20;

interface Props {
  camera: PhoneCamera;
}

function RunningSensor({ camera }: Props) {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, {
    interval: INTERVAL_MS,
    adjustToInterfaceOrientation: false,
  });
  useEffect(() => {
    camera.gravitySensor.set(sensor);
    return () => camera.gravitySensor.set(null);
  }, [camera, sensor]);
  return null;
}

export function GravitySensor({ camera }: Props) {
  const inUse = useSyncExternalStore(camera.inUse.subscribe, camera.inUse.get);
  return inUse ? <RunningSensor camera={camera} /> : null;
}
