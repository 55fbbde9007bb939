import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentVisibilityContext } from '../../components/ContentVisibilityContext';
import { Overlay } from '../../components/Overlay';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { VideoStage } from './VideoStage';

export const FullscreenPlayer = (): ReactElement => {
  const { playback, services } = useAccount();
  const { orientationLock } = services;
  const isContentVisible = useContext(ContentVisibilityContext);

  useEffect(() => {
    if (!isContentVisible) return;
    runDetached('Locking to landscape', orientationLock.lock('landscape'));
    return () => runDetached('Locking to portrait', orientationLock.lock('portrait'));
  }, [isContentVisible, orientationLock]);

  return (
    <Overlay isVisible label="Full-screen video" onClose={() => playback.setFullscreen(false)}>
      <StatusBar hidden />
      <View role="group" aria-label="Video player" style={StyleSheet.absoluteFill}>
        <VideoStage isFullscreen />
      </View>
    </Overlay>
  );
};
