// The app's mark and name, filling whatever room the welcome leaves.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LevelMeter } from '../../components/LevelMeter';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme/theme';

const MIN_HEIGHT = 168;
const MARK_SHARE = 0.4;

export function BrandPanel() {
  const { fill, ink } = useTheme().tones.primary;
  const [height, setHeight] = useState(MIN_HEIGHT);
  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, { backgroundColor: fill }]}
    >
      <LevelMeter level="alarm" color={ink} height={height * MARK_SHARE} />
      <AppText variant="title" color={ink} maxScale={1}>
        Forefeel
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
    borderRadius: radius.tile,
  },
});
