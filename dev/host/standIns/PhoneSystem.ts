// Stands in for the phone's system: its switches, its permission question and
// its settings page.
import { Store, type CameraPermission } from '@forefeel/shared';

import { hasStoredRecords } from './browserStorage';

export class PhoneSystem {
  readonly switches = {
    depthSensor: new Store(false),
    lensCovered: new Store(false),
    headphones: new Store(false),
    muted: new Store(false),
    haptics: new Store(true),
    screenReader: new Store(false),
    hot: new Store(false),
    foreground: new Store(true),
  };
  /** A browser plays no sound before a press, so the app waits for one. */
  readonly appOpened = new Store(false);
  // The host stores nothing, so an app that has been used keeps its camera.
  readonly permission = new Store<CameraPermission>(
    hasStoredRecords() ? 'granted' : 'unasked',
  );
  readonly dialog = new Store<'question' | 'settings' | null>(null);

  /** Resolves when it is answered. Like a phone, it asks only once. */
  async askForCamera(): Promise<void> {
    if (this.permission.get() !== 'unasked') return;
    this.dialog.set('question');
    await new Promise<void>(resolve => {
      const stopWatching = this.permission.subscribe(() => {
        stopWatching();
        resolve();
      });
    });
    this.dialog.set(null);
  }

  allowCamera(allowed: boolean): void {
    this.permission.set(allowed ? 'granted' : 'denied');
  }

  openSettings(): void {
    this.dialog.set('settings');
    this.setForeground(false);
  }

  setForeground(foreground: boolean): void {
    if (foreground && this.dialog.get() === 'settings') this.dialog.set(null);
    this.switches.foreground.set(foreground);
  }
}

export type Switches = PhoneSystem['switches'];
