import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ContentVisibilityContext } from '../../components/ContentVisibilityContext';
import { useAccount } from '../../hooks/useAccount';
import { LockScreen } from './LockScreen';

interface AppLockGateProps {
  children: ReactNode;
}

/** Hides `children` without unmounting them, so that audio and timers go on under the lock. */
export const AppLockGate = ({ children }: AppLockGateProps): ReactElement => {
  const { isLocked, isCovered } = useStore(useAccount().appLock.state);
  const isHidden = isLocked || isCovered;

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <ContentVisibilityContext value={!isHidden}>{children}</ContentVisibilityContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would detach the video view, which ends background audio on Android.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
