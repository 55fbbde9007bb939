import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progressValue';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorToken;
  /** Centered in the ring. */
  children?: ReactNode;
}

export const ProgressRing = ({
  progress,
  label,
  size = 64,
  strokeWidth = 6,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement => {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <View>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
