// What App is handed: the core's services, and the two that only screens use.
import type { Services } from '@forefeel/shared';
import type { ComponentType } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface CameraPreviewProps {
  style?: StyleProp<ViewStyle>;
}

export interface AppServices extends Services {
  /** Shows the open feed. The camera works whether or not it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Moves the screen reader's focus to a mounted view. */
  moveFocus(view: View): void;
}
