import { useContext } from 'react';
import { type Theme, ThemeContext } from './ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
