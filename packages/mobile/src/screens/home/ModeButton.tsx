// One of Home's three buttons. Its name never changes, so a screen reader stays
// quiet while the readout does; a tap speaks what is shown.
import {
  MODE_NAMES,
  MODE_SUMMARIES,
  type Mode,
  type Size,
} from '@forefeel/shared';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableFace } from '../../components/PressableFace';
import { spacing } from '../../theme/theme';
import { ActiveTile } from './ActiveTile';
import { IdleTile } from './IdleTile';
import type { ModeActions } from './useModeActions';

const ACTIVE_HINTS: Record<Mode, string> = {
  walking: 'Speaks the distance',
  describe: 'Describes what is ahead',
  readText: 'Pauses or resumes',
};

/** The tile is drawn inside the button, so the gaps can be pressed too. */
const MARGIN = { horizontal: spacing.s, vertical: spacing.xs };

interface ModeButtonProps {
  ref: Ref<View>;
  mode: Mode;
  active: boolean;
  size: Size;
  actions: ModeActions;
  onPress: () => void;
}

export function ModeButton({
  ref,
  mode,
  active,
  size,
  actions,
  onPress,
}: ModeButtonProps) {
  const ModeTile = active ? ActiveTile : IdleTile;
  const tileSize = {
    width: size.width - 2 * MARGIN.horizontal,
    height: size.height - 2 * MARGIN.vertical,
  };
  return (
    <PressableFace
      ref={ref}
      role="button"
      aria-label={MODE_NAMES[mode]}
      accessibilityHint={active ? ACTIVE_HINTS[mode] : MODE_SUMMARIES[mode]}
      accessibilityState={{ selected: active }}
      // In a browser, a selected button is called pressed.
      aria-pressed={active}
      onPress={onPress}
      {...actions}
    >
      {pressed => (
        <View style={styles.face}>
          <ModeTile mode={mode} size={tileSize} pressed={pressed} />
        </View>
      )}
    </PressableFace>
  );
}

const styles = StyleSheet.create({
  face: {
    paddingHorizontal: MARGIN.horizontal,
    paddingVertical: MARGIN.vertical,
  },
});
