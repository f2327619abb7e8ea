// Shots from a playing video, for the webcam and for video files.
import { pictureOf, plainShot, PREVIEW_SIDE, within } from './pixels';
import type { Shot } from './source';

const LONGEST_SIDE = 1280;

/** Resolves once the first frame is there. */
export async function playVideo(
  from: { src: string } | { srcObject: MediaStream },
): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  await Object.assign(video, { muted: true, loop: true }, from).play();
  return video;
}

export function shootVideo(
  video: HTMLVideoElement,
  needsDetail: boolean,
): Shot {
  const side = needsDetail ? LONGEST_SIDE : PREVIEW_SIDE;
  const size = { width: video.videoWidth, height: video.videoHeight };
  return plainShot(pictureOf(video, within(size, side)));
}
