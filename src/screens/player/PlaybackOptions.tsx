import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { PLAYBACK_RATES } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { SleepTimerSetting, SleepTimerState } from '../../services/playback/createSleepTimer';
import { SPACING } from '../../theme/spacing';
import { formatMinutes } from '../../utils/formatText';
import type { ControlAppearance } from './controlAppearance';
import { OptionButton } from './OptionButton';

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
      <OptionButton
        appearance={appearance}
        icon={Gauge}
        label={`Speed, ${rate}×`}
        text={`${rate}×`}
        isActive={rate !== 1}
        onPress={() => changeSheet('speed')}
      />
      <OptionButton
        appearance={appearance}
        icon={Moon}
        label={`Sleep timer, ${sleepLabel ?? 'off'}`}
        text={sleepLabel ?? 'Sleep'}
        isActive={sleepLabel !== undefined}
        onPress={() => changeSheet('sleepTimer')}
      />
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
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
