import { memo, type ReactElement, useEffect, useId } from 'react';
import { View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { runDetached } from '../../utils/runDetached';
import { getFailureMessage } from './failureMessages';
import { VideoFailure } from './VideoFailure';
import { VideoOverlay } from './VideoOverlay';

interface VideoSurfaceProps {
  isFullscreen: boolean;
}

/** The player's current video with its controls, or the reason why it cannot play. */
export const VideoSurface = memo(function VideoSurface({
  isFullscreen,
}: VideoSurfaceProps): ReactElement {
  const { player, keepAwake } = useServices();
  const styles = useStyles();
  const keepAwakeTag = useId();
  const isPlaying = usePlayback(state => state.isPlaying);
  const isLoading = usePlayback(state => state.status === 'loading');
  const failureMessage = usePlayback(getFailureMessage);

  useEffect(() => {
    if (!isPlaying) return;
    runDetached('Keeping the screen on', keepAwake.activate(keepAwakeTag));
    return () => runDetached('Releasing the screen', keepAwake.deactivate(keepAwakeTag));
  }, [isPlaying, keepAwake, keepAwakeTag]);

  if (failureMessage) return <VideoFailure message={failureMessage} isFullscreen={isFullscreen} />;

  return (
    <View style={styles.surface}>
      {/* While a source loads, the view would show the last frame of the previous one. */}
      {!isLoading && (
        <View aria-hidden style={styles.surface}>
          <player.View />
        </View>
      )}
      <VideoOverlay isFullscreen={isFullscreen} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.videoBackground },
}));
