// The first launch, the level demo and Sound Test, with the sound measured.
import { openHost } from './harness';

/** The distinct gaps between times, in order. */
function gapsBetween(events: { atMs: number }[]): number[] {
  const gaps = events.slice(1).map(({ atMs }, at) => atMs - events[at].atMs);
  return [...new Set(gaps.map(Math.round))];
}

test('acceptance check 1: a fresh install taps hello, opens Setup and asks for the camera', async () => {
  const host = await openHost({ freshInstall: true });
  const title = host.phone.getByRole('heading', { name: 'Welcome' });
  expect(await title.isVisible()).toBe(true);

  await host.advance(4000);
  const question = host.page.getByRole('alertdialog', { name: /camera/ });
  expect(await question.isVisible()).toBe(true);

  await host.advance(6000);
  const dots = (await host.outputs('pulse'))
    .map(pulse => (pulse.durationMs > 60 ? '●' : '○'))
    .join('');
  const [h, e, l, o] = ['●●○○●○', '●○○○●○', '●●●○○○', '●○●○●○'];
  expect(dots.match(/.{6}/g)).toEqual([h, e, l, l, o]);

  for (const name of ['Allow', 'Next', 'Next', 'Next', 'Finish']) {
    await host.press(name);
  }
  await host.relaunch();
  expect(await host.spoken()).toEqual(['Walking']);
});

test('acceptance check 2: Play all sounds the five levels in order, at their rates', async () => {
  const host = await openHost({
    freshInstall: true,
    permission: 'granted',
  });
  for (const name of ['Next', 'Next', 'Play all']) await host.press(name);
  await host.advance(20_000);

  const names = (await host.outputs('speak')).slice(-5);
  const levels = ['Far', 'Medium', 'Near', 'Close', 'Alarm'];
  expect(names.map(name => name.text)).toEqual(levels);

  const { bursts } = await host.heard(0, 20_000);
  const taps = await host.outputs('tap');
  const during = (level: number) => (event: { atMs: number }) =>
    event.atMs > names[level].atMs &&
    event.atMs <= (names[level + 1]?.atMs ?? Infinity);
  [900, 500, 250, 120].forEach((intervalMs, level) => {
    expect(gapsBetween(bursts.filter(during(level)))).toEqual([intervalMs]);
    expect(gapsBetween(taps.filter(during(level)))).toEqual([intervalMs]);
  });

  const [alarm, ...after] = bursts.filter(during(4));
  expect(alarm.durationMs).toBeGreaterThan(2500);
  expect(alarm.durationMs).toBeLessThan(3200);
  expect(after).toEqual([]);
  const [heldMs] = gapsBetween(await host.outputs('hold', 'stopHold'));
  expect(heldMs).toBeGreaterThan(2500);
});

test('acceptance check 12: in Sound Test with headphones, the right tick is heard on the right', async () => {
  const host = await openHost({ switches: { headphones: true } });
  await host.press('Settings');
  await host.press('Sound Test');
  await host.advance(2000);

  /** How many times louder each tick is in the right ear than in the left. */
  async function rightOverLeft(side: string): Promise<number[]> {
    const fromMs = await host.now();
    await host.press(side);
    await host.advance(3000);
    const { bursts } = await host.heard(fromMs, fromMs + 3000);
    expect(bursts).toHaveLength(3);
    return bursts.map(burst => burst.right / burst.left);
  }

  for (const ratio of await rightOverLeft('Right')) {
    expect(ratio).toBeGreaterThan(4);
    // The other ear is never silent.
    expect(ratio).toBeLessThan(12);
  }
  expect(Math.max(...(await rightOverLeft('Left')))).toBeLessThan(1 / 4);
  expect((await rightOverLeft('Centre'))[0]).toBeCloseTo(1);
  await host.set({ headphones: false });
  expect((await rightOverLeft('Right'))[0]).toBeCloseTo(1);
});
