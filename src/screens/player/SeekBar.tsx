import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKIP_SEC } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatClock } from '../../utils/formatText';
import { CONTROL_COLORS, type ControlAppearance } from './controlAppearance';
import { PlayerLabel } from './PlayerLabel';

interface SeekBarProps {
  appearance: ControlAppearance;
  onDragChange?: (isDragging: boolean) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const SeekBar = ({ appearance, onDragChange }: SeekBarProps): ReactElement => {
  const { playback } = useAccount();
  const { colors } = useTheme();
  const { content, progress, track } = CONTROL_COLORS[appearance];
  const positionSec = usePlayback(state => Math.floor(state.positionSec));
  const durationSec = usePlayback(state => Math.floor(state.durationSec));
  // `startSec` holds the slider's value still during a drag, so that playback cannot move the thumb.
  const [drag, setDrag] = useState<{ startSec: number; targetSec: number }>();

  const startDrag = (targetSec: number): void => {
    setDrag({ startSec: positionSec, targetSec });
    onDragChange?.(true);
  };

  const finishDrag = (targetSec: number): void => {
    playback.seek(Math.floor(targetSec));
    setDrag(undefined);
    onDragChange?.(false);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={`${formatClock(positionSec)} of ${formatClock(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        playback.skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
      style={styles.row}
    >
      <PlayerLabel color={content}>{formatClock(drag?.targetSec ?? positionSec)}</PlayerLabel>
      <View aria-hidden style={styles.track}>
        <Slider
          tapToSeek
          disabled={durationSec === 0}
          value={drag?.startSec ?? positionSec}
          maximumValue={Math.max(durationSec, 1)}
          minimumTrackTintColor={colors[progress]}
          maximumTrackTintColor={colors[track]}
          thumbTintColor={colors[progress]}
          thumbSize={14}
          onSlidingStart={startDrag}
          onValueChange={targetSec => drag && setDrag({ ...drag, targetSec })}
          onSlidingComplete={finishDrag}
          style={styles.slider}
        />
      </View>
      <PlayerLabel color={content}>{formatClock(durationSec)}</PlayerLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
