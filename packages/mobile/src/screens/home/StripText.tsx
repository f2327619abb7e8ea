// The strip's text. It scrolls, shows when there is more, and can be focused,
// which is how it reaches a braille display.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { LEADING, spacing, typography } from '../../theme/theme';
import type { ModeActions } from './useModeActions';

const LINE_PT = typography.body.fontSize * LEADING;

interface StripTextProps {
  text: string;
  language?: string;
  actions: ModeActions;
}

export function StripText({ text, language, actions }: StripTextProps) {
  const { scale, tones } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [roomPt, setRoomPt] = useState(LINE_PT);
  const [textPt, setTextPt] = useState(0);
  const [scrolledPt, setScrolledPt] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [text]);

  // Only whole lines are in view, and at least one.
  const maxScale = Math.min(typography.body.maxScale, roomPt / LINE_PT);
  const linePt = LINE_PT * Math.min(scale, Math.max(1, maxScale));
  const viewPt = Math.max(1, Math.floor(roomPt / linePt)) * linePt;
  const hasMore = textPt - scrolledPt - viewPt > linePt / 2;

  return (
    <View
      style={styles.room}
      onLayout={event => setRoomPt(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scroller}
        style={[styles.scroller, { maxHeight: viewPt }]}
        snapToInterval={linePt}
        scrollEventThrottle={50}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={(_, height) => setTextPt(height)}
        onScroll={event => setScrolledPt(event.nativeEvent.contentOffset.y)}
      >
        <View
          accessible
          tabIndex={0}
          accessibilityLanguage={language}
          style={styles.text}
          {...actions}
        >
          <AppText color={tones.glass.ink} maxScale={maxScale}>
            {text}
          </AppText>
        </View>
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Icon name="more" color={tones.glass.ink} size={spacing.xl} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
  scroller: { flexGrow: 0 },
  text: { paddingLeft: spacing.l, paddingRight: spacing.xxl },
  more: {
    position: 'absolute',
    right: spacing.s,
    bottom: spacing.xs,
    pointerEvents: 'none',
  },
});
