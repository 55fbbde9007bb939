import { createContext } from 'react';
import { type Colors, LIGHT_COLORS } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  fontScale: 1,
});
