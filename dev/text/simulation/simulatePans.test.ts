import { simulatePans } from './simulatePans';

test('in 200 pans, at least 98% of blocks are spoken whole and at most 2% twice', async () => {
  const blocks = await simulatePans(200);
  const share = holds => blocks.filter(holds).length / blocks.length;
  expect(share(block => block.whole)).toBeGreaterThanOrEqual(0.98);
  expect(share(block => block.heard.length > 1)).toBeLessThanOrEqual(0.02);
}, 600_000);
