import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ThemeContext } from './ThemeContext';

interface ThemeProviderProps {
  preference: 'light' | 'dark' | 'system';
  fontScale: number;
  children: ReactNode;
}

const MIN_SCALED_WIDTH = 300;

/** May be nested to render a subtree in a fixed appearance or font scale. */
export const ThemeProvider = ({
  preference,
  fontScale,
  children,
}: ThemeProviderProps): ReactElement => {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  // The shorter side, so that rotating for a fullscreen video does not change the theme.
  const isNarrow = Math.min(width, height) / (systemFontScale * fontScale) < MIN_SCALED_WIDTH;
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, fontScale, isNarrow }),
    [isDark, fontScale, isNarrow]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
