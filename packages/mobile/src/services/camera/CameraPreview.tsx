// Shows what the camera sees. Its output joins the session only while it is
// mounted: Android gives no frames while it waits on a view that has gone.
import { useEffect } from 'react';
import {
  NativePreviewView,
  usePreviewOutput,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../types';
import type { PhoneCamera } from './PhoneCamera';

interface Props extends CameraPreviewProps {
  camera: PhoneCamera;
}

export function CameraPreview({ camera, style }: Props) {
  const output = usePreviewOutput();
  useEffect(() => {
    camera.preview.set(output);
    return () => camera.preview.set(null);
  }, [camera, output]);

  return (
    <NativePreviewView
      previewOutput={output}
      resizeMode="cover"
      // Android's other mode ignores opacity and clipping.
      implementationMode="compatible"
      style={style}
    />
  );
}
