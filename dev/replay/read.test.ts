import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { printedStill } from '../text/printedStill';

const LIMIT_MS = 300_000;
const folder = mkdtempSync(join(tmpdir(), 'forefeel-read-'));
afterAll(() => rmSync(folder, { recursive: true }));

function replay(mode, inputs) {
  const file = join(folder, 'inputs.json');
  writeFileSync(file, JSON.stringify(inputs));
  const output = execFileSync('npm', ['run', '-s', 'replay', '--', mode, file]);
  return String(output)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test(
  'replay read speaks a label at each quarter turn, by the real recogniser',
  async () => {
    const inputs = [];
    for (const id of [0, 90, 180, 270]) {
      const still = await printedStill(
        'Do not take more than\n6 tablets in 24 hours',
        id,
      );
      const { rgba, width, height } = await still.resized(still);
      await sharp(rgba, { raw: { width, height, channels: 4 } }).toFile(
        join(folder, `${id}.png`),
      );
      inputs.push({ id, image: `${id}.png` });
    }
    expect(replay('read', inputs).map(line => line.text)).toEqual(
      Array(4).fill('Do not take more than 6 tablets in 24 hours'),
    );
  },
  LIMIT_MS,
);

test('replay language gives the voice for each text', () => {
  const inputs = ['No smoking', 'Confiture de fraises'].map((text, id) => ({
    id,
    text,
  }));
  expect(replay('language', inputs).map(line => line.language)).toEqual([
    'en',
    'fr',
  ]);
});
