// The dev host's speech, on a stand-in for the browser's.
import { Store } from '@forefeel/shared';

import { ManualClock } from '../../fakes/ManualClock';
import { browserSpeech, offlineVoices } from './browserSpeech';
import { HostEvents } from './HostEvents';

const LOCAL_ENGLISH = { lang: 'en-US', localService: true, default: false };
const ONLINE_VOICES = ['en-GB', 'fr-FR', 'de-DE'].map(lang => ({
  lang,
  localService: false,
  default: true,
}));

function speechInBrowser({ muted = false } = {}) {
  const uttered = [];
  Object.assign(globalThis, {
    navigator: { language: 'en-GB' },
    SpeechSynthesisUtterance: function (text) {
      this.text = text;
    },
    speechSynthesis: {
      getVoices: () => [...ONLINE_VOICES, LOCAL_ENGLISH],
      speak: utterance => uttered.push(utterance) && utterance.onend(),
    },
  });
  const clock = new ManualClock();
  const events = new HostEvents(clock);
  const switches = { muted: new Store(muted), screenReader: new Store(false) };
  const parts = { clock, events, switches };
  return { ...browserSpeech({ voices: offlineVoices }, parts), clock, uttered };
}

test('an offline voice speaks, at the rate asked for', async () => {
  const { speaker, uttered, unvoiced } = speechInBrowser();
  await speaker.speak('Walking', 'en', 1.5);
  expect(uttered).toMatchObject([
    { text: 'Walking', voice: LOCAL_ENGLISH, rate: 1.5, volume: 1 },
  ]);
  expect(unvoiced.get().text).toBe('');
});

test('words never go to an online voice, but become a caption', async () => {
  const { speaker, uttered, unvoiced, clock } = speechInBrowser();
  const speaking = speaker.speak('Sortie', 'fr', 1);
  await clock.advance(1000);
  await speaking;
  expect(uttered).toEqual([]);
  expect(unvoiced.get()).toMatchObject({ text: 'Sortie', language: 'fr' });
  expect(await speaker.languages()).not.toContain('de-DE');
});

test('a muted phone speaks silently', async () => {
  const { speaker, uttered } = speechInBrowser({ muted: true });
  await speaker.speak('Walking', 'en', 1);
  expect(uttered).toMatchObject([{ volume: 0 }]);
});
