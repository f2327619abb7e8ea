// A setting that is on or off. The whole row is the switch.
import { PressableRow } from '../../components/PressableRow';
import { Toggle } from '../../components/Toggle';
import { useCore } from '../../context/CoreContext';
import { useField } from '../../hooks/useObservable';

interface SwitchRowProps {
  setting: 'spatialAudio' | 'followObstacles' | 'brailleHello';
  label: string;
  detail: string;
}

export function SwitchRow({ setting, label, detail }: SwitchRowProps) {
  const { settings } = useCore();
  const on = useField(settings, setting);
  return (
    <PressableRow
      role="switch"
      aria-checked={on}
      label={label}
      detail={detail}
      trailing={<Toggle on={on} />}
      onPress={() => settings.update({ [setting]: !on })}
    />
  );
}
