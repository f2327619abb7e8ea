// One capture as the core wants it: upright, with its lens, gravity and depth.
import {
  toDegrees,
  type DepthGrid,
  type Frame,
  type Picture,
  type Size,
  type Vector,
} from '@forefeel/shared';
import { thumbHashToBase64String, type Image } from 'react-native-nitro-image';

import { depthGrid } from './depthGrid';
import {
  imageToResize,
  toPicture,
  trueColourImage,
  withImage,
  withResized,
  withTurned,
} from './images';
import { turnedSize, turnedVector, turnsToUpright } from './upright';
import type { Capture, PictureCapture } from './worklets';

const JPEG_QUALITY = 90;

export class PhoneFrame implements Frame {
  readonly width: number;
  readonly height: number;
  readonly timestampMs: number;
  readonly horizontalFovDeg: number | null;
  readonly gravity: Vector | null;
  readonly sensorDepth: DepthGrid | null;
  private readonly turns: number;
  private picture: PictureCapture | null;
  /** Made only when pixels are asked for, which beside LiDAR is seldom. */
  private image: Promise<Image> | null = null;
  private readonly work: Promise<unknown>[] = [];

  constructor(
    picture: PictureCapture,
    gravity: Vector | null,
    depth: Capture | null,
  ) {
    if (picture.orientation !== 'up') {
      throw new Error('The camera did not turn its picture to portrait');
    }
    const turns = turnsToUpright(gravity);
    const { width, height } = turnedSize(picture, turns);
    this.picture = picture;
    this.turns = turns;
    this.width = width;
    this.height = height;
    this.timestampMs = picture.timestampMs;
    this.horizontalFovDeg = picture.focalLengthPx
      ? 2 * toDegrees(Math.atan(width / 2 / picture.focalLengthPx))
      : null;
    this.gravity = gravity && turnedVector(gravity, turns);
    this.sensorDepth = depth && depthGrid(depth, turns);
  }

  async resized(size: Size): Promise<Picture> {
    const picture = this.held();
    this.image ??= imageToResize(picture);
    const raw = this.image.then(image =>
      withResized(image, turnedSize(size, this.turns), small =>
        withTurned(small, this.turns, upright => upright.toRawPixelDataAsync()),
      ),
    );
    this.work.push(raw);
    return toPicture(await raw, picture.blueFirst);
  }

  /** The whole frame, turned clockwise, for the text recogniser. */
  async jpegBase64(quarterTurns: number): Promise<string> {
    const { buffer } = await withImage(trueColourImage(this.held()), image =>
      withTurned(image, this.turns + quarterTurns, turned =>
        turned.toEncodedImageDataAsync('jpg', JPEG_QUALITY),
      ),
    );
    // Despite its name, this is a plain native base64 encoder.
    return thumbHashToBase64String(buffer);
  }

  /** Waits for native work: on Android, freeing a bitmap in use can crash. */
  release(): void {
    const { image } = this;
    this.picture = null;
    this.image = null;
    Promise.allSettled(this.work.splice(0))
      .then(async () => (await image)?.dispose())
      .catch(() => undefined);
  }

  private held(): PictureCapture {
    if (!this.picture) throw new Error('The frame has been released');
    return this.picture;
  }
}
