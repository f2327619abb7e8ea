import { PLATFORMS, startPhone } from '../../test/phone/startPhone';

describe.each(PLATFORMS)('the state of an %s phone', os => {
  test('headphones and a volume of zero are noticed within a second', async () => {
    const { services, world, clock } = startPhone(os);
    const { headphones, muted } = services.device;
    await clock.advance(10);
    expect([headphones.get(), muted.get()]).toEqual([false, false]);
    Object.assign(world, { headphones: true, systemVolume: 0 });
    await clock.advance(1000);
    expect([headphones.get(), muted.get()]).toEqual([true, true]);
  });

  test("heat is read on the system's own scale", async () => {
    const { services, world, clock } = startPhone(os);
    const hot = [];
    for (const state of [0, 1, 2, 3]) {
      world.thermalState = state;
      await clock.advance(1000);
      hot.push(services.device.hot.get());
    }
    expect(hot).toEqual([false, false, os === 'ios', true]);
  });

  test.each(['background', 'inactive'])(
    'nothing runs while it is %s',
    async state => {
      const { services, emit, clock, world } = startPhone(os);
      await clock.advance(500);
      emit('change', state);
      expect(services.device.foreground.get()).toBe(false);
      expect(clock.pendingTimers).toBe(0);

      world.headphones = true;
      emit('change', 'active');
      await clock.advance(0);
      expect(services.device.foreground.get()).toBe(true);
      expect(services.device.headphones.get()).toBe(true);
    },
  );

  test('a stored record comes back, and a missing one is null', async () => {
    const { storage } = startPhone(os).services;
    await storage.write('settings', '{}');
    expect(await storage.read('settings')).toBe('{}');
    expect(await storage.read('onboarding')).toBeNull();
  });
});

test("an iPhone's language is the user's, not the app's", () => {
  expect(startPhone('ios').services.device.language).toBe('fr-CA');
});
