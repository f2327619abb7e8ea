// What the camera can be pointed at: the built-in walk, the webcam or a file.
import type { Frame, Picture } from '@forefeel/shared';

export interface Shot extends Omit<Frame, 'timestampMs' | 'release'> {
  preview: Picture;
  /** Known only in the built-in walk. */
  trueDistanceM: number | null;
}

export interface Source {
  kind: 'walk' | 'webcam' | 'file';
  name: string;
  /** Rejects with a message for the visitor when there is no picture. */
  shoot(needsDetail: boolean): Promise<Shot>;
  /** A source that has this is on only while the app has its camera open. */
  switchOff?(): void;
  close?(): void;
}
