import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Passes every prop on, because Android's ScrollView nests itself in this as `children`. */
export const ThemedRefreshControl = (props: RefreshControlProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <RefreshControl
      {...props}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
