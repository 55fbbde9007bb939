import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** The main-action gradient. Content on it uses the `onFill` color. */
export const GradientView = (viewProps: ViewProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientMiddle, colors.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      {...viewProps}
    />
  );
};
