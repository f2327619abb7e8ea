// What the phone shows before the app is opened, and while it is left.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';

import markUrl from '../mark.svg';
import type { PhoneSystem } from '../standIns/PhoneSystem';

export function Launcher({ system }: { system: PhoneSystem }) {
  const isOpened = useObservable(system.appOpened);
  const open = () => {
    system.setForeground(true);
    system.appOpened.set(true);
  };
  return (
    <div className="launcher">
      <img src={markUrl} alt="" width={128} height={128} />
      <p id="launcher-note">
        {isOpened
          ? 'Forefeel is in the background, and the camera is off.'
          : 'An obstacle radar, scene describer and text reader for blind people. Turn your sound on. After setup, the arrow keys walk.'}
      </p>
      <button
        className="button"
        aria-describedby="launcher-note"
        autoFocus={!isOpened}
        onClick={open}
      >
        {isOpened ? 'Back to Forefeel' : 'Open Forefeel'}
      </button>
    </div>
  );
}
