// The dev host's page: how to begin, the phone, and the panel beside it.
import type { Host } from './createHost';
import markUrl from './mark.svg';
import { CameraCard } from './panel/CameraCard';
import { OutputCard } from './panel/OutputCard';
import { PhoneCard } from './panel/PhoneCard';
import { WalkCard } from './panel/WalkCard';
import { PhoneScreen } from './phone/PhoneScreen';
import './panel/panel.css';

export function Page({ host }: { host: Host }) {
  return (
    <main className="page">
      <header className="intro">
        <img src={markUrl} alt="" width={52} height={52} />
        <div>
          <h1>Forefeel</h1>
          <p>
            Open the app and go through its setup. Then walk with the{' '}
            <b>arrow keys</b>: ticks quicken as you near something, and an alarm
            sounds at arm&apos;s length.
          </p>
        </div>
      </header>
      <div className="handset">
        <PhoneScreen host={host} />
      </div>
      <div className="panel">
        <div className="column">
          <OutputCard host={host} />
          <WalkCard host={host} />
        </div>
        <div className="column">
          <CameraCard host={host} />
          <PhoneCard host={host} />
        </div>
      </div>
    </main>
  );
}
