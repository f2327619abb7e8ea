// The face of a mode that is not running: its icon, its name and what it is for.
import { MODE_NAMES, MODE_SUMMARIES } from '@forefeel/shared';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { useTheme } from '../../context/ThemeContext';
import { spacing, typography } from '../../theme/theme';
import { FittedLine, sizeToFit } from './FittedLine';
import { roomIn, Tile, TILE_GAP, type ModeTileProps } from './Tile';

const NAME_PT = 42;
const BADGE_SHARE = { normal: 0.24, largeText: 0.17 };

export function IdleTile({ mode, size, pressed }: ModeTileProps) {
  const { largeText, scale, tones } = useTheme();
  const room = roomIn(size);
  const badge = room.width * BADGE_SHARE[largeText ? 'largeText' : 'normal'];
  const width = room.width - badge - TILE_GAP - spacing.xs;
  // All three names, and all three summaries, share the size of the longest.
  const sharedSize = (texts: Record<string, string>, wanted: number) =>
    Math.min(
      wanted * scale,
      ...Object.values(texts).map(text => sizeToFit(text, width)),
    );
  const line = { width, color: tones.glass.ink };
  return (
    <Tile tone={tones.glass} size={size} pressed={pressed}>
      <IconBadge name={mode} size={badge} tone="primary" />
      <View style={styles.words}>
        <FittedLine fontSize={sharedSize(MODE_NAMES, NAME_PT)} {...line}>
          {MODE_NAMES[mode]}
        </FittedLine>
        {!largeText && (
          <FittedLine
            weight="regular"
            fontSize={sharedSize(MODE_SUMMARIES, typography.label.fontSize)}
            {...line}
          >
            {MODE_SUMMARIES[mode]}
          </FittedLine>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, marginLeft: spacing.xs },
});
