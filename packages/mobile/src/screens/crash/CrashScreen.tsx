// Shown, spoken and felt after a crash, since the user may still be walking.
import { CRASH_WORDS, warnOfCrash } from '@forefeel/shared';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Title } from '../../components/Title';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps) {
  const core = useCore();
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const button = useRef<View>(null);

  useEffect(() => {
    const scope = core.appScope.child();
    // Focus goes first, or reading the button would cut off the warning.
    if (button.current) core.services.moveFocus(button.current);
    warnOfCrash(core, scope);
    return () => scope.close();
  }, [core]);

  const restart = () => {
    // If one mode's screen is at fault, it must not keep the radar from the user.
    core.modes.press('walking');
    onRestart();
  };

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView
        persistentScrollbar
        style={[styles.scroller, { borderColor: colors.hairline }]}
        contentContainerStyle={styles.words}
      >
        <Title>{CRASH_WORDS.title}</Title>
        <Notice>{CRASH_WORDS.meaning}</Notice>
      </ScrollView>
      <Button
        ref={button}
        label="Restart"
        textVariant="title"
        onPress={restart}
        style={styles.restart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scroller: { flexGrow: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  words: { gap: spacing.l, padding: spacing.l, paddingTop: spacing.xxl },
  restart: { flexGrow: 1, minHeight: '30%', margin: spacing.l },
});
