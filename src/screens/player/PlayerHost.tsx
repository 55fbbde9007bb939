import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { FullscreenPlayer } from './FullscreenPlayer';

/**
 * Keeps one video view attached on every screen. Without a view, Android ends the media session
 * and iOS pauses in the background.
 */
export const PlayerHost = (): ReactElement => {
  const { player } = useServices();
  const isFullscreen = usePlayback(state => state.isFullscreen);

  return (
    <>
      <View aria-hidden style={styles.hiddenView}>
        <player.View />
      </View>
      {isFullscreen && <FullscreenPlayer />}
    </>
  );
};

const styles = StyleSheet.create({
  hiddenView: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
