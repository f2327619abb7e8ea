import { PLATFORMS, startPhone } from '../../test/phone/startPhone';

const WITH_LIDAR = { cameras: ['wide-angle', 'lidar-depth'] };
const RETURNING_USER = JSON.stringify({
  onboardingDone: true,
  tutorialSeen: { walking: true, describe: true, readText: true },
});

/** Opens Home in Walking on the core alone, without the screens. */
async function walk(os, conditions) {
  const phone = startPhone(os, conditions);
  phone.system.stored.set('onboarding', RETURNING_USER);
  const core = require('@forefeel/shared').createCore(phone.services);
  await core.launch();
  core.modes.setHomeShown(true);
  await phone.clock.advance(1000);
  return { ...phone, core };
}

describe.each(PLATFORMS)('on %s', os => {
  test.each([
    ['portrait camera', {}, 3],
    ['LiDAR', WITH_LIDAR, 5],
  ])(
    'a post on the left of a %s buffer ends as a tick on the left',
    async (_name, cameras, maxRangeM) => {
      const scene = across => (across > 0.38 && across < 0.46 ? 1.2 : 7);
      const { audio, core } = await walk(os, {
        scene,
        headphones: true,
        ...cameras,
      });

      const ticks = audio.heard.filter(sound => sound.name === 'tick');
      expect(ticks.length).toBeGreaterThan(2);
      for (const { left, right } of ticks) {
        expect(left).toBeGreaterThan(2 * right);
        expect(right).toBeGreaterThan(0);
      }
      expect(core.walking.latest.get().reading).toMatchObject({
        rawM: expect.closeTo(1.2, 1),
        maxRangeM,
      });
    },
  );

  test.each([false, true])(
    'leaving the app is heard, and stops everything else (screen reader: %s)',
    async screenReaderOn => {
      const phone = await walk(os, { scene: () => 0.5, screenReaderOn });
      expect(phone.audio.playing()).toContain('alarm');

      phone.emit('change', os === 'ios' ? 'inactive' : 'background');
      // No time passes: Android stops timers as soon as the app is left.
      await phone.clock.settle();
      expect(phone.audio.playing()).toEqual(['stop']);
      expect(phone.engine.spoken.at(-1).text).toBe('Walking stopped');
      await phone.clock.advance(100);
      expect(phone.camera.connection).toBeNull();
      expect(phone.system.awake).toBe(false);
    },
  );

  test('the whole app starts, and walking at a wall reaches the alarm', async () => {
    const phone = startPhone(os);
    const { services, Sensors, clock, world, system, audio, motor } = phone;
    // React too is loaded afresh with the phone, so this file's JSX cannot be used.
    const { createElement, Fragment } = require('react');
    const { act, render } = require('@testing-library/react-native/pure');
    const App = require('../../App').default;
    const pass = durationMs => act(() => clock.advance(durationMs));
    system.stored.set('onboarding', RETURNING_USER);
    world.scene = () => Math.max(0.5, 2.4 - clock.now() / 1000);

    const screen = render(
      createElement(
        Fragment,
        null,
        createElement(Sensors),
        createElement(App, { services }),
      ),
    );
    for (let step = 0; step < 25; step++) await pass(100);

    expect(audio.heard.map(sound => sound.name)).toContain('tick');
    expect(audio.playing()).toEqual(['alarm', 'warm']);
    expect(motor.felt.at(-1).toMs).toBeGreaterThan(clock.now());
    expect(
      screen.getByText('0.5 m', { includeHiddenElements: true }),
    ).toBeTruthy();
    expect(system).toMatchObject({ awake: true, sensingGravity: true });
    const { previewOutput } = screen.UNSAFE_getByType('PreviewView').props;
    expect(phone.camera.connection.outputs.at(-1).output).toBe(previewOutput);

    screen.unmount();
    await pass(1000);
    expect(audio.playing()).toEqual([]);
    expect(phone.alive).toEqual({ session: 0, frame: 0, image: 0, model: 0 });
  });
});
