// A stepper's minus or plus. At the end of the range it is a dashed outline.
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes } from '../../theme/theme';

interface StepButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  atEnd: boolean;
  onPress: () => void;
}

export function StepButton({ icon, label, atEnd, onPress }: StepButtonProps) {
  const { colors, tones } = useTheme();
  const spent = {
    ...tones.plain,
    ink: colors.hairline,
    outline: colors.hairline,
  };
  const tone = atEnd ? spent : tones.tinted;
  return (
    <Touchable
      tone={tone}
      aria-label={label}
      disabled={atEnd}
      onPress={onPress}
      style={[styles.button, atEnd && styles.spent]}
    >
      <Icon name={icon} color={tone.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: sizes.outline,
  },
  spent: { borderStyle: 'dashed' },
});
