// Settings and Sound Test.
import { SAVE_FAILED, TUTORIALS } from '@forefeel/shared';
import { act, screen } from '@testing-library/react-native';

import { button, renderApp } from '../../../test/renderApp';

const stepper = (name: string) => screen.getByRole('adjustable', { name });

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Settings');
  await app.listen(2000);
  return app;
}

test.each([
  ['Tick volume', 'tickVolume', [0, '0%'], [1, '100%']],
  ['Haptic strength', 'hapticStrength', ['off', 'Off'], ['high', 'High']],
  ['Alarm distance', 'alarmDistanceM', [0.5, '0.5 metres'], [1, '1 metre']],
  ['Speech rate', 'speechRate', [0.5, '0.5 times'], [2, '2 times']],
  [
    'Auto describe interval',
    'describeIntervalS',
    [3, '3 seconds'],
    [15, '15 seconds'],
  ],
])('%s steps through its range and is saved', async (name, key, low, high) => {
  const app = await openSettings();
  const { 'aria-valuenow': now, 'aria-valuemax': max } = stepper(name).props;
  for (let step = 0; step < now; step++) await app.press(`Decrease ${name}`);
  expect(app.saved('settings')[key]).toBe(low[0]);
  expect(stepper(name)).toHaveAccessibilityValue({ text: low[1] });
  expect(button(`Decrease ${name}`)).toBeDisabled();

  for (let step = 0; step <= max; step++) {
    await app.perform('increment', name, 'adjustable');
  }
  expect(app.saved('settings')[key]).toBe(high[0]);
  expect(stepper(name)).toHaveAccessibilityValue({ text: high[1] });
});

test('each switch is saved', async () => {
  const app = await openSettings({ settings: { brailleHello: true } });
  for (const name of ['Spatial audio', 'Follow obstacles', 'Braille hello']) {
    expect(screen.getByRole('switch', { name })).toBeChecked();
    await app.press(name, 'switch');
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  }
  expect(app.saved('settings')).toMatchObject({
    spatialAudio: false,
    followObstacles: false,
    brailleHello: false,
  });
});

test('a new volume, strength or rate is heard or felt at once', async () => {
  const app = await openSettings();
  await app.press('Decrease Tick volume');
  await app.wait(2000);
  await app.press('Decrease Haptic strength');
  await app.press('Increase Speech rate');
  expect(app.outputs('tick')).toMatchObject([{ volume: 0.7 }, { volume: 0.7 }]);
  expect(app.outputs('tap').at(-1)).toMatchObject({ strength: 'low' });
  expect(app.outputs('speak').at(-1)).toMatchObject({ rate: 1.25 });
});

test('to a screen reader a stepper is one control', async () => {
  const settings = { alarmDistanceM: 0.83 };
  const app = await openSettings({ screenReader: true, settings });
  expect(screen.queryAllByRole('button', { name: /crease/ })).toEqual([]);
  await app.perform('decrement', 'Alarm distance', 'adjustable');
  expect(stepper('Alarm distance')).toHaveAccessibilityValue({
    text: '0.7 metres',
  });
});

test('Replay tutorials starts with the active mode', async () => {
  const app = await openSettings();
  await app.press('Replay tutorials');
  expect(await app.listen(2000)).toEqual(['Walking', TUTORIALS.walking[0]]);
  await app.press('Describe');
  expect(await app.listen(2000)).toEqual(['Describe', TUTORIALS.describe[0]]);
});

test('a failed save is spoken and shown, and can be tried again', async () => {
  const app = await openSettings();
  const write = jest.spyOn(app.services.storage, 'write');
  write.mockRejectedValue(new Error('The disk is full'));
  await app.press('Increase Alarm distance');
  expect(await app.listen(6000)).toEqual([SAVE_FAILED]);
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();

  write.mockRestore();
  await app.press('Save again');
  expect(screen.queryByText(SAVE_FAILED)).toBeNull();
  expect(app.saved('settings').alarmDistanceM).toBe(0.8);
});

describe('Sound Test', () => {
  test('shows and says "Vibration not available" on a phone without it', async () => {
    const app = await openSettings();
    app.services.haptics.available.set(false);
    await app.press('Sound Test');
    expect(await app.listen(5000)).toEqual(['Vibration not available']);
    expect(screen.getByText('Vibration not available')).toBeOnTheScreen();
  });

  test('asks for headphones until they are connected', async () => {
    const app = await openSettings();
    await app.press('Sound Test');
    expect(screen.getByText(/Connect headphones/)).toBeOnTheScreen();
    act(() => app.services.device.headphones.set(true));
    expect(screen.queryByText(/Connect headphones/)).toBeNull();
  });

  test.each(['Close', 'Stop', 'Back'])('%s ends a level', async name => {
    const app = await openSettings();
    await app.press('Sound Test');
    await app.press('Close');
    await app.wait(1000);
    await app.press(name);
    const ticks = app.outputs('tick').length;
    await app.wait(3000);
    expect(ticks).toBeGreaterThan(0);
    expect(app.outputs('tick')).toHaveLength(ticks);
  });
});
