// The inside of a card's row: words between a picture and a control. Under
// large text the picture and the control move to a line of their own.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { sizes, spacing } from '../theme/theme';
import { AppText } from './AppText';

export interface RowContentProps {
  label?: string;
  /** Stands in smaller type under a label, or as body text without one. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a row on a coloured surface. */
  ink?: string;
}

export function RowContent({
  label,
  detail,
  leading,
  trailing,
  ink,
}: RowContentProps) {
  const { colors, largeText } = useTheme();
  const words = label ? (
    <>
      <AppText variant="label" color={ink}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="detail" color={ink ?? colors.mutedText}>
          {detail}
        </AppText>
      )}
    </>
  ) : (
    <AppText color={ink}>{detail}</AppText>
  );

  if (largeText) {
    return (
      <View style={styles.stack}>
        {leading && (
          <View style={styles.ends}>
            {leading}
            {trailing}
          </View>
        )}
        <View>{words}</View>
        {!leading && trailing && <View style={styles.end}>{trailing}</View>}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>{words}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  words: { flex: 1 },
  stack: { gap: spacing.s, padding: spacing.l },
  end: { alignSelf: 'flex-end' },
  ends: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
