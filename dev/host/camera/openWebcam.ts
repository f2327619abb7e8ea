// The webcam as a camera. Its light is on only while the app is looking.
import type { Source } from './source';
import { playVideo, shootVideo } from './video';

const CAUSES: Record<string, string | undefined> = {
  NotAllowedError: 'this page is not allowed to use it',
  NotFoundError: 'none is connected',
  NotReadableError: 'another program is using it',
};

const failure = (cause: string) => new Error(`Can't use the webcam: ${cause}.`);

async function switchOn() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { width: 1280, height: 720, facingMode: 'environment' },
    });
    const [track] = stream.getVideoTracks();
    return { track, video: await playVideo({ srcObject: stream }) };
  } catch (error) {
    const { name, message } = error as Error;
    throw failure(CAUSES[name] ?? message);
  }
}

export async function openWebcam(): Promise<Source> {
  let webcam: ReturnType<typeof switchOn> | null = switchOn();
  await webcam;

  function switchOff(): void {
    webcam?.then(({ track }) => track.stop()).catch(() => undefined);
    webcam = null;
  }

  return {
    kind: 'webcam',
    name: 'Webcam',
    async shoot(needsDetail) {
      const { track, video } = await (webcam ??= switchOn());
      // The video would go on showing its last frame.
      if (track.readyState === 'ended' || track.muted) {
        throw failure('it has stopped');
      }
      return shootVideo(video, needsDetail);
    },
    switchOff,
    close: switchOff,
  };
}
