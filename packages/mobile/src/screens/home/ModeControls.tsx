// The small controls that the active mode keeps beside Settings.
import {
  CAMERA_BUTTON_LABELS,
  languageName,
  type Mode,
} from '@forefeel/shared';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { LevelMeter } from '../../components/LevelMeter';
import { BAR_MAX_SCALE, Pill } from '../../components/Pill';
import { Toggle } from '../../components/Toggle';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useField, useObservable } from '../../hooks/useObservable';
import { spacing } from '../../theme/theme';
import type { ModeActions } from './useModeActions';

const ROOM_FOR_LABELS_PT = 375;

interface ModeControlsProps {
  mode: Mode;
  actions: ModeActions;
}

export function ModeControls({ mode, actions }: ModeControlsProps) {
  const { access, describe, modes, readText } = useCore();
  const { colors, largeText } = useTheme();
  const { width } = useSafeAreaFrame();
  const permission = useObservable(access.permission);
  const auto = useField(describe.view, 'auto');
  const language = useField(readText.view, 'language');
  const repeatButton = (onPress: () => void) => (
    <Pill
      label="Repeat"
      icon="repeat"
      iconOnly={largeText || width < ROOM_FOR_LABELS_PT}
      onPress={onPress}
      {...actions}
    />
  );

  // With nothing to repeat yet, silence would leave the user guessing.
  const repeatDescription = () =>
    describe.view.get().description
      ? describe.repeat()
      : modes.press('describe');

  if (permission !== 'granted') {
    return (
      <Pill
        tone="primary"
        label={CAMERA_BUTTON_LABELS[permission]}
        maxScale={1.2}
        onPress={() => access.obtain()}
        {...actions}
      />
    );
  }
  switch (mode) {
    case 'walking':
      return (
        <View aria-hidden style={styles.brand}>
          <LevelMeter level="alarm" color={colors.accent} height={28} />
          <AppText variant="heading" maxScale={BAR_MAX_SCALE}>
            Forefeel
          </AppText>
        </View>
      );
    case 'describe':
      return (
        <>
          {repeatButton(repeatDescription)}
          <Pill
            role="switch"
            label="Auto"
            aria-checked={auto}
            accessibilityHint="Describes each new view"
            onPress={() => describe.setAuto(!auto)}
            {...actions}
          >
            <Toggle on={auto} />
          </Pill>
        </>
      );
    case 'readText':
      return (
        <>
          {repeatButton(() => readText.repeat())}
          {language && (
            <View accessible style={styles.language} {...actions}>
              <AppText variant="label" maxScale={BAR_MAX_SCALE}>
                {languageName(language)}
              </AppText>
            </View>
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  language: { marginLeft: spacing.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginLeft: spacing.xs,
  },
});
