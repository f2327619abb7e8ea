// Home: three buttons of a quarter of the height each, and a strip above them,
// over the dimmed camera picture. It only watches: the core runs the modes.
import { MODES, type Size } from '@forefeel/shared';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { useWhileShown } from '../../hooks/useWhileShown';
import { spacing } from '../../theme/theme';
import { ModeButton } from './ModeButton';
import { TopStrip } from './TopStrip';
import { useModeActions } from './useModeActions';
import { useModeSwipe } from './useModeSwipe';

export function HomeScreen() {
  const { access, modes, services } = useCore();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.xs);
  const activeMode = useObservable(modes.mode);
  const cameraAllowed = useObservable(access.permission) === 'granted';
  const { swipe, press } = useModeSwipe();
  const { actions, buttonRefs } = useModeActions();
  const [screen, setScreen] = useState<Size>(useSafeAreaFrame());
  const buttonSize = {
    width: screen.width,
    height: Math.ceil(screen.height / 4),
  };

  useWhileShown(
    useCallback(
      scope => {
        modes.setHomeShown(true);
        scope.onClose(() => modes.setHomeShown(false));
      },
      [modes],
    ),
  );

  return (
    <View
      onLayout={event => setScreen(event.nativeEvent.layout)}
      style={[styles.screen, { paddingBottom }]}
    >
      {cameraAllowed && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <services.CameraPreview style={StyleSheet.absoluteFill} />
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.dimmer },
            ]}
          />
        </View>
      )}
      <TopStrip
        mode={activeMode}
        actions={actions}
        buttonsHeight={MODES.length * buttonSize.height + paddingBottom}
      />
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          {MODES.map(mode => (
            <ModeButton
              key={mode}
              ref={buttonRefs[mode]}
              mode={mode}
              active={mode === activeMode}
              size={buttonSize}
              actions={actions}
              onPress={() => press(mode)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
});
