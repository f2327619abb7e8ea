import { PLATFORMS, startPhone } from '../../../test/phone/startPhone';

const AHEAD = { pan: 0, volume: 1 };

describe.each(PLATFORMS)('sound on %s', os => {
  async function loaded() {
    const phone = startPhone(os);
    await phone.clock.advance(100);
    return { ...phone, player: phone.services.tickPlayer };
  }

  test('plays on a silenced phone and mixes with other apps', () => {
    expect(startPhone(os).audio.category).toEqual(['Playback', true]);
  });

  test('no tick is dropped at the fastest rate, even over Bluetooth', async () => {
    const { player, clock, audio } = await loaded();
    for (let tick = 0; tick < 20; tick++) {
      player.tick(AHEAD);
      await clock.advance(120);
    }
    expect(audio.heard.map(sound => sound.name)).toEqual(
      Array(20).fill('tick'),
    );
  });

  test('a quiet tick to one side is still heard in the other ear', async () => {
    const { player, audio } = await loaded();
    player.tick({ pan: -0.8, volume: 0.1 });
    player.tick({ pan: 0.8, volume: 0.1 });
    const faint = expect.closeTo(0.02, 5);
    expect(audio.heard).toMatchObject([
      { left: 0.1, right: faint },
      { left: faint, right: 0.1 },
    ]);
  });

  test('the alarm loops, and starts again after the system has paused it', async () => {
    const { player, clock, audio } = await loaded();
    player.alarm(AHEAD);
    await clock.advance(10_000);
    player.alarm(AHEAD);
    expect(audio.heard).toHaveLength(1);

    audio.players.forEach(native => (native.playing = false));
    player.alarm(AHEAD);
    expect(audio.playing()).toEqual(['alarm']);
    player.stopAlarm();
    expect(audio.playing()).toEqual([]);
  });

  test('what is asked for during loading plays once loaded, unless stopped', async () => {
    const { services, clock, audio } = startPhone(os);
    services.tickPlayer.cue('start', 0.5);
    services.tickPlayer.keepWarm(true);
    services.tickPlayer.alarm(AHEAD);
    services.tickPlayer.stopAlarm();
    await clock.advance(100);
    expect(audio.playing()).toEqual(['start', 'warm']);
  });

  test.each(['load', 'play'])(
    'a failure to %s throws, and a new player takes over',
    async fault => {
      const { services, clock, audio } = startPhone(os);
      const sound = () => services.tickPlayer.alarm(AHEAD);
      audio.faults[fault] = true;
      sound();
      await clock.advance(100);
      expect(sound).toThrow('could not be played');

      audio.faults[fault] = false;
      await clock.advance(100);
      sound();
      expect(audio.playing()).toEqual(['alarm']);
    },
  );
});
