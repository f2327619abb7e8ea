import { PLATFORMS, startPhone } from '../../../test/phone/startPhone';

/** 1, 2, 3 and 4 m in the portrait view's quarters, in reading order. */
const quarters = (across, down) => 1 + (across > 0.5) + 2 * (down > 0.5);

function corners({ width, height }, valueAt) {
  const last = width * (height - 1);
  return [0, width - 1, last, last + width - 1].map(valueAt);
}

const metresInCorners = picture =>
  corners(picture, at => Math.round((picture.rgba[4 * at] * 8) / 255));

async function capture(os, { gravity = null, scene = quarters } = {}) {
  const phone = startPhone(os, {
    scene,
    cameras: ['wide-angle', 'lidar-depth'],
  });
  const { camera } = phone.services;
  camera.gravitySensor.set(gravity && { get: () => gravity });
  const feed = camera.open('walking');
  await phone.finish(feed.next());
  return { ...phone, frame: await phone.finish(feed.next()) };
}

describe.each(PLATFORMS)('a frame on %s', os => {
  test('gives RGBA with no padding, at any size and more than once', async () => {
    const { frame, alive, clock } = await capture(os);
    for (const [width, height] of [
      [90, 120],
      [16, 16],
      [160, 192],
    ]) {
      const picture = await frame.resized({ width, height });
      expect(picture.rgba).toHaveLength(4 * width * height);
      expect([...picture.rgba.subarray(0, 4)]).toEqual([32, 120, 250, 255]);
      expect(metresInCorners(picture)).toEqual([1, 2, 3, 4]);
    }
    frame.release();
    await clock.advance(0);
    expect(alive.image).toBe(0);
  });

  test('keeps a pole one pixel wide when it is shrunk', async () => {
    const scene = across => (Math.floor(across * 90) === 40 ? 8 : 0);
    const { frame } = await capture(os, { scene });
    const { rgba } = await frame.resized({ width: 9, height: 12 });
    expect(Math.max(...rgba.filter((_, at) => at % 4 === 0))).toBeGreaterThan(
      8,
    );
  });

  test('released during a resize, is freed only when that has finished', async () => {
    const { frame, alive, clock } = await capture(os);
    const size = { width: 16, height: 16 };
    const picture = frame.resized(size);
    frame.release();
    expect(metresInCorners(await picture)).toEqual([1, 2, 3, 4]);
    await expect(frame.resized(size)).rejects.toThrow('released');
    await clock.advance(0);
    expect(alive.image).toBe(0);
  });

  test.each([
    ['upright', { x: 0, y: -9.2 }, [1, 2, 3, 4], 55.4],
    ['on its right side', { x: 9.2, y: 0 }, [3, 1, 4, 2], 70],
    ['upside down', { x: 0, y: 9.2 }, [4, 3, 2, 1], 55.4],
    ['on its left side', { x: -9.2, y: 0 }, [2, 4, 1, 3], 70],
  ])(
    'is upright when the phone is %s and tipped down',
    async (_name, pull, expected, fovDeg) => {
      const { frame } = await capture(os, { gravity: { ...pull, z: -3.35 } });
      const { sensorDepth: grid, gravity } = frame;
      const picture = await frame.resized({ width: 20, height: 30 });

      expect(picture).toMatchObject({ width: 20, height: 30 });
      expect(metresInCorners(picture)).toEqual(expected);
      expect(corners(grid, at => grid.metres[at])).toEqual(expected);
      expect(Math.min(...grid.metres)).toBe(1);
      expect(grid.width / grid.height).toBe(frame.width / frame.height);
      expect(frame.horizontalFovDeg).toBeCloseTo(fovDeg, 1);
      expect(gravity.x).toBeCloseTo(0);
      expect(gravity.y).toBeCloseTo(0.94);
      expect(gravity.z).toBeCloseTo(0.34);
    },
  );

  test('has no gravity from a sensor that reads zero', async () => {
    const { frame } = await capture(os, { gravity: { x: 0, y: 0, z: 0 } });
    expect(frame.gravity).toBeNull();
  });

  test('reaches the text recogniser whole, turned clockwise', async () => {
    const { frame, services, system } = await capture(os);
    const { scripts } = services.textEngine;
    const line = { text: 'Exit', confidence: 1, corners: [] };
    system.textInView = [line];
    const request = { quarterTurns: 1, script: scripts.at(-1) };

    expect(await services.textEngine.read(frame, request)).toEqual([line]);
    const [{ picture, script }] = system.recognised;
    expect(script).toBe(os === 'ios' ? 'automatic' : 'devanagari');
    expect(picture).toMatchObject({ width: 120, height: 90 });
    expect(metresInCorners(picture)).toEqual([3, 1, 4, 2]);
  });
});

test.each(['RGBA', 'ARGB', 'ABGR'])(
  'colours are right if iOS draws in %s',
  async order => {
    const { frame, world } = await capture('ios');
    world.drawnOrder = order;
    const { rgba } = await frame.resized({ width: 16, height: 16 });
    expect([...rgba.subarray(0, 4)]).toEqual([32, 120, 250, 255]);
  },
);
