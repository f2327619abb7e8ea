// A card's row that is a button or a switch. Its detail is spoken as the hint.
import { View, type AccessibilityProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { PressableFace } from './PressableFace';
import { RowContent, type RowContentProps } from './RowContent';

interface PressableRowProps
  extends Omit<RowContentProps, 'ink'>, AccessibilityProps {
  highlighted?: boolean;
  onPress: () => void;
}

export function PressableRow({
  label,
  detail,
  leading,
  trailing,
  highlighted = false,
  ...control
}: PressableRowProps) {
  const tone = useTheme().tones[highlighted ? 'primary' : 'plain'];
  return (
    <PressableFace aria-label={label} accessibilityHint={detail} {...control}>
      {pressed => (
        <View style={{ backgroundColor: pressed ? tone.pressed : tone.fill }}>
          <RowContent
            label={label}
            detail={detail}
            leading={leading}
            trailing={trailing}
            ink={highlighted ? tone.ink : undefined}
          />
        </View>
      )}
    </PressableFace>
  );
}
