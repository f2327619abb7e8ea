import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { openImage } from './openImage';

const folder = mkdtempSync(join(tmpdir(), 'forefeel-images-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Grey and lopsided, so that a turn, a mirror or a wrong depth would show. */
function picture() {
  const [width, height] = [120, 160];
  const grey = Uint8Array.from({ length: width * height * 3 }, (_, byte) => {
    const pixel = Math.floor(byte / 3);
    return 20 + (pixel % width) + Math.floor(pixel / width) / 2;
  });
  return sharp(grey, { raw: { width, height, channels: 3 } });
}

async function open(name, bytes) {
  writeFileSync(join(folder, name), await bytes);
  return openImage(join(folder, name));
}

test.each([
  [
    'turned by EXIF.jpg',
    () => picture().rotate(-90).withMetadata({ orientation: 6 }).jpeg(),
  ],
  ['progressive.jpg', () => picture().jpeg({ progressive: true })],
  ['grey.jpg', () => picture().toColourspace('b-w').jpeg()],
  ['alpha.png', () => picture().ensureAlpha().png()],
  [
    'grey with alpha.png',
    () => picture().ensureAlpha().toColourspace('b-w').png(),
  ],
  ['16-bit.png', () => picture().toColourspace('rgb16').png()],
  ['16-bit grey.png', () => picture().toColourspace('grey16').png()],
  ['48 megapixels.jpg', () => picture().resize(6000, 8000).jpeg()],
  ['IMG 0042 (Copy).WEBP', () => picture().webp()],
])('%s opens as the clean file does', async (name, save) => {
  const size = { width: 12, height: 16 };
  const clean = await open('clean.png', picture().png().toBuffer());
  const still = await open(name, save().toBuffer());
  const expected = (await clean.resized(size)).rgba;
  const { rgba } = await still.resized(size);
  expect(still.width / still.height).toBe(0.75);
  expect(rgba).toHaveLength(12 * 16 * 4);
  expect(
    Math.max(...[...rgba].map((byte, i) => Math.abs(byte - expected[i]))),
  ).toBeLessThan(4);
});

const firstHalf = bytes => bytes.subarray(0, bytes.length / 2);

/** A JPEG whose header claims 20,000 by 20,000 pixels. */
function vast(bytes) {
  const sizeAt = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  bytes.writeUInt16BE(20_000, sizeAt);
  bytes.writeUInt16BE(20_000, sizeAt + 2);
  return bytes;
}

test.each([
  ['empty.jpg', () => '', 'it is empty'],
  ['half.jpg', () => picture().jpeg().toBuffer().then(firstHalf), 'cut off'],
  ['half.png', () => picture().png().toBuffer().then(firstHalf), 'cut off'],
  ['half.webp', () => picture().webp().toBuffer().then(firstHalf), 'cut off'],
  ['notes.jpg', () => 'Milk, eggs and bread', 'not a JPEG'],
  ['vast.jpg', () => picture().jpeg().toBuffer().then(vast), 'megapixels'],
])('%s is refused with its cause', (name, bytes, cause) =>
  expect(open(name, bytes())).rejects.toThrow(
    new RegExp(`${name}: .*${cause}`),
  ),
);
