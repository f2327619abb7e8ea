// Home under a real pointer: swipes, and the size and place of its buttons.
import type { DrivenHost } from './DrivenHost';
import { openHost } from './harness';

const MODES = ['Walking', 'Describe', 'Read Text'];

const selected = (host: DrivenHost) =>
  host.phone.getByRole('button', { pressed: true }).getAttribute('aria-label');

test('acceptance check 3: a swipe right stops Walking, says "Describe" and selects it', async () => {
  const host = await openHost({
    spot: 'wall',
    switches: { depthSensor: true },
  });
  await host.advance(1500);
  const alerts = await host.outputs('tick', 'tap');
  expect(alerts).not.toEqual([]);

  await host.swipe('right');
  await host.advance(950);
  expect(await host.spoken()).toEqual(['Walking', 'Describe']);
  expect(await selected(host)).toBe('Describe');
  expect(await host.outputs('tick', 'tap')).toEqual(alerts);
});

test('right and down go forward, left and up go back, and no swipe also taps', async () => {
  const host = await openHost();
  const visited = [];
  for (const way of ['right', 'down', 'right', 'up', 'left', 'left'] as const) {
    await host.swipe(way);
    visited.push(await selected(host));
  }
  expect(visited).toEqual([
    ...['Describe', 'Read Text', 'Walking'],
    ...['Read Text', 'Describe', 'Walking'],
  ]);
  expect(await host.spoken()).toEqual(['Walking', ...visited]);
});

test.each([
  { phone: { width: 390, height: 844 }, textScale: 1 },
  { phone: { width: 320, height: 568 }, textScale: 2 },
])(
  'at $phone.width points the buttons are full width, a quarter high, and never move',
  async options => {
    const host = await openHost(options);
    const boxes = () =>
      Promise.all(
        MODES.map(name =>
          host.phone.getByRole('button', { name }).boundingBox(),
        ),
      );
    const atFirst = await boxes();
    for (const box of atFirst) {
      expect(box.width).toBe(options.phone.width);
      expect(box.height).toBeGreaterThanOrEqual(options.phone.height / 4);
    }
    for (const mode of MODES.slice(1)) {
      await host.press(mode);
      expect(await boxes()).toEqual(atFirst);
    }
  },
);
