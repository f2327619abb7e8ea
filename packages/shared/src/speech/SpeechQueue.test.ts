import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { createCore } from '../createCore';

const never = () => new Promise(() => undefined);

async function queue() {
  const fakes = fakeServices();
  const core = createCore(fakes.services);
  await core.launch();
  const owner = core.appScope.child();
  const say = (text, more) => core.speech.say({ text, ...more }, owner);
  const wait = (ms = 30_000) => fakes.services.clock.advance(ms);
  return { ...fakes, core, owner, say, wait };
}

test('speaks one thing at a time, in order, at the chosen rate', async () => {
  const { core, say, wait, outputs, spoken } = await queue();
  core.settings.update({ speechRate: 1.5 });
  const first = say('One. Two.');
  say('Three');
  expect(spoken()).toEqual(['One. Two.']);
  await wait();
  expect(await first.outcome).toBe('spoken');
  expect(outputs('speak', 'cancelSpeech')).toMatchObject([
    { text: 'One. Two.', language: 'en', rate: 1.5 },
    { text: 'Three' },
  ]);
});

test('keeps only the newest of a topic, and never interrupts for it', async () => {
  const { say, wait, spoken } = await queue();
  const [, second] = ['A', 'B', 'C'].map(text => say(text, { topic: 'view' }));
  await wait();
  expect(spoken()).toEqual(['A', 'C']);
  expect(await second.outcome).toBe('cancelled');
});

test('an alert breaks in, and what it cut off is said again', async () => {
  const { say, wait, outputs } = await queue();
  say('Long advice');
  say('Fault', { urgency: 'alert' });
  await wait();
  expect(outputs('speak', 'cancelSpeech').map(each => each.text)).toEqual([
    'Long advice',
    undefined,
    'Fault',
    'Long advice',
  ]);
});

test('closing the owner stops its speech and starts none of the rest', async () => {
  const { say, wait, owner, outputs, core } = await queue();
  say('Waiting');
  say('Urgent', { urgency: 'prompt' });
  const before = outputs('speak').length;
  owner.close();
  expect(await say('Too late').outcome).toBe('cancelled');
  await wait();
  expect(outputs('speak')).toHaveLength(before);
  expect(outputs('speak', 'cancelSpeech').at(-1).kind).toBe('cancelSpeech');
  expect(core.speech.speaking.get()).toBe(false);
});

test.each([
  ['never finishes', never, 'spoken'],
  ['rejects', () => Promise.reject(new Error('engine')), 'failed'],
])('an engine that %s does not stall the queue', async (_, speak, outcome) => {
  const { say, wait, services, spoken } = await queue();
  jest.spyOn(services.speaker, 'speak').mockImplementationOnce(speak);
  const first = say('First');
  say('Second');
  await wait(3000);
  expect(await first.outcome).toBe(outcome);
  expect(spoken()).toEqual(['Second']);
});

test('a missing voice is named once a run, then the default one speaks', async () => {
  const { say, wait, outputs } = await queue();
  say('Eins', { language: 'de' });
  say('Paused');
  say('Zwei', { language: 'de' });
  say('Trois', { language: 'fr' });
  say('Vier', { language: 'de' });
  await wait();
  expect(outputs('speak').map(each => `${each.language} ${each.text}`)).toEqual(
    [
      'en No voice for German',
      'en-GB Eins',
      'en Paused',
      'en-GB Zwei',
      'fr Trois',
      'en No voice for German',
      'en-GB Vier',
    ],
  );
});

describe('with the screen reader on', () => {
  test('it gets a sentence at a time; another language keeps its own voice', async () => {
    const { say, wait, services, outputs, spoken } = await queue();
    services.screenReader.enabled.set(true);
    say('A table is 1.5 metres away. A door is left.');
    say('Sortie. Merci.', { language: 'fr' });
    say('Exit', { language: 'en' });
    expect(spoken()).toHaveLength(1);
    await wait();
    expect(outputs('speak', 'announce')).toMatchObject([
      { kind: 'announce', text: 'A table is 1.5 metres away.' },
      { kind: 'announce', text: 'A door is left.' },
      { kind: 'speak', text: 'Sortie. Merci.', language: 'fr' },
      { kind: 'announce', text: 'Exit' },
    ]);
  });

  test.each([true, false])(
    'a finish that never comes does not stall it (expected: %s)',
    async reportsFinish => {
      const { say, wait, services } = await queue();
      const announce = jest.fn(never);
      Object.assign(services.screenReader, { announce, reportsFinish });
      services.screenReader.enabled.set(true);
      say('One. Two.');
      await wait(reportsFinish ? 2200 : 600);
      expect(announce.mock.calls.map(([text]) => text)).toEqual([
        'One.',
        'Two.',
      ]);
    },
  );
});
