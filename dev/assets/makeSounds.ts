// Writes the bundled sound files: npx tsx dev/assets/makeSounds.ts
import { writeFileSync } from 'node:fs';

import { SOUNDS, toWav } from './sounds';

const folder = '../../packages/mobile/src/assets/sounds';

for (const [name, samples] of Object.entries(SOUNDS)) {
  const file = new URL(`${folder}/${name}.wav`, import.meta.url);
  writeFileSync(file, toWav(samples));
}
