// A control laid over a face that shows more than its name. A screen reader gets
// only the short name and its hint, and is not disturbed when the face changes.
import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

interface PressableFaceProps extends Omit<PressableProps, 'children'> {
  ref?: Ref<View>;
  children: (pressed: boolean) => ReactNode;
}

export function PressableFace({ children, ...control }: PressableFaceProps) {
  const [pressed, setPressed] = useState(false);
  return (
    <View>
      <View aria-hidden>{children(pressed)}</View>
      <Pressable
        role="button"
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[StyleSheet.absoluteFill, styles.focusRing]}
        {...control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Outside the control, a keyboard's focus ring would be clipped.
  focusRing: { outlineOffset: -2 },
});
