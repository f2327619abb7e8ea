// Renders what the loudspeaker would have played, and measures it at each ear.
import type { TimedEvent } from '../../host/standIns/HostEvents';
import { Loudspeaker } from '../../host/standIns/Loudspeaker';

const SAMPLES_PER_MS = 48;
const AUDIBLE_LEVEL = 0.005;
const SILENCE_BETWEEN_MS = 30;

/** An unbroken sound, with its peak level at each ear. */
interface Burst {
  atMs: number;
  durationMs: number;
  left: number;
  right: number;
}

function peakEachMs(samples: Float32Array): number[] {
  return Array.from({ length: samples.length / SAMPLES_PER_MS }, (_, ms) =>
    samples
      .subarray(ms * SAMPLES_PER_MS, (ms + 1) * SAMPLES_PER_MS)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
}

function burstsIn(left: number[], right: number[], fromMs: number): Burst[] {
  const bursts: Burst[] = [];
  let lastHeardMs = -Infinity;
  for (let ms = 0; ms < left.length; ms++) {
    if (Math.max(left[ms], right[ms]) < AUDIBLE_LEVEL) continue;
    if (ms - lastHeardMs > SILENCE_BETWEEN_MS) {
      bursts.push({ atMs: fromMs + ms, durationMs: 0, left: 0, right: 0 });
    }
    lastHeardMs = ms;
    const burst = bursts[bursts.length - 1];
    burst.durationMs = Math.round(fromMs + ms + 1 - burst.atMs);
    burst.left = Math.max(burst.left, left[ms]);
    burst.right = Math.max(burst.right, right[ms]);
  }
  return bursts;
}

export async function record(log: TimedEvent[], fromMs: number, toMs: number) {
  const context = new OfflineAudioContext({
    numberOfChannels: 2,
    length: Math.round(toMs - fromMs) * SAMPLES_PER_MS,
    sampleRate: SAMPLES_PER_MS * 1000,
  });
  const loudspeaker = await Loudspeaker.on(context);
  for (const event of log) {
    // Loops and the mute switch carry on from before the recording.
    const isOver = event.atMs < fromMs && ['tick', 'cue'].includes(event.kind);
    if (isOver || event.atMs > toMs) continue;
    loudspeaker.play(event, Math.max(0, event.atMs - fromMs) / 1000);
  }
  const sound = await context.startRendering();
  const [left, right] = [0, 1].map(ear =>
    peakEachMs(sound.getChannelData(ear)),
  );
  return { left, right, bursts: burstsIn(left, right, fromMs) };
}
