import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { PressableArea } from '../../components/PressableArea';
import { PLAYBACK_RATES } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { SleepTimerSetting, SleepTimerState } from '../../services/playback/createSleepTimer';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatMinutes } from '../../utils/formatText';
import { CONTROL_COLORS, type ControlAppearance } from './controlAppearance';
import { PlayerLabel } from './PlayerLabel';

interface PlaybackOptionsProps {
  appearance: ControlAppearance;
  onSheetChange?: (isOpen: boolean) => void;
}

const RATE_OPTIONS = PLAYBACK_RATES.map(rate => ({
  value: rate,
  label: rate === 1 ? '1× (normal)' : `${rate}×`,
}));
const DURATION_OPTIONS = [5, 15, 30, 45, 60].map(value => ({ value, label: formatMinutes(value) }));

const formatSleepTimer = ({ setting, remainingSec }: SleepTimerState): string | undefined => {
  if (setting === 'off') return undefined;
  return setting === 'endOfItem' ? 'At the end' : formatMinutes(Math.ceil(remainingSec / 60));
};

/** The speed and sleep-timer buttons, with their sheets. */
export const PlaybackOptions = ({
  appearance,
  onSheetChange,
}: PlaybackOptionsProps): ReactElement => {
  const { sleepTimer } = useAccount().playback;
  const { colors } = useTheme();
  const { content, progress } = CONTROL_COLORS[appearance];
  const changeSettings = useChangeSettings();
  const rate = useSettings(settings => settings.playbackRate);
  const isEpisode = usePlayback(state => state.item?.kind === 'episode');
  const sleepSetting = useStore(sleepTimer.state, state => state.setting);
  const sleepLabel = useStore(sleepTimer.state, formatSleepTimer);
  const [openSheet, setOpenSheet] = useState<'speed' | 'sleepTimer'>();

  const changeSheet = (sheet?: typeof openSheet): void => {
    setOpenSheet(sheet);
    onSheetChange?.(sheet !== undefined);
  };

  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={`Speed, ${rate}×`}
        onPress={() => changeSheet('speed')}
        style={styles.button}
      >
        <Gauge size={20} color={colors[content]} />
        <PlayerLabel color={content}>{rate}×</PlayerLabel>
      </PressableArea>
      <PressableArea
        aria-label={`Sleep timer, ${sleepLabel ?? 'off'}`}
        onPress={() => changeSheet('sleepTimer')}
        style={styles.button}
      >
        <Moon size={20} color={colors[sleepLabel ? progress : content]} />
        {(sleepLabel !== undefined || appearance === 'surface') && (
          <PlayerLabel color={content}>{sleepLabel ?? 'Sleep timer'}</PlayerLabel>
        )}
      </PressableArea>
      {openSheet === 'speed' && (
        <ChoiceSheet
          isVisible
          title="Speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={playbackRate => changeSettings({ playbackRate })}
          onClose={() => changeSheet()}
        />
      )}
      {openSheet === 'sleepTimer' && (
        <ChoiceSheet<SleepTimerSetting>
          isVisible
          title="Sleep timer"
          options={[
            { value: 'off', label: 'Off' },
            ...DURATION_OPTIONS,
            { value: 'endOfItem', label: `End of this ${isEpisode ? 'episode' : 'lesson'}` },
          ]}
          value={sleepSetting}
          onChange={sleepTimer.set}
          onClose={() => changeSheet()}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
