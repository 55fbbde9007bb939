import { memo, type ReactElement } from 'react';
import { type ColorHex, CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface TimerRingProps {
  /** From 1 to `RING_STEP_COUNT`. */
  remainingSteps: number;
  color: ColorToken;
  size: number;
}

export const RING_STEP_COUNT = 180;

/**
 * Display only: the library's own countdown stops in the background. It reads
 * `initialRemainingTime` at mount, so each step has its own key.
 */
export const TimerRing = memo(function TimerRing({
  remainingSteps,
  color,
  size,
}: TimerRingProps): ReactElement {
  const { colors } = useTheme();

  return (
    <CountdownCircleTimer
      key={remainingSteps}
      duration={RING_STEP_COUNT}
      initialRemainingTime={remainingSteps}
      colors={colors[color] as ColorHex}
      trailColor={colors.track as ColorHex}
      size={size}
      strokeWidth={size / 16}
    />
  );
});
