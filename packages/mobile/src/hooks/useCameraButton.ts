// The button that gets the camera's permission; null once it is given.
import { useCore } from '../context/CoreContext';
import { useObservable } from './useObservable';

const LABELS = { unasked: 'Allow camera', denied: 'System settings' };

export function useCameraButton() {
  const { access } = useCore();
  const permission = useObservable(access.permission);
  return permission === 'granted'
    ? null
    : { label: LABELS[permission], onPress: () => access.obtain() };
}
