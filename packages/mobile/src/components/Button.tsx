// A screen's wide button.
import type { Ref } from 'react';
import {
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing, type TextVariant } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  tone?: 'primary' | 'tinted';
  icon?: IconName;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  ref,
  label,
  onPress,
  tone = 'primary',
  icon,
  textVariant = 'label',
  style,
}: ButtonProps) {
  const { colors, largeText, tones } = useTheme();
  const { ink } = tones[tone];
  return (
    <Touchable
      ref={ref}
      tone={tones[tone]}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.accent }, style]}
    >
      {icon && !largeText && <Icon name={icon} color={ink} />}
      <AppText variant={textVariant} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.card,
    borderWidth: sizes.outline,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
