// The strip's text. It scrolls, and can be focused, which is how it reaches a
// braille display. Text that does not fit can be opened over the whole screen.
import { clamp } from '@forefeel/shared';
import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { LEADING, radius, sizes, spacing, typography } from '../../theme/theme';
import type { ModeActions } from './useModeActions';

/** With room for four lines of it, the text is set larger than body text. */
const ROOMY_FROM_PT = 4 * typography.passage.fontSize * LEADING;

interface StripTextProps {
  text: string;
  language?: string;
  actions: ModeActions;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
}

export function StripText({
  text,
  language,
  actions,
  expanded,
  onExpand,
}: StripTextProps) {
  const { colors, largeText, scale, tones } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [roomPt, setRoomPt] = useState(sizes.target);
  const [textPt, setTextPt] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [text]);

  const variant = roomPt >= ROOMY_FROM_PT && !largeText ? 'passage' : 'body';
  const type = typography[variant];
  const normalLinePt = type.fontSize * LEADING;
  // Only whole lines are in view, and text stops growing when two fill the room.
  const maxScale = clamp(roomPt / (2 * normalLinePt), 1, type.maxScale);
  const linePt = normalLinePt * Math.min(scale, maxScale);
  const viewPt = Math.max(1, Math.floor((roomPt + 1) / linePt)) * linePt;
  const overflows = textPt - viewPt > linePt / 2;

  return (
    <View
      style={[styles.room, expanded && styles.expandedRoom]}
      onLayout={event => setRoomPt(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scroller}
        style={!expanded && { maxHeight: viewPt }}
        contentContainerStyle={styles.grow}
        onContentSizeChange={(_, height) => setTextPt(height)}
      >
        <Pressable
          accessibilityRole="text"
          accessibilityLanguage={language}
          onPress={() => onExpand(false)}
          style={styles.grow}
          {...actions}
        >
          <AppText variant={variant} maxScale={maxScale}>
            {text}
          </AppText>
        </Pressable>
      </ScrollView>
      {(overflows || expanded) && (
        <Touchable
          tone={tones.plain}
          aria-label="Show all text"
          aria-expanded={expanded}
          onPress={() => onExpand(!expanded)}
          hitSlop={spacing.s}
          style={[
            styles.expander,
            { minHeight: Math.min(roomPt, sizes.target) },
          ]}
          {...actions}
        >
          <Icon name={expanded ? 'less' : 'more'} color={colors.accent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.l,
    paddingRight: spacing.m,
  },
  expandedRoom: { alignItems: 'stretch', marginTop: spacing.l },
  grow: { flexGrow: 1 },
  expander: {
    maxHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
