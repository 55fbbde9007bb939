import { createContext } from 'react';
import { type Colors, LIGHT_COLORS } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
  /** True when the phone is so narrow for the text size that rows drop their decoration. */
  isNarrow: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  fontScale: 1,
  isNarrow: false,
});
