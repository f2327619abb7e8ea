// The whole app without sight: by role and name alone, with the screen reader on.
import { TUTORIALS, WALKING_ADVICE } from '@forefeel/shared';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { button, renderApp } from './test/renderApp';

test('from the first launch through every screen and mode, each thing is heard once, in order', async () => {
  const app = await renderApp({ freshInstall: true, screenReader: true });
  expect(await app.listen(15_000)).toEqual([
    'Forefeel uses the camera to see ahead.',
    'Camera allowed',
    'Nothing is recorded or sent.',
    'Next is at the bottom of the screen.',
  ]);

  await app.press('Next');
  expect(await app.listen(15_000)).toEqual([
    'Walking: Warns of obstacles.',
    'Describe: Says what is ahead.',
    'Read Text: Reads print aloud.',
    'Double-tap a mode, or use the Next mode action to change it.',
  ]);

  await app.press('Next');
  expect(await app.listen(7000)).toEqual([
    'Ticks get faster as you get nearer.',
    'Choose Play all to try each level.',
  ]);
  await app.press('Play all');
  const levels = ['Far', 'Medium', 'Near', 'Close', 'Alarm'];
  expect(await app.listen(20_000)).toEqual(levels);

  await app.press('Next');
  expect(await app.listen(20_000)).toEqual([
    ...Object.values(WALKING_ADVICE),
    'Finish is at the bottom of the screen.',
  ]);

  await app.press('Finish');
  expect(app.services.clock.now()).toBeLessThan(120_000);
  expect(button('Walking')).toBeSelected();
  expect(await app.listen(25_000)).toEqual(['Walking', ...TUTORIALS.walking]);
  await app.press('Walking');
  expect(await app.listen(2000)).toEqual(['2 metres']);

  await app.perform('Next mode', 'Walking');
  expect(await app.listen(12_000)).toEqual(['Describe', ...TUTORIALS.describe]);
  await app.press('Describe');
  expect(await app.listen(6000)).toEqual([
    expect.stringMatching(/^A person is ahead/),
  ]);

  await app.perform('Next mode', 'Describe');
  expect(await app.listen(9000)).toEqual(['Read Text', ...TUTORIALS.readText]);
  app.sees.sign = 'Please keep this door closed';
  expect(await app.listen(8000)).toEqual(['Please keep this door closed']);

  await app.press('Settings');
  await app.perform('increment', 'Speech rate', 'adjustable');
  await app.press('Sound Test');
  await app.wait(1000);
  await app.press('Near');
  expect(await app.listen(5000)).toEqual(['Near']);

  app.sees.sign = '';
  await app.escape();
  await app.wait(1000);
  await app.escape();
  expect(await app.listen(3000)).toEqual(['Read Text']);

  expect(app.outputs('speak')).toEqual([]);
  expect(app.focused).toEqual([
    ...['Welcome', 'Three modes', 'Alert levels', 'Walking safely'],
    ...['Walking', 'Describe', 'Read Text'],
    ...['Sound Test', 'Settings', 'Read Text'],
  ]);
  expect(app.saved('onboarding')).toMatchObject({
    onboardingDone: true,
    tutorialSeen: { walking: true, describe: true, readText: true },
  });
});

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, the transition is %s', async (reduced, kind) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(reduced);
  await renderApp();
  const pages = screen.UNSAFE_queryAllByProps({ stackAnimation: kind });
  expect(pages).not.toHaveLength(0);
});

test('closing the app stops the camera and the alarm', async () => {
  const app = await renderApp();
  app.sees.depthM = 0.5;
  await app.wait(1000);
  screen.unmount();
  expect(app.services.camera.run).toBeNull();
  expect(app.outputs('alarm', 'stopAlarm').at(-1).kind).toBe('stopAlarm');
});
