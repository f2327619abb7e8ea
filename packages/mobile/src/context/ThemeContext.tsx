// The palette and text size that the system asks for.
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import {
  StatusBar,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';

import { palettes, type Palette } from '../theme/theme';

const LARGE_TEXT_FROM = 1.3;

interface Theme extends Palette {
  /** How much larger than normal the user wants text. */
  scale: number;
  /** The part of `scale` that the system does not apply by itself. */
  textScale: number;
  /** Rows stack and ornaments go, to leave words the full width. */
  largeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ textScale, children }: ThemeProviderProps) {
  const isDark = useColorScheme() === 'dark';
  const scale = useWindowDimensions().fontScale * textScale;
  const theme = useMemo(
    () => ({
      ...(isDark ? palettes.dark : palettes.light),
      scale,
      textScale,
      largeText: scale >= LARGE_TEXT_FROM,
    }),
    [isDark, scale, textScale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.page, { backgroundColor: theme.colors.page }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
