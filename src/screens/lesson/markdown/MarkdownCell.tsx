import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/useTheme';

interface MarkdownCellProps {
  role: 'columnheader' | 'cell';
  /** The column's width at a font scale of 1. */
  width: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const MarkdownCell = ({ role, width, style, children }: MarkdownCellProps): ReactElement => {
  const { fontScale } = useTheme();

  return (
    <View role={role} style={[style, { width: width * fontScale * PixelRatio.getFontScale() }]}>
      {children}
    </View>
  );
};
