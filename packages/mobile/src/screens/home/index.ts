// Home: the three modes over the camera's picture.
export { HomeScreen } from './HomeScreen';
