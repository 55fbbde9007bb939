import { StyleSheet } from 'react-native';
import type { Theme } from './ThemeContext';
import { useTheme } from './useTheme';

/** Returns a hook whose style sheet is built once per theme and shared by all its callers. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  const getStyles = (theme: Theme): Styles => {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };

  return function useStyles() {
    return getStyles(useTheme());
  };
}
