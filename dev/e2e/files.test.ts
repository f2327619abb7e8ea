// The dev host's camera on photos and videos as people have them, and a webcam.
import sharp from 'sharp';

import { openHost } from './harness';

const TOLERANCE = 8;

/** Four greys, light to dark, so that any turn or flip shows. */
function quarters(width = 400, height = 300) {
  const raw = { width: 2, height: 2, channels: 1 };
  return sharp(Uint8Array.of(255, 170, 90, 20), { raw })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .toColourspace('srgb');
}

const firstHalf = bytes => bytes.subarray(0, bytes.length / 2);

/** With no camera permission no model runs, and the panel still shows the view. */
const openPanel = () => openHost({ panel: true, permission: 'denied' });

async function choose(host, name, buffer, mimeType = '') {
  await host.page
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType, buffer });
  await host.advance(100);
}

const problem = host => host.page.locator('.problem').allInnerTexts();

async function expectQuarters(host, name) {
  const seen = await host.page.evaluate(async () => {
    const { camera } = window.driver.host;
    const { shot } = camera;
    const { rgba } = await shot.resized({ width: 8, height: 8 });
    return {
      name: camera.source.get().name,
      shape: shot.width / shot.height,
      greys: [9, 14, 49, 54].map(pixel => rgba[pixel * 4 + 1]),
    };
  });
  const greys = [255, 170, 90, 20].map(grey =>
    expect.closeTo(grey, -Math.log10(2 * TOLERANCE)),
  );
  expect(seen).toEqual({ name, shape: expect.closeTo(4 / 3), greys });
  expect(await problem(host)).toEqual([]);
}

/** Has the browser film a picture. */
async function film(host, png) {
  const bytes = await host.page.evaluate(
    async pngBytes => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(pngBytes)]),
      );
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      const recorder = new MediaRecorder(canvas.captureStream());
      const chunks = [];
      recorder.ondataavailable = ({ data }) => data.size && chunks.push(data);
      recorder.start(50);
      while (chunks.length < 4) {
        canvas.getContext('2d').drawImage(image, 0, 0);
        await new Promise(requestAnimationFrame);
      }
      recorder.stop();
      await new Promise(resolve => (recorder.onstop = resolve));
      return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
    },
    [...png],
  );
  return Buffer.from(bytes);
}

test('a photo gives the same frame however it was saved', async () => {
  const clean = await quarters().png().toBuffer();
  const hole = { width: 200, height: 150, channels: 4, background: 'black' };
  const photos = {
    'clean.png': sharp(clean),
    'IMG 0042 (Copy).JPG': sharp(clean).jpeg(),
    'turned.jpg': sharp(clean)
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .jpeg(),
    'mirrored.jpg': sharp(clean).flop().withMetadata({ orientation: 2 }).jpeg(),
    'progressive.jpg': sharp(clean).jpeg({ progressive: true }),
    'grey.jpg': sharp(clean).toColourspace('b-w').jpeg(),
    'alpha.png': sharp(clean).composite([
      { input: { create: hole }, gravity: 'northwest', blend: 'dest-out' },
    ]),
    '16-bit.png': sharp(clean).toColourspace('rgb16'),
    'really a webp.jpg': sharp(clean).webp(),
    '48 megapixels.jpg': quarters(8000, 6000).jpeg(),
  };
  const host = await openPanel();
  for (const [name, photo] of Object.entries(photos)) {
    await choose(host, name, await photo.toBuffer());
    await expectQuarters(host, name);
  }
});

test('a file that cannot be opened is refused by its cause, and the view is kept', async () => {
  const jpeg = await quarters().jpeg().toBuffer();
  const progressive = await quarters().jpeg({ progressive: true }).toBuffer();
  // Only the header is huge, so this also shows that nothing is decoded first.
  const huge = Buffer.from(jpeg);
  const sizeAt = huge.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  huge.writeUInt16BE(11_000, sizeAt);
  huge.writeUInt16BE(11_000, sizeAt + 2);
  const files = [
    ['empty.jpg', Buffer.of(), 'it is empty'],
    ['half.jpg', firstHalf(jpeg), 'it is cut off'],
    ['half progressive.jpg', firstHalf(progressive), 'it is cut off'],
    ['half.png', firstHalf(await quarters().png().toBuffer()), 'it is cut off'],
    [
      'half.webp',
      firstHalf(await quarters().webp().toBuffer()),
      'it is cut off',
    ],
    ['scan.tiff', await quarters().tiff().toBuffer(), 'it is not a JPEG'],
    ['<b>notes.txt', Buffer.from('Not a picture'), 'it is not a JPEG'],
    ['huge.jpg', huge, 'it is over the limit of 110 megapixels'],
  ];
  const host = await openPanel();
  await choose(host, 'good.jpg', jpeg);
  for (const [name, bytes, cause] of files) {
    await choose(host, name, bytes);
    expect(await problem(host)).toEqual([
      expect.stringContaining(`Can't open ${name}: ${cause}`),
    ]);
    expect(await host.page.getByText('good.jpg').count()).toBe(1);
  }
});

test('a video plays as the camera, and one that cannot is refused', async () => {
  const host = await openPanel();
  const video = await film(host, await quarters().png().toBuffer());
  await choose(host, 'cut.webm', video.subarray(0, 60), 'video/webm');
  expect(await problem(host)).toEqual([
    expect.stringContaining("Can't open cut.webm: it is cut off"),
  ]);
  await choose(host, 'My Walk.WEBM', video, 'video/webm');
  await expectQuarters(host, 'My Walk.WEBM');
});

test('the webcam says why it cannot be used, and is off in the background', async () => {
  const host = await openHost({ panel: true });
  const { page } = host;
  await host.press('Webcam');
  expect(await problem(host)).toEqual([
    "Can't use the webcam: this page is not allowed to use it.",
  ]);

  await page.context().grantPermissions(['camera']);
  const streams = await page.evaluateHandle(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    const opened = [];
    mediaDevices.getUserMedia = async wanted => {
      opened.push(await open(wanted));
      return opened.at(-1);
    };
    return opened;
  });
  const active = () => streams.evaluate(all => all.map(each => each.active));
  await host.press('Webcam');
  await host.advance(100);
  expect(await active()).toEqual([true]);

  await host.set({ foreground: false });
  await host.advance(100);
  expect(await active()).toEqual([false]);

  await host.set({ foreground: true });
  await host.advance(100);
  expect(await active()).toEqual([false, true]);
  expect(await page.evaluate(() => window.driver.host.camera.shot.height)).toBe(
    360,
  );
});
