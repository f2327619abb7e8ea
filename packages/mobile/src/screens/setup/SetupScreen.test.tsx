// Setup's pages, with the camera allowed and refused.
import { screen } from '@testing-library/react-native';

import { button, renderApp } from '../../../test/renderApp';

async function refuseCamera(permission: 'denied' | 'unasked') {
  const app = await renderApp({ freshInstall: true });
  const { camera } = app.services;
  jest
    .spyOn(camera, 'requestPermission')
    .mockImplementationOnce(async () => void (camera.access = permission));
  return app;
}

test('a refusal is explained, links to system settings, and still allows the demo and Finish', async () => {
  const app = await refuseCamera('denied');
  const opened = jest.spyOn(app.services.device, 'openSystemSettings');
  expect(await app.listen(5000)).toContainEqual(
    expect.stringMatching(/^Camera access needed.*System settings/),
  );
  await app.press('System settings');
  expect(opened).toHaveBeenCalledTimes(1);

  await app.press('Next');
  await app.press('Next');
  await app.press('Far');
  await app.wait(4000);
  expect(app.outputs('tick')).toHaveLength(4);
  await app.press('Next');
  await app.press('Finish');
  expect(app.saved('onboarding').onboardingDone).toBe(true);
  expect(button('Walking')).toBeSelected();
});

test('where the system would ask again, the button asks', async () => {
  const app = await refuseCamera('unasked');
  await app.wait(5000);
  await app.press('Allow camera');
  expect(screen.getByText('Camera allowed')).toBeOnTheScreen();
});

test('Back returns to the page before, and the page that is left falls silent', async () => {
  const app = await renderApp({ freshInstall: true });
  await app.press('Next');
  await app.press('Next');
  await app.press('Alarm');
  await app.listen(1500);
  await app.press('Back');
  expect(app.outputs('alarm', 'stopAlarm').at(-1).kind).toBe('stopAlarm');
  expect(await app.listen(500)).toEqual(['Three modes']);
});

test('playing a level ends the reading of the page', async () => {
  const app = await renderApp({ freshInstall: true });
  await app.press('Next');
  await app.press('Next');
  await app.listen(500);
  await app.press('Near');
  expect(await app.listen(15_000)).toEqual(['Near']);
});
