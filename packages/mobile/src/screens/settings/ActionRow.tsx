// A row of Settings that does something, or opens another screen.
import { Icon, type IconName } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

interface ActionRowProps {
  label: string;
  detail: string;
  icon: IconName;
  onPress: () => void;
}

export function ActionRow({ label, detail, icon, onPress }: ActionRowProps) {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      tone={tones.plain}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
    >
      <RowContent
        label={label}
        detail={detail}
        trailing={<Icon name={icon} color={colors.accent} />}
      />
    </Touchable>
  );
}
