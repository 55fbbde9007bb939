import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/radii';
import { useTheme } from '../theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progressValue';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  height?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar = ({
  progress,
  label,
  height = 6,
  color = 'primary',
  trackColor = 'track',
  style,
}: ProgressBarProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${clampProgress(progress) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADII.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.round },
});
