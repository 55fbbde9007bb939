import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { PasswordCheckCard } from '../../components/PasswordCheckCard';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';

/** While the app is only covered, this is the logo alone. */
export const LockScreen = (): ReactElement => {
  const { appLock } = useAccount();
  const { isLocked, needsPassword } = useStore(appLock.state);

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <Logo />
        <Typography role="heading" variant="title" align="center" style={styles.title}>
          {isLocked ? 'Waymark is locked' : 'Waymark'}
        </Typography>
        {isLocked && !needsPassword && (
          <Typography align="center" style={styles.message}>
            Use your face, fingerprint or passcode to continue.
          </Typography>
        )}
      </View>
      {isLocked && !needsPassword && (
        <Button
          label="Unlock"
          size="large"
          icon={FingerprintPattern}
          onPress={appLock.unlock}
          style={styles.button}
        />
      )}
      {isLocked && needsPassword && (
        <PasswordCheckCard actionLabel="Unlock" onSubmit={appLock.unlockWithPassword} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  brand: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 280 },
  button: { alignSelf: 'center', minWidth: 220 },
});
