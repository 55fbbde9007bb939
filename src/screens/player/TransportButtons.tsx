import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { isWaitingForMedia } from '../../services/playback/playbackState';
import { SPACING } from '../../theme/spacing';
import type { ControlAppearance } from './controlAppearance';
import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';

interface TransportButtonsProps {
  appearance: ControlAppearance;
}

export const TransportButtons = ({ appearance }: TransportButtonsProps): ReactElement => {
  const { playback } = useAccount();
  const isPlaying = usePlayback(state => state.isPlaying);
  const isWaiting = usePlayback(isWaitingForMedia);

  return (
    <View style={styles.row}>
      <SkipButton direction="back" appearance={appearance} />
      <PlayButton
        appearance={appearance}
        size={60}
        label={isPlaying ? 'Pause' : 'Play'}
        isPlaying={isPlaying}
        isWaiting={isWaiting}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <SkipButton direction="forward" appearance={appearance} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: SPACING.xxl },
});
