// Home, as it is seen, swiped and pressed.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { button, renderApp } from '../../../test/renderApp';

/** A button's face is hidden from the screen reader, to keep it quiet. */
const shown = (text: string | RegExp) =>
  screen.queryByText(text, { includeHiddenElements: true });

function swipe(rightPt: number, downPt: number, ending = 'end') {
  const gesture = createGestureController('mode-swipe');
  const to = { absoluteX: 200 + rightPt, absoluteY: 400 + downPt };
  act(() => {
    gesture.begin({ absoluteX: 200, absoluteY: 400 });
    gesture.activate(to);
    gesture[ending](to);
  });
}

describe('changing mode', () => {
  test('Home opens in the last mode, and remembers the next', async () => {
    const app = await renderApp({ settings: { lastMode: 'readText' } });
    expect(button('Read Text')).toBeSelected();
    await app.press('Describe');
    expect(button('Describe')).toBeSelected();
    expect(button('Read Text')).not.toBeSelected();
    expect(app.saved('settings').lastMode).toBe('describe');
  });

  test('a slanting swipe goes by its longer direction', async () => {
    const app = await renderApp();
    swipe(90, -60);
    expect(button('Describe')).toBeSelected();
    swipe(60, -90);
    expect(button('Walking')).toBeSelected();
    await app.wait();
  });

  test('a swipe that the system takes over leaves the radar running', async () => {
    await renderApp();
    swipe(120, 0, 'cancel');
    expect(button('Walking')).toBeSelected();
  });

  test('a swipe never also presses, and the next press counts', async () => {
    const app = await renderApp();
    swipe(120, 0);
    await app.press('Walking');
    expect(button('Describe')).toBeSelected();
    await app.wait(200);
    await app.press('Walking');
    expect(button('Walking')).toBeSelected();
  });

  test('every control offers the next and the previous mode', async () => {
    const app = await renderApp({ settings: { lastMode: 'describe' } });
    const controls = screen.getAllByRole(/button|switch/);
    expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual([
      ...['Repeat', 'Auto', 'Settings'],
      ...['Walking', 'Describe', 'Read Text'],
    ]);
    for (const { props } of controls) {
      expect(props.accessibilityActions).toMatchObject([
        { label: 'Next mode' },
        { label: 'Previous mode' },
      ]);
    }
    await app.perform('Previous mode', 'Auto', 'switch');
    expect(button('Walking')).toBeSelected();
    expect(app.focused).toEqual(['Walking']);
  });
});

describe('Walking', () => {
  test('shows the distance and level under a name that never changes', async () => {
    const app = await renderApp();
    app.sees.depthM = 1.4;
    await app.wait(1000);
    expect(shown('1.4 m')).toBeOnTheScreen();
    expect(shown('Near')).toBeOnTheScreen();
    expect(screen.queryByText('1.4 m')).toBeNull();
    await app.press('Walking');
    expect(await app.listen(2000)).toEqual(['Walking', '1.4 metres']);
  });

  test('open space and lost sight look different', async () => {
    const app = await renderApp();
    app.sees.depthM = 8;
    await app.wait(1000);
    expect(shown('Nothing detected')).toBeOnTheScreen();
    app.sees.confidence = 0.1;
    await app.wait(2500);
    expect(shown('Nothing detected')).toBeNull();
    expect(shown("Can't see ahead")).toBeOnTheScreen();
    expect(screen.getByText(/Uncover the camera/)).toBeOnTheScreen();
  });

  test('says what to do when alerts are off', async () => {
    await renderApp({ settings: { tickVolume: 0, hapticStrength: 'off' } });
    expect(shown('Alerts are off')).toBeOnTheScreen();
    expect(screen.getByText(/Raise the volume/)).toBeOnTheScreen();
  });

  test('stops aloud for Settings, and starts again on return', async () => {
    const app = await renderApp();
    await app.listen(1000);
    await app.press('Settings');
    expect(await app.listen(2000)).toEqual(['Walking stopped']);
    expect(app.services.camera.run).toBeNull();
    await app.press('Back');
    expect(await app.listen(1000)).toEqual(['Walking']);
    expect(shown('2.0 m')).toBeOnTheScreen();
  });
});

