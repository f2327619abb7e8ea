// A screen that throws while the user is walking.
import { Store } from '@forefeel/shared';
import { act, screen } from '@testing-library/react-native';

import { button, renderApp } from '../../../test/renderApp';
import { useObservable } from '../../hooks/useObservable';

async function crashIn(lastMode: 'walking' | 'describe') {
  const broken = new Store(false);
  function CameraPreview() {
    if (useObservable(broken)) throw new Error('A screen broke');
    return null;
  }
  const app = await renderApp({
    CameraPreview,
    settings: { lastMode, hapticStrength: 'off' },
  });
  await app.listen(2000);
  // React logs each error that it catches.
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await act(async () => broken.set(true));
  logged.mockRestore();
  broken.set(false);
  return app;
}

test('a crash is spoken, and felt until the user acts, even with vibration off', async () => {
  const app = await crashIn('walking');
  expect(await app.listen(11_000)).toContainEqual(
    expect.stringMatching(/^Forefeel stopped. It is not watching/),
  );
  expect(
    screen.getByRole('heading', { name: 'Forefeel stopped' }),
  ).toBeOnTheScreen();
  expect(app.focused.at(-1)).toBe('Restart');
  expect(app.services.camera.run).toBeNull();
  const faults = app.outputs('cue').filter(cue => cue.sound === 'fault');
  expect(faults.map(cue => cue.atMs)).toEqual([2000, 7000, 12_000]);
  expect(app.outputs('pulse')).toHaveLength(9);
});

test('Restart goes to Walking, whichever mode crashed, and ends the warning', async () => {
  const app = await crashIn('describe');
  await app.listen(1000);
  await app.press('Restart');
  expect(await app.listen(6000)).toEqual(['Walking']);
  expect(button('Walking')).toBeSelected();
  expect(app.outputs('tick')).not.toHaveLength(0);
  expect(app.outputs('cue').at(-1).sound).toBe('start');
});
