// The view of the open camera that Home shows behind its buttons.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import type { CameraPreviewProps } from '@forefeel/mobile/src/services/types';
import { View } from 'react-native';

import { PictureCanvas } from '../PictureCanvas';
import type { HostCamera } from './HostCamera';

export function cameraPreview(camera: HostCamera) {
  return function CameraPreview({ style }: CameraPreviewProps) {
    const isOn = useObservable(camera.isOn);
    const shot = useObservable(camera.shot);
    return (
      <View style={style}>
        {isOn && shot && (
          <PictureCanvas className="preview" picture={shot.preview} />
        )}
      </View>
    );
  };
}
