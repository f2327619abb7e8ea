import { PLATFORMS, startPhone } from '../../../test/phone/startPhone';

describe.each(PLATFORMS)('speech on %s', os => {
  function start() {
    const phone = startPhone(os);
    const { speaker } = phone.services;
    async function say(language, rate = 1) {
      await phone.finish(speaker.speak('Hello', language, rate));
      return phone.engine.spoken.at(-1);
    }
    return { ...phone, speaker, say };
  }

  test('lists only voices that are installed and work offline', async () => {
    const { speaker, finish } = start();
    expect(await finish(speaker.languages())).toEqual([
      'en-US',
      'fr-CA',
      'fr-FR',
      'es',
    ]);
  });

  test("never uses a network voice, not even the user's own", async () => {
    const { say, engine } = start();
    engine.currentId = 'en-online';
    expect((await say('en')).voiceId).not.toBe('en-online');
    await expect(say('de')).rejects.toThrow('No offline voice');
    expect(engine.spoken).toHaveLength(1);
  });

  test("keeps the user's voice, and the accent nearest the phone's", async () => {
    const { say } = start();
    // The fake iPhone is set to Canadian French.
    const french = os === 'ios' ? 'fr-canada' : 'fr-france';
    expect((await say('en')).voiceId).toBe('en-plain');
    expect((await say('fr')).voiceId).toBe(french);
    expect((await say('es')).voiceId).toBe('es-vocalizer');
    expect((await say('en')).voiceId).toBe('en-plain');
  });

  test("gives the rate on the platform's scale", async () => {
    const { say } = start();
    const rates = [];
    for (const rate of [0.5, 1, 2]) rates.push((await say('en', rate)).rate);
    expect(rates).toEqual(os === 'ios' ? [0.25, 0.5, 0.75] : [0.5, 1, 2]);
  });

  test('words cancelled before the engine has them are never said', async () => {
    const { speaker, clock, engine } = start();
    void speaker.speak('Walking', 'en', 1);
    speaker.cancel();
    void speaker.speak('Describe', 'en', 1);
    await clock.advance(2000);
    expect(engine.spoken).toMatchObject([{ text: 'Describe' }]);
  });

  test("a cancelled utterance's late event does not end its repeat", async () => {
    const { speaker, clock, say } = start();
    void speaker.speak('Hello', 'en', 1);
    await clock.advance(300);
    speaker.cancel();
    await say('en');
    expect(clock.now()).toBe(800);
  });
});

test("an error of Android's engine rejects", async () => {
  const { services, engine, finish } = startPhone('android');
  engine.failing = true;
  const speech = services.speaker.speak('Hello', 'en', 1);
  await expect(finish(speech)).rejects.toThrow('failed');
});
