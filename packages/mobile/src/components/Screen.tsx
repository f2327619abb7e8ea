// The frame of every screen but Home: Back, a title that takes the screen
// reader's focus, content that scrolls, and a footer that stays.
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useArrivalFocus } from '../hooks/useArrivalFocus';
import { sizes, spacing } from '../theme/theme';
import { Pill } from './Pill';
import { Title } from './Title';

interface ScreenFrameProps {
  title: string;
  /** Also what the screen reader's escape gesture does. */
  onBack?: () => void;
  corner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  corner,
  footer,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  useArrivalFocus(useCallback(() => titleRef.current, []));
  const hairline = { borderColor: colors.hairline };
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={[styles.screen, { paddingTop: top }]}
    >
      <View style={[styles.bar, hairline]}>
        {onBack && <Pill label="Back" icon="back" onPress={onBack} />}
        <View style={styles.corner}>{corner}</View>
      </View>
      <ScrollView
        persistentScrollbar
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: spacing.l + bottom },
        ]}
      >
        <Title ref={titleRef}>{title}</Title>
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, hairline, { marginBottom: bottom }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.l,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  corner: { marginLeft: 'auto' },
  content: {
    flexGrow: 1,
    gap: spacing.l,
    padding: spacing.l,
  },
  footer: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
