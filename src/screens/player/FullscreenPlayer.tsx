import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Overlay } from '../../components/Overlay';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { VideoSurface } from './VideoSurface';

export const FullscreenPlayer = (): ReactElement => {
  const { playback, services, appLock } = useAccount();
  const { orientationLock } = services;
  const isLocked = useStore(appLock.state, state => state.isLocked);

  useEffect(() => {
    if (isLocked) return;
    runDetached('Locking to landscape', orientationLock.lock('landscape'));
    return () => runDetached('Locking to portrait', orientationLock.lock('portrait'));
  }, [isLocked, orientationLock]);

  return (
    <Overlay isVisible label="Full-screen video" onClose={() => playback.setFullscreen(false)}>
      <StatusBar hidden />
      <View role="group" aria-label="Video player" style={StyleSheet.absoluteFill}>
        <VideoSurface isFullscreen />
      </View>
    </Overlay>
  );
};
