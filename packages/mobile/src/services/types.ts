// What App is handed: the core's services, and a view of the open camera.
import type { Services } from '@forefeel/shared';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraPreviewProps {
  style?: StyleProp<ViewStyle>;
}

export interface AppServices extends Services {
  /** Shows the open feed. The camera works whether or not it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
