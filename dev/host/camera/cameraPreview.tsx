// The view of the open camera that Home shows behind its buttons.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import type { CameraPreviewProps } from '@forefeel/mobile/src/services/types';
import { View } from 'react-native';

import { PictureCanvas } from '../PictureCanvas';
import type { HostCamera } from './HostCamera';

export function cameraPreview(camera: HostCamera) {
  return function CameraPreview({ style }: CameraPreviewProps) {
    const isOn = useObservable(camera.isOn);
    return (
      <View style={style}>
        {isOn && (
          <PictureCanvas className="preview" pictures={camera.preview} />
        )}
      </View>
    );
  };
}
