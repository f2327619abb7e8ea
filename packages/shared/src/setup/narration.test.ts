// What Setup says, and when it asks for the camera.
import { fakeServices } from '../../../../dev/fakes/fakeServices';
import { createCore } from '../createCore';
import { narrateSetupPage } from './narration';
import { SETUP_WORDS, spokenLines, type SetupPage } from './pages';

function freshApp() {
  const fakes = fakeServices();
  fakes.services.camera.access = 'unasked';
  const asked = jest.spyOn(fakes.services.camera, 'requestPermission');
  const core = createCore(fakes.services);
  const scope = core.appScope.child();
  const open = (page: SetupPage) => void narrateSetupPage(page, core, scope);
  return { ...fakes, ...fakes.services, asked, core, scope, open };
}

test('the welcome gives its reason, and then asks', async () => {
  const { asked, clock, open, spoken } = freshApp();
  open('welcome');
  await clock.advance(3000);
  expect(spoken()).toEqual(['Welcome', SETUP_WORDS.cameraReason]);
  expect(asked).not.toHaveBeenCalled();
  await clock.advance(1000);
  expect(asked).toHaveBeenCalledTimes(1);
});

test.each([
  ['fails', () => Promise.reject(new Error('No speech engine'))],
  ['never ends', () => new Promise<void>(() => undefined)],
])('it asks within 4 s when speech %s', async (_, speak) => {
  const { asked, clock, open, speaker } = freshApp();
  speaker.speak = speak;
  open('welcome');
  await clock.advance(4000);
  expect(asked).toHaveBeenCalledTimes(1);
});

test('it asks at once, and says no more, when the page is left early', async () => {
  const { asked, clock, open, scope, spoken } = freshApp();
  open('welcome');
  await clock.advance(300);
  scope.close();
  await clock.advance(0);
  expect(asked).toHaveBeenCalledTimes(1);
  await clock.advance(20_000);
  expect(spoken()).toEqual(['Welcome']);
});

test('a permission given in system settings is noticed on return', async () => {
  const { asked, camera, clock, device, open, spoken } = freshApp();
  asked.mockImplementation(async () => void (camera.access = 'denied'));
  open('welcome');
  await clock.advance(5000);
  device.foreground.set(false);
  await clock.advance(5000);
  camera.access = 'granted';
  device.foreground.set(true);
  await clock.advance(20_000);
  expect(spoken().slice(2)).toEqual([
    expect.stringMatching(/^Camera access needed/),
    'Camera allowed',
    SETUP_WORDS.privacy,
    SETUP_WORDS.next,
  ]);
});

test('a page is silent in the background, and carries on from where it was', async () => {
  const { clock, device, log, open, spoken } = freshApp();
  open('modes');
  await clock.advance(2000);
  device.foreground.set(false);
  await clock.advance(20_000);
  expect(log.at(-1)).toMatchObject({ kind: 'cancelSpeech', atMs: 2000 });
  device.foreground.set(true);
  await clock.advance(20_000);
  const lines = spokenLines('modes', false);
  expect(spoken()).toEqual(['Three modes', lines[0], ...lines]);
});

test('the levels page says why a level would not be heard or felt', async () => {
  const { clock, core, open, spoken } = freshApp();
  core.settings.update({ hapticStrength: 'off', tickVolume: 0 });
  open('levels');
  await clock.advance(20_000);
  expect(spoken().slice(-2)).toEqual([
    expect.stringMatching(/^Vibration is off/),
    expect.stringMatching(/^Ticks are silent/),
  ]);
});
