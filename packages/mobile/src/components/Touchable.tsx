// Anything that can be pressed: a surface in one of the theme's tones, which
// changes colour under the finger.
import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { sizes, type Tone } from '../theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ tone, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        {
          backgroundColor: pressed ? tone.pressed : tone.fill,
          borderColor: tone.outline,
        },
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
});
