import { StyleSheet } from 'react-native';
import type { Theme } from './ThemeContext';
import { useTheme } from './useTheme';

const styleGetters: ((theme: Theme) => unknown)[] = [];

/** Builds the style sheets of every loaded module ahead of their first render. */
export const preloadStyles = (theme: Theme): void =>
  styleGetters.forEach(getStyles => getStyles(theme));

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

  styleGetters.push(getStyles);

  return function useStyles() {
    return getStyles(useTheme());
  };
}
