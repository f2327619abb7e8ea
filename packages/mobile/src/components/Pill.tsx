// A small round button for the top of a screen.
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The most that text can grow in a bar one touch target high. */
export const BAR_MAX_SCALE = 1.5;

interface PillProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  tone?: 'tinted' | 'primary';
  icon?: IconName;
  /** Leaves the label to the screen reader. */
  iconOnly?: boolean;
  /** Holds a long label to the width of a small phone. */
  maxScale?: number;
  children?: ReactNode;
}

export function Pill({
  label,
  tone = 'tinted',
  icon,
  iconOnly = false,
  maxScale = BAR_MAX_SCALE,
  children,
  ...touchableProps
}: PillProps) {
  const surface = useTheme().tones[tone];
  return (
    <Touchable
      tone={surface}
      aria-label={label}
      style={[styles.pill, !iconOnly && styles.labelled]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={surface.ink} size={24} />}
      {!iconOnly && (
        <AppText
          variant="label"
          color={surface.ink}
          maxScale={maxScale}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  labelled: { gap: 2, paddingHorizontal: spacing.m },
  label: { paddingHorizontal: spacing.xs },
});
