import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

const folder = mkdtempSync(join(tmpdir(), 'forefeel-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const BRICKS = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
  <pattern id="p" width="120" height="80" patternUnits="userSpaceOnUse">
    <path d="M0 0h120v80H0z" fill="#cfc8bd"/>
    <path d="M3 3h114v34H3zM0 43h57v34H0zM63 43h57v34H63z" fill="#9b4f38"/>
  </pattern><rect width="480" height="640" fill="url(#p)"/></svg>`;

beforeAll(async () => {
  await sharp(Buffer.from(BRICKS)).jpeg().toFile(join(folder, 'A Wall.JPG'));
  await sharp(Buffer.from(BRICKS))
    .linear(0, 0)
    .toFile(join(folder, 'black.png'));
});

function replay(...args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'main.ts'), ...args],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } },
  );
  const lines = stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  return { status, lines, stderr };
}

test('takes plain picture paths', () => {
  expect(replay('walking', 'A Wall.JPG', 'black.png')).toMatchObject({
    status: 0,
    lines: [
      { id: 'A Wall.JPG', ms: expect.any(Number), rawM: expect.any(Number) },
      { id: 'black.png', rawM: null, level: 'none' },
    ],
  });
});

test('an input that cannot be read gives an error, and the rest still run', () => {
  const wall = { image: 'A Wall.JPG', text: null, sequence: 'walk' };
  const inputs = [
    { id: 1, ...wall, timeMs: 0 },
    { id: 2, image: 'missing.jpg' },
    { id: 3, ...wall, horizontalFovDeg: 'wide' },
    { id: 4 },
    { id: 5, ...wall, timeMs: 0 },
    { id: 6, ...wall, timeMs: 1600 },
  ];
  writeFileSync(join(folder, 'inputs.json'), `\ufeff${JSON.stringify(inputs)}`);
  const { status, lines } = replay('walking', 'inputs.json');
  expect(status).toBe(1);
  expect(lines).toMatchObject([
    { id: 1, rawM: expect.any(Number) },
    { id: 2, error: expect.stringContaining('no such file') },
    { id: 3, error: expect.stringContaining('horizontalFovDeg') },
    { id: 4, error: expect.stringContaining('needs an image') },
    { id: 5, error: expect.stringContaining('timeMs') },
    { id: 6, rawM: lines[0].rawM },
  ]);
});

test('a wrong command or a broken list is refused with the cause', () => {
  writeFileSync(join(folder, 'one.json'), '{"id": 1}');
  expect(replay('running', 'black.png')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage'),
  });
  expect(replay('walking', 'one.json').stderr).toMatch(/one.json: .*a list/);
});
