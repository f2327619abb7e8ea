import fc from 'fast-check';

import { cameraGravity, turnedVector, turnsToUpright } from './upright';

test('however the phone is held, the ground ends up neither above nor well to one side', () => {
  const pull = fc.double({ min: -9.81, max: 9.81, noNaN: true });
  fc.assert(
    fc.property(fc.record({ x: pull, y: pull, z: pull }), reading => {
      const gravity = cameraGravity(reading);
      fc.pre(gravity !== null);
      const { x, y, z } = turnedVector(gravity, turnsToUpright(gravity));
      expect(Math.hypot(x, y, z)).toBeCloseTo(1);
      expect(Math.max(Math.abs(x), -y)).toBeLessThanOrEqual(0.75);
    }),
    { seed: 1 },
  );
});
