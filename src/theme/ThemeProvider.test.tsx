import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ThemeProvider } from './ThemeProvider';
import { useTheme } from './useTheme';

function renderTheme({ width, height, fontScale = 1, systemFontScale = 1 }) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: systemFontScale } });
  const wrapper = ({ children }) => (
    <ThemeProvider preference="light" fontScale={fontScale}>
      {children}
    </ThemeProvider>
  );
  return renderHook(useTheme, { wrapper }).result.current;
}

it('is not narrow on a small phone at the default text size', () => {
  expect(renderTheme({ width: 320, height: 640 }).isNarrow).toBe(false);
});

it('is narrow when the app and system font scales together leave too little width', () => {
  const theme = renderTheme({ width: 390, height: 844, fontScale: 1.2, systemFontScale: 1.2 });
  expect(theme.isNarrow).toBe(true);
});

it('stays narrow while a fullscreen video rotates the window', () => {
  expect(renderTheme({ width: 640, height: 320, fontScale: 1.4 }).isNarrow).toBe(true);
});
