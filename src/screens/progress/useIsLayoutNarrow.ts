import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/useTheme';

const MIN_SCALED_WIDTH = 300;

/** True when the window is so narrow for the text size that rows must drop their decoration. */
export const useIsLayoutNarrow = (): boolean => {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  return width / (systemFontScale * useTheme().fontScale) < MIN_SCALED_WIDTH;
};
