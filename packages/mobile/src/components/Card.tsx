// A rounded card of rows with hairlines between them, under an optional heading.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../theme/theme';
import { AppText } from './AppText';

interface CardProps {
  heading?: string;
  children: ReactNode;
}

export function Card({ heading, children }: CardProps) {
  const { colors } = useTheme();
  const hairline = { borderColor: colors.hairline };
  return (
    <View>
      {heading && (
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {heading}
        </AppText>
      )}
      <View style={[styles.card, hairline, { backgroundColor: colors.card }]}>
        {Children.map(
          children,
          (row, index) =>
            row && (
              <View style={index > 0 && [styles.laterRow, hairline]}>
                {row}
              </View>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.xs, marginVertical: spacing.s },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth },
});
