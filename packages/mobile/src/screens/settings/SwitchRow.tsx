// A setting that is on or off. The whole row is the switch.
import { RowContent } from '../../components/RowContent';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useField } from '../../hooks/useObservable';

interface SwitchRowProps {
  setting: 'spatialAudio' | 'followObstacles' | 'brailleHello';
  label: string;
  detail: string;
}

export function SwitchRow({ setting, label, detail }: SwitchRowProps) {
  const { settings } = useCore();
  const { tones } = useTheme();
  const on = useField(settings, setting);
  return (
    <Touchable
      tone={tones.plain}
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={detail}
      onPress={() => settings.update({ [setting]: !on })}
    >
      <RowContent label={label} detail={detail} trailing={<Toggle on={on} />} />
    </Touchable>
  );
}
