import { PLATFORMS, startPhone } from '../../test/phone/startPhone';

describe.each(PLATFORMS)('vibration on a silenced %s phone', os => {
  test('taps at each strength, and pulses for as long as asked', () => {
    const { services, motor } = startPhone(os);
    services.haptics.tap('low');
    services.haptics.tap('high');
    services.haptics.pulse('high', 120);
    const [low, high, pulse] = motor.felt;
    expect(services.haptics.available.get()).toBe(true);
    expect(low.intensity).toBeLessThan(high.intensity);
    expect(high.toMs - high.fromMs).toBeLessThan(60);
    expect(pulse.toMs - pulse.fromMs).toBe(120);
  });

  test('a hold has no gap until it is stopped, and spares the engine', async () => {
    const { services, motor, clock } = startPhone(os);
    services.haptics.hold('high');
    await clock.advance(60_000);
    services.haptics.stop();
    await clock.advance(2000);

    const { felt } = motor;
    const gaps = felt
      .slice(1)
      .filter((pulse, at) => pulse.fromMs > felt[at].toMs);
    expect(gaps).toEqual([]);
    expect(felt.at(-1).toMs).toBe(os === 'ios' ? 60_300 : 60_000);
    expect(motor.engineTeardowns).toBe(0);
  });

  test('a phone with no motor says so', () => {
    const { motor, clock } = startPhone(os);
    motor.present = false;
    const { createHaptics } = require('./haptics');
    expect(createHaptics(clock).available.get()).toBe(false);
  });
});
