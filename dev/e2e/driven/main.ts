// The entry point for tests and the soak, which start the host from outside.
import { drive, type Driver } from './drive';

declare global {
  interface Window {
    drive: typeof drive;
    driver: Driver;
  }
}

window.drive = drive;
