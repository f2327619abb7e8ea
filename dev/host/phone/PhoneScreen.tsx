// The phone's screen: the app, under whatever the system is showing.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import App from '@forefeel/mobile/App';

import type { Host } from '../createHost';
import { Launcher } from './Launcher';
import { PermissionQuestion, SystemSettings } from './systemDialogs';
import '../base.css';
import './phone.css';

interface PhoneScreenProps {
  host: Host;
  textScale?: number;
}

export function PhoneScreen({ host, textScale }: PhoneScreenProps) {
  const { services, system, onLaunch } = host;
  const isOpened = useObservable(system.appOpened);
  const isInFront = useObservable(system.switches.foreground) && isOpened;
  const dialog = useObservable(system.dialog);
  return (
    <section className="screen" aria-label="Phone">
      <div className="app" inert={!isInFront || dialog !== null}>
        {isOpened && (
          <App services={services} textScale={textScale} onLaunch={onLaunch} />
        )}
      </div>
      {!isInFront && !dialog && <Launcher system={system} />}
      {dialog === 'question' && <PermissionQuestion system={system} />}
      {dialog === 'settings' && <SystemSettings system={system} />}
    </section>
  );
}
