import { PLATFORMS, startPhone } from '../../../test/phone/startPhone';

const WITH_LIDAR = { cameras: ['wide-angle', 'lidar-depth'] };

describe.each(PLATFORMS)('the camera on %s', os => {
  test('a refusal is a denial, until access is given in the system settings', async () => {
    const { services, world } = startPhone(os, {
      permission: 'not-determined',
      grantsPermission: false,
    });
    expect(services.camera.permission()).toBe('unasked');
    await services.camera.requestPermission();
    expect(services.camera.permission()).toBe('denied');
    world.permission = 'authorized';
    expect(services.camera.permission()).toBe('granted');
  });

  test('the frame worklet runs as Babel compiled it, and gives every buffer back', async () => {
    const { services, finish, clock, alive, workletErrors, camera } =
      startPhone(os, WITH_LIDAR);
    const feed = services.camera.open('walking');
    const first = await finish(feed.next());
    await clock.advance(1010);
    const second = await finish(feed.next());

    expect(second.timestampMs - first.timestampMs).toBeCloseTo(1033.3, 0);
    expect(workletErrors).toEqual([]);
    expect(alive).toMatchObject({ frame: 0, depth: 0 });
    expect(camera.config.allowHapticsAndSystemSoundsPlayback).toBe(true);
  });

  test('half rate skips frames without restarting the session', async () => {
    const { services, finish, camera } = startPhone(os);
    const feed = services.camera.open('walking');
    const gapMs = async () => {
      const { timestampMs } = await finish(feed.next());
      return (await finish(feed.next())).timestampMs - timestampMs;
    };
    expect(await gapMs()).toBeCloseTo(33.3, 0);
    const { connection } = camera;
    feed.setHalfRate(true);
    expect(await gapMs()).toBeCloseTo(66.7, 0);
    expect(camera.connection).toBe(connection);
  });

  test('the torch waits for the camera to run, and goes out with the feed', async () => {
    const { services, finish, camera, clock, alive } = startPhone(os);
    const feed = services.camera.open('readText');
    await finish(Promise.all([feed.lightTorch(), feed.next()]));
    expect(camera.torch).toBe(true);

    feed.close();
    await clock.advance(200);
    expect(camera).toMatchObject({ torch: false, connection: null });
    expect(alive.session).toBe(0);
  });

  test('quick changes of mode leave one working session', async () => {
    const { services, finish, clock, alive } = startPhone(os);
    for (const stayMs of [300, 0, 20, 0, 120]) {
      const feed = services.camera.open('walking');
      await clock.advance(stayMs);
      feed.close();
    }
    const frame = await finish(services.camera.open('walking').next());
    expect(frame.width).toBe(90);
    expect(alive.session).toBe(1);
  });

  test.each([
    ['a buffer that cannot be read', { unreadableFrames: true }, 'lock'],
    ['a picture left on its side', { cannotRotate: true }, 'portrait'],
    ['a device that will not start', { refusedDevice: 'wide-angle' }, 'format'],
  ])('%s rejects', async (_name, faults, message) => {
    const { services, finish, camera, alive } = startPhone(os);
    Object.assign(camera.faults, faults);
    const frame = finish(services.camera.open('walking').next());
    await expect(frame).rejects.toThrow(message);
    expect(alive.frame ?? 0).toBe(0);
  });

  test("a session's error rejects the open call and later ones", async () => {
    const { services, finish, camera, clock } = startPhone(os);
    const feed = services.camera.open('walking');
    const waiting = feed.next();
    await clock.advance(10);
    camera.raise(new Error('Media services were reset'));
    await expect(finish(waiting)).rejects.toThrow('reset');
    await expect(finish(feed.next())).rejects.toThrow('reset');
  });
});

describe('a depth sensor', () => {
  async function secondFrame(phone, feed) {
    await phone.finish(feed.next());
    return phone.finish(feed.next());
  }

  test('runs only in Walking', async () => {
    const phone = startPhone('ios', WITH_LIDAR);
    const feed = phone.services.camera.open('describe');
    expect((await secondFrame(phone, feed)).sensorDepth).toBeNull();
    expect(phone.camera.connection.input.type).toBe('wide-angle');
  });

  test("is not used on Android, where the library's is unfinished", async () => {
    const cameras = ['wide-angle', 'time-of-flight-depth'];
    const phone = startPhone('android', { cameras });
    const feed = phone.services.camera.open('walking');
    expect((await secondFrame(phone, feed)).sensorDepth).toBeNull();
  });

  test('that falls silent leaves no stale depth behind', async () => {
    const phone = startPhone('ios', WITH_LIDAR);
    const feed = phone.services.camera.open('walking');
    expect((await secondFrame(phone, feed)).sensorDepth).not.toBeNull();
    phone.camera.faults.depthSilent = true;
    await phone.clock.advance(100);
    expect((await phone.finish(feed.next())).sensorDepth).toBeNull();
  });

  test.each(['refusedDevice', 'stalledDevice'])(
    'gives way to the ordinary camera for one feed (%s)',
    async fault => {
      const { services, camera, clock, finish } = startPhone('ios', WITH_LIDAR);
      camera.faults[fault] = 'lidar-depth';
      const failed = services.camera.open('walking');
      failed.next().catch(() => undefined);
      await clock.advance(4000);
      failed.close();

      const fallback = services.camera.open('walking');
      await finish(fallback.next());
      expect(camera.connection.input.type).toBe('wide-angle');

      fallback.close();
      camera.faults[fault] = null;
      await finish(services.camera.open('walking').next());
      expect(camera.connection.input.type).toBe('lidar-depth');
    },
  );
});
