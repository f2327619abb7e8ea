import { wallAt } from '../../../../dev/fakes/fakeFrame';
import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { testApp } from '../../../../dev/fakes/testApp';
import { createCore } from '../createCore';

const BRAILLE = '⠁⠃⠉⠙⠑⠋⠛⠓⠊⠚⠅⠇⠍⠝⠕⠏⠟⠗⠎⠞⠥⠧⠺⠭⠽⠵';

/** Reads pulses as a finger would: a longer pause starts a new cell. */
function decode(pulses) {
  const cells = [];
  pulses.forEach((pulse, i) => {
    if (i === 0 || pulse.atMs - pulses[i - 1].atMs > 400) cells.push([]);
    cells.at(-1).push(pulse.durationMs > 80);
  });
  return cells.map(dots => {
    const bits = dots.reduce((sum, raised, i) => sum + (raised << i), 0);
    const letter = BRAILLE.indexOf(String.fromCharCode(0x2800 + bits));
    return dots.length === 6 ? String.fromCharCode(97 + letter) : '?';
  });
}

async function launchPulses(settings) {
  const { services, stored, outputs } = fakeServices();
  stored.set('settings', JSON.stringify(settings));
  await createCore(services).launch();
  await services.clock.advance(10_000);
  return outputs('pulse');
}

test('launch taps h, e, l, l, o', async () => {
  expect(decode(await launchPulses({}))).toEqual(['h', 'e', 'l', 'l', 'o']);
});

test('it can be turned off', async () => {
  expect(await launchPulses({ brailleHello: false })).toEqual([]);
});

test('it plays while the radar watches, until the first tick', async () => {
  const app = await testApp({ settings: { brailleHello: true } });
  await app.film(2000, () => ({ sensorDepth: wallAt(9) }));
  await app.film(8000, () => ({ sensorDepth: wallAt(2) }));
  const [, ...hello] = app.outputs('pulse');
  expect(decode(hello)).toEqual(['h']);
});
