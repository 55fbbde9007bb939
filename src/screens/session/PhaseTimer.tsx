import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Typography } from '../../components/Typography';
import type { LiveSession } from '../../domain/liveSession';
import { getCurrentPhase, getPhaseRemainingSec } from '../../domain/liveSession';
import { useSessionClock } from '../../hooks/useSessionClock';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { formatClock } from '../../utils/formatText';
import { RING_STEP_COUNT, TimerRing } from './TimerRing';

interface PhaseTimerProps {
  session: LiveSession;
}

const LONG_TIME_LENGTH = 6;
const RING_SIZE = 160;
/** Leaves room for the questions in a short window, and for the buttons in a narrow one. */
const COMPACT_RING_SIZE = 120;
const COMPACT_WINDOW_HEIGHT = 740;

const getAppearance = (
  isPaused: boolean,
  isOvertime: boolean
): { caption: string; color: ColorToken } => {
  if (isPaused) return { caption: 'paused', color: 'textMuted' };
  return isOvertime ? { caption: 'over', color: 'accent' } : { caption: 'left', color: 'primary' };
};

export const PhaseTimer = ({ session }: PhaseTimerProps): ReactElement => {
  const { fontScale, isNarrow } = useTheme();
  const { height } = useWindowDimensions();
  const size = isNarrow || height < COMPACT_WINDOW_HEIGHT ? COMPACT_RING_SIZE : RING_SIZE;
  const remainingSec = useSessionClock(now => getPhaseRemainingSec(session, now));
  const isOvertime = remainingSec <= 0;
  const { caption, color } = getAppearance(session.isPaused, isOvertime);
  const time = isOvertime ? `+${formatClock(-remainingSec)}` : formatClock(remainingSec);
  const remainingShare = isOvertime ? 1 : remainingSec / getCurrentPhase(session).plannedSec;
  // The digits fill the ring already, so the font scale does not apply to them.
  const fontSize = (size * (time.length >= LONG_TIME_LENGTH ? 0.17 : 0.23)) / fontScale;

  return (
    <View accessible role="timer" aria-label={`Phase: ${time} ${caption}`}>
      <TimerRing
        remainingSteps={Math.ceil(remainingShare * RING_STEP_COUNT)}
        color={color}
        size={size}
      />
      <View style={styles.center}>
        <Typography variant="screenTitle" isTabular allowFontScaling={false} style={{ fontSize }}>
          {time}
        </Typography>
        <Typography variant="overline" color={color} allowFontScaling={false}>
          {caption}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
