// Ties what a screen plays to the app being in front.
import type { Scope } from '../helpers/Scope';
import type { Device } from '../services';

/** A lifetime that also ends when the app is left. */
export function untilBackground(scope: Scope, device: Device): Scope {
  const stay = scope.child();
  stay.watch(device.foreground, () => stay.close());
  if (!device.foreground.get()) stay.close();
  return stay;
}

/** Resolves once the app is in front, or on closing: check `isOpen`. */
export function nextForeground(scope: Scope, device: Device): Promise<void> {
  return new Promise(resolve => {
    const wait = scope.child();
    wait.onClose(resolve);
    wait.watch(device.foreground, () => wait.close());
    if (device.foreground.get()) wait.close();
  });
}
