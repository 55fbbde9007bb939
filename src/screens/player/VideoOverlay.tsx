import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { PlaybackOptions } from './PlaybackOptions';
import { PlayerLabel } from './PlayerLabel';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';
import { useControlsVisibility } from './useControlsVisibility';

interface VideoOverlayProps {
  isFullscreen: boolean;
}

export const VideoOverlay = memo(function VideoOverlay({
  isFullscreen,
}: VideoOverlayProps): ReactElement {
  const { playback } = useAccount();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const title = usePlayback(state => state.item?.title);
  const { isVisible, show, hide, setIsInteracting } = useControlsVisibility();

  if (!isVisible) {
    return (
      <Pressable
        role="button"
        aria-label="Show controls"
        onPress={show}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  /** Observes every touch on the controls without claiming it. */
  const restartHideDelay = (): boolean => {
    show();
    return false;
  };

  return (
    <View onStartShouldSetResponderCapture={restartHideDelay} style={styles.overlay}>
      <Pressable aria-hidden tabIndex={-1} onPress={hide} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.controls,
          isFullscreen && [styles.fullscreenControls, { top, right, bottom, left }],
        ]}
      >
        <View style={[styles.row, styles.topRow]}>
          <PlayerLabel variant="cardTitle" color="onVideo" style={styles.title}>
            {isFullscreen && title}
          </PlayerLabel>
          <PlaybackOptions appearance="video" onSheetChange={setIsInteracting} />
        </View>
        <TransportButtons appearance="video" />
        <View style={styles.row}>
          <SeekBar appearance="video" onDragChange={setIsInteracting} />
          <IconButton
            icon={isFullscreen ? Minimize : Maximize}
            iconSize={20}
            color="onVideo"
            label={isFullscreen ? 'Exit full screen' : 'Full screen'}
            onPress={() => playback.setFullscreen(!isFullscreen)}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.videoOverlay },
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  fullscreenControls: { padding: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  topRow: { paddingRight: SPACING.md },
  title: { flex: 1 },
}));
