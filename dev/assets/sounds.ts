// The app's sounds, as sums of sines. A phone's speaker gives little below
// 500 Hz and the ear is keenest near 3 kHz, so alerts sit high and cues lower.

export const SAMPLE_RATE_HZ = 48_000;

type Wave = (timeS: number) => number;

const sine = (hertz: number, timeS: number) =>
  Math.sin(2 * Math.PI * hertz * timeS);

/** 0 at both ends of the duration, so that nothing clicks. */
function fade(timeS: number, durationS: number, inS: number, outS: number) {
  return Math.max(0, Math.min(1, timeS / inS, (durationS - timeS) / outS));
}

function render(durationS: number, peak: number, wave: Wave): Float32Array {
  const samples = Float32Array.from(
    { length: Math.round(durationS * SAMPLE_RATE_HZ) },
    (_, index) => wave(index / SAMPLE_RATE_HZ),
  );
  const loudest = samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
  return samples.map(sample => (sample * peak) / loudest);
}

/** Rounded notes, one after another, that swell too slowly to pass for ticks. */
function melody(notesHz: number[], noteS: number): Float32Array {
  return render(notesHz.length * noteS, 0.6, timeS => {
    const note = Math.min(Math.floor(timeS / noteS), notesHz.length - 1);
    const hertz = notesHz[note];
    const sinceS = timeS - note * noteS;
    const tone = sine(hertz, sinceS) + 0.35 * sine(2 * hertz, sinceS);
    return tone * fade(sinceS, noteS, 0.04, noteS / 2);
  });
}

// A sharp start and a wide spectrum are what let the ears place a sound. The
// silence after it keeps players that clip a very short file from clipping it.
const tick = render(0.06, 0.95, timeS => {
  const ring =
    sine(2400, timeS) +
    0.6 * sine(1300, timeS) +
    0.5 * sine(3700, timeS) +
    0.25 * sine(6100, timeS);
  return ring * Math.exp(-timeS / 0.012) * fade(timeS, 0.04, 0.0005, 0.01);
});

// Whole cycles of every partial, so the end joins the start. It is long because
// some Android phones pause for a moment each time a file loops.
const alarm = render(
  4,
  0.8,
  timeS =>
    sine(1200, timeS) + 0.4 * sine(2400, timeS) + 0.2 * sine(3600, timeS),
);

export const SOUNDS = {
  tick,
  alarm,
  start: melody([587, 880], 0.16),
  stop: melody([880, 587], 0.2),
  fault: melody([622, 587, 554], 0.24),
  // Too low and faint to hear, but not the pure silence on which Bluetooth
  // headphones doze off.
  warm: render(2, 0.0005, timeS => sine(20, timeS)),
};

/** A mono, 16-bit WAV file. */
export function toWav(samples: Float32Array): Buffer {
  const bytesPerSample = 2;
  const data = Buffer.alloc(samples.length * bytesPerSample);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * 0x7fff), index * bytesPerSample),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // length of the format
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * bytesPerSample, 28);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(8 * bytesPerSample, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
