import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ThemeContext } from './ThemeContext';

interface ThemeProviderProps {
  preference: 'light' | 'dark' | 'system';
  fontScale: number;
  children: ReactNode;
}

/** May be nested to render a subtree in a fixed appearance or font scale. */
export const ThemeProvider = ({
  preference,
  fontScale,
  children,
}: ThemeProviderProps): ReactElement => {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, fontScale }),
    [isDark, fontScale]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