describe('Describe', () => {
  const settings = { lastMode: 'describe' } as const;

  test('keeps the description on screen, repeats it, and survives a failure', async () => {
    const app = await renderApp({ settings });
    await app.press('Describe');
    const [, description] = await app.listen(6000);
    expect(screen.getByText(description)).toBeOnTheScreen();
    expect(shown('A person ahead')).toBeOnTheScreen();
    await app.press('Repeat');
    expect(await app.listen(6000)).toEqual([description]);

    app.sees.failing = true;
    await app.press('Describe');
    await app.wait(3000);
    expect(shown("Couldn't describe this")).toBeOnTheScreen();
    expect(shown('Tap to try again')).toBeOnTheScreen();
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('Repeat describes when there is nothing to repeat', async () => {
    const app = await renderApp({ settings });
    await app.press('Repeat');
    expect((await app.listen(6000)).at(-1)).toMatch(/person/);
  });

  test('Auto is a switch that describes without a tap', async () => {
    const app = await renderApp({ settings });
    await app.press('Auto', 'switch');
    expect(screen.getByRole('switch', { name: 'Auto' })).toBeChecked();
    expect((await app.listen(6000)).at(-1)).toMatch(/person/);
  });
});

describe('Read Text', () => {
  const settings = { lastMode: 'readText' } as const;

  test('shows the text as it is, with its language, and pauses', async () => {
    const app = await renderApp({ settings });
    app.sees.sign = 'Veuillez laisser cette porte <b>fermée</b>';
    await app.wait(2000);
    expect(screen.getByText(app.sees.sign)).toBeOnTheScreen();
    expect(screen.getByText('French')).toBeOnTheScreen();
    await app.press('Read Text');
    expect(shown('Tap to resume')).toBeOnTheScreen();
    await app.press('Repeat');
    expect(shown('Tap to pause')).toBeOnTheScreen();
  });

  test('says what to do when recognition fails', async () => {
    const app = await renderApp({ settings });
    app.sees.failing = true;
    await app.wait(5000);
    expect(shown("Can't read text")).toBeOnTheScreen();
    expect(screen.getByText(/change mode and come back/)).toBeOnTheScreen();
  });

  test('long text opens aloud, and closes on a tap or a change of mode', async () => {
    const app = await renderApp({ settings });
    const text = screen.getByText(/Point at a sign/);
    fireEvent(text, 'contentSizeChange', 300, 400);
    await app.press('Show all text');
    expect(button('Show all text')).toBeExpanded();
    expect((await app.listen(2000)).at(-1)).toMatch(/Tap it to close/);
    fireEvent.press(text);
    expect(button('Show all text')).toBeCollapsed();
    await app.press('Show all text');
    await app.perform('Next mode', 'Show all text');
    expect(button('Show all text')).toBeCollapsed();
  });
});

test('without the camera every mode says so and links to system settings', async () => {
  const app = await renderApp({ permission: 'denied' });
  const { camera, device } = app.services;
  const opened = jest.spyOn(device, 'openSystemSettings');
  await app.listen(4000);
  for (const mode of ['Describe', 'Read Text', 'Walking']) {
    await app.press(mode);
    expect(await app.listen(4000)).toEqual([mode, 'Camera access needed']);
    expect(shown('Camera access needed')).toBeOnTheScreen();
    await app.press('System settings');
  }
  expect(opened).toHaveBeenCalledTimes(3);

  camera.access = 'granted';
  await app.wait(2000);
  expect(screen.queryByRole('button', { name: 'System settings' })).toBeNull();
  expect(shown('2.0 m')).toBeOnTheScreen();
});
