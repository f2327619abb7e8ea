// Switches for what a phone has, and for what can happen to it.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import type { Store } from '@forefeel/shared';

import type { Host } from '../createHost';
import { forgetStoredRecords } from '../standIns/browserStorage';
import { Switch } from '../Switch';
import { Card } from './Card';

interface StoreSwitchProps {
  label: string;
  store: Store<boolean>;
  disabled?: boolean;
}

function StoreSwitch({ store, ...props }: StoreSwitchProps) {
  const isOn = useObservable(store);
  return <Switch {...props} isOn={isOn} onChange={on => store.set(on)} />;
}

function startAfresh(): void {
  forgetStoredRecords();
  location.reload();
}

export function PhoneCard({ host: { camera, system } }: { host: Host }) {
  const { switches } = system;
  const isWalk = useObservable(camera.source).kind === 'walk';
  const permission = useObservable(system.permission);
  const isInFront = useObservable(switches.foreground);
  return (
    <Card title="This phone" note="See what the app does">
      <div className="switches">
        <StoreSwitch
          label="Depth sensor"
          store={switches.depthSensor}
          disabled={!isWalk}
        />
        <StoreSwitch label="Headphones" store={switches.headphones} />
        <StoreSwitch label="Haptics" store={switches.haptics} />
        <StoreSwitch label="Muted" store={switches.muted} />
        <StoreSwitch label="Screen reader" store={switches.screenReader} />
        <StoreSwitch label="Overheating" store={switches.hot} />
        <Switch
          label="Camera allowed"
          isOn={permission === 'granted'}
          onChange={allowed => system.allowCamera(allowed)}
        />
        <StoreSwitch label="Lens covered" store={switches.lensCovered} />
        <Switch
          label="In background"
          isOn={!isInFront}
          onChange={isLeft => system.setForeground(!isLeft)}
        />
        <button className="button" onClick={startAfresh}>
          Reinstall the app
        </button>
      </div>
    </Card>
  );
}
