// Text in one of the theme's styles, at the user's size.
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { LEADING, typography, type TextVariant } from '../theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Limits growth further, inside a box of a fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, textScale } = useTheme();
  const type = typography[variant];
  const limit = Math.max(1, Math.min(maxScale, type.maxScale));
  const fontSize = type.fontSize * Math.min(textScale, limit);
  return (
    <Text
      maxFontSizeMultiplier={limit}
      style={[
        {
          color: color ?? colors.text,
          fontFamily: type.fontFamily,
          fontSize,
          lineHeight: fontSize * LEADING,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
