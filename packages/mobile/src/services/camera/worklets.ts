// All that runs on the camera's own threads. It only copies buffers out; the
// rest is ordinary code. A worklet can call no function that is not one too.
import type { Size } from '@forefeel/shared';
import type {
  CameraOrientation,
  Depth,
  Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

/** Four bytes a pixel, in rows that may be padded. */
export interface Capture extends Size {
  buffer: ArrayBuffer;
  bytesPerRow: number;
  orientation: CameraOrientation;
  timestampMs: number;
}

export interface PictureCapture extends Capture {
  blueFirst: boolean;
  /** Only iOS gives this. */
  focalLengthPx: number | undefined;
}

interface PictureLink {
  /** The earliest timestamp that is wanted; infinite while none is. */
  wantedFromMs: Synchronizable<number>;
  msPerTimestampUnit: number;
  onPicture(picture: PictureCapture): void;
  onFault(message: string): void;
}

export function pictureWorklet(link: PictureLink): (frame: Frame) => void {
  const { wantedFromMs, msPerTimestampUnit, onPicture, onFault } = link;
  return frame => {
    'worklet';
    try {
      const timestampMs = frame.timestamp * msPerTimestampUnit;
      if (timestampMs < wantedFromMs.getBlocking()) return;
      wantedFromMs.setBlocking(Infinity);
      // Android gives one plane. Its frame's own buffer would stay locked until
      // it is collected, long after the camera wants it back.
      const pixels = frame.getPlanes()[0] ?? frame;
      scheduleOnRN(onPicture, {
        buffer: pixels.getPixelBuffer(),
        width: frame.width,
        height: frame.height,
        bytesPerRow: pixels.bytesPerRow,
        orientation: frame.orientation,
        timestampMs,
        blueFirst: frame.pixelFormat === 'rgb-bgra-8-bit',
        focalLengthPx: frame.cameraIntrinsicMatrix?.[0],
      });
    } catch (error) {
      // The library would only log it.
      scheduleOnRN(onFault, String(error));
    } finally {
      frame.dispose();
    }
  };
}

/** Depth that fails is simply not sent, and the model takes over. */
export function depthWorklet(
  onDepth: (metres: Capture) => void,
  msPerTimestampUnit: number,
): (depth: Depth) => void {
  return depth => {
    'worklet';
    let metres: Depth | undefined;
    try {
      if (depth.depthDataAccuracy !== 'absolute') return;
      metres = depth.convert('depth-32-bit');
      scheduleOnRN(onDepth, {
        buffer: metres.getDepthData(),
        width: metres.width,
        height: metres.height,
        bytesPerRow: metres.bytesPerRow,
        orientation: metres.orientation,
        timestampMs: metres.timestamp * msPerTimestampUnit,
      });
    } finally {
      metres?.dispose();
      depth.dispose();
    }
  };
}
