// The strip above Home's buttons: the mode's own controls, Settings in the
// corner, and the mode's text.
import type { Mode } from '@forefeel/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill } from '../../components/Pill';
import { useTheme } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/types';
import { radius, spacing } from '../../theme/theme';
import { ModeControls } from './ModeControls';
import { StripText } from './StripText';
import { useExpandedText } from './useExpandedText';
import type { ModeActions } from './useModeActions';
import { useStripText } from './useStripText';

interface TopStripProps {
  mode: Mode;
  actions: ModeActions;
  /** From the top of the first button to the bottom of the screen. */
  buttonsHeight: number;
}

export function TopStrip({ mode, actions, buttonsHeight }: TopStripProps) {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { text, language } = useStripText(mode);
  const [expanded, setExpanded] = useExpandedText();
  const surface = {
    paddingTop: Math.max(top, spacing.s),
    paddingBottom: expanded ? bottom : spacing.xs,
    bottom: expanded ? 0 : buttonsHeight,
    backgroundColor: colors.card,
  };
  return (
    <View style={[styles.strip, !expanded && styles.rounded, surface]}>
      <View style={styles.bar}>
        <View style={styles.controls}>
          <ModeControls mode={mode} actions={actions} />
        </View>
        <Pill
          label="Settings"
          icon="settings"
          iconOnly
          onPress={() => navigation.navigate('Settings')}
          {...actions}
        />
      </View>
      <StripText
        text={text}
        language={language}
        actions={actions}
        expanded={expanded}
        onExpand={setExpanded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
  },
  rounded: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  bar: { flexDirection: 'row', gap: spacing.s, paddingHorizontal: spacing.m },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
  },
});
