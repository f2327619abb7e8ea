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
import type { ModeActions } from './useModeActions';
import { useStripText } from './useStripText';

interface TopStripProps {
  mode: Mode;
  actions: ModeActions;
}

export function TopStrip({ mode, actions }: TopStripProps) {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const { text, language } = useStripText(mode);
  const surface = {
    paddingTop: Math.max(top, spacing.s),
    backgroundColor: tones.glass.fill,
  };
  return (
    <View style={[styles.strip, surface]}>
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
      <StripText text={text} language={language} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    marginBottom: spacing.xs,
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
