// A screen's title, as one element that the focus can be moved to.
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { AppText } from './AppText';

interface TitleProps {
  ref?: Ref<View>;
  children: string;
}

export function Title({ ref, children }: TitleProps) {
  return (
    <View
      ref={ref}
      accessible
      role="heading"
      aria-label={children}
      tabIndex={0}
      style={styles.title}
    >
      <AppText variant="title">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
});
