// The panel beside the phone: what it shows, and what its controls do to the app.
import { openHost } from './harness';

test('the panel walks, shows what happens, and switches the phone', async () => {
  const host = await openHost({ panel: true });
  const { page } = host;
  const flip = async (name, waitMs = 1200) => {
    await page.getByRole('switch', { name, exact: true }).click();
    await host.advance(waitMs);
  };
  const caption = () =>
    page
      .getByRole('list', { name: 'Spoken' })
      .locator('li')
      .first()
      .innerText();

  await flip('Depth sensor', 0);
  await host.press('Wall');
  await page.keyboard.down('ArrowUp');
  await host.advance(1000);
  await page.keyboard.up('ArrowUp');
  await host.press('Forward');
  await host.advance(1000);
  await page.getByText(/True distance1\.30 mRadar reads1\.[23]\d m/).waitFor();
  expect(await page.locator('.timeline path[d^=M]').count()).toBe(2);

  await flip('Overheating');
  expect(await caption()).toBe('Reducing speed\nEnglish voice');
  await flip('Screen reader', 0);
  await flip('Lens covered', 2500);
  expect(await caption()).toBe("Can't see ahead\nScreen reader");
  await flip('Muted', 0);
  await flip('Haptics');
  expect(await caption()).toMatch(/^Sound and vibration are both off/);
  await flip('Camera allowed', 2500);
  expect(await caption()).toMatch(/^Camera access needed/);

  await host.press('System settings');
  await flip('Allow the camera', 0);
  await host.press('Back to Forefeel');
  await host.advance(100);
  expect(await page.getByText('Built-in walk · on').count()).toBe(1);
  await flip('In background', 100);
  expect(await page.getByText('Built-in walk · off').count()).toBe(1);
});
