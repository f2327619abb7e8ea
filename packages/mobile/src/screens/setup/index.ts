// Setup: the spoken pages of the first launch.
export { SetupScreen } from './SetupScreen';
