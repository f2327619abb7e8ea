// Whether the app may use the camera, and the ways to get that permission.
import { attempt } from '../helpers/attempt';
import { Store } from '../helpers/Store';
import type { CameraPermission, Services } from '../services';

export const CAMERA_ACCESS_NEEDED = 'Camera access needed';

export class CameraAccess {
  readonly permission = new Store<CameraPermission>('unasked');

  constructor(private readonly services: Pick<Services, 'camera' | 'device'>) {
    this.refresh();
  }

  refresh(): void {
    attempt(() => this.permission.set(this.services.camera.permission()));
  }

  /** Shows the system's question, where it has not been answered yet. */
  async request(): Promise<CameraPermission> {
    try {
      await this.services.camera.requestPermission();
      this.refresh();
    } catch {
      this.permission.set('denied');
    }
    return this.permission.get();
  }

  /** Asks if the system still would; otherwise opens its settings. */
  obtain(): void {
    if (this.permission.get() === 'unasked') void this.request();
    else attempt(() => this.services.device.openSystemSettings());
  }
}
