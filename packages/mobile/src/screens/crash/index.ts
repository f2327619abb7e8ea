// What takes the screens' place when one of them throws.
export { CrashBoundary } from './CrashBoundary';
