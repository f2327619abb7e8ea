// A photo or video from disk as a camera. The browser decodes it; this names the
// cause when it cannot.
import { MAX_MEGAPIXELS } from '../../runtime/imageLimits';
import { pictureOf, plainShot, within } from './pixels';
import type { Source } from './source';
import { playVideo, shootVideo } from './video';

const LONGEST_SIDE = 2048;
const DAMAGED = 'it is cut off or damaged';
const NOT_A_PICTURE =
  'it is not a JPEG, PNG, WebP, AVIF or GIF picture, or its start is damaged';
const NOT_A_VIDEO =
  'it is cut off, or not a video that this browser plays (try MP4 or WebM)';

function refuse(file: File, cause: string): never {
  throw new Error(`Can't open ${file.name}: ${cause}.`);
}

/** Loading an image element reads its header and decodes nothing yet. */
async function megapixelsOf(file: File): Promise<number> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  await new Promise(resolve => (image.onload = image.onerror = resolve));
  URL.revokeObjectURL(image.src);
  return (image.naturalWidth * image.naturalHeight) / 1e6;
}

async function openPhoto(file: File): Promise<Source> {
  const megapixels = await megapixelsOf(file);
  if (megapixels === 0) refuse(file, NOT_A_PICTURE);
  if (megapixels > MAX_MEGAPIXELS) {
    refuse(file, `it is over the limit of ${MAX_MEGAPIXELS} megapixels`);
  }
  const image = await createImageBitmap(file).catch(() =>
    refuse(file, DAMAGED),
  );
  const shot = plainShot(pictureOf(image, within(image, LONGEST_SIDE)));
  image.close();
  return { kind: 'file', name: file.name, shoot: async () => shot };
}

async function openVideo(file: File): Promise<Source> {
  const src = URL.createObjectURL(file);
  const video = await playVideo({ src }).catch(() => null);
  const close = () => {
    video?.pause();
    URL.revokeObjectURL(src);
  };
  if (!video?.videoWidth) {
    close();
    refuse(file, NOT_A_VIDEO);
  }
  return {
    kind: 'file',
    name: file.name,
    shoot: async needsDetail =>
      video.error ? refuse(file, DAMAGED) : shootVideo(video, needsDetail),
    close,
  };
}

export async function openFile(file: File): Promise<Source> {
  if (file.size === 0) refuse(file, 'it is empty');
  return file.type.startsWith('video/') ? openVideo(file) : openPhoto(file);
}
