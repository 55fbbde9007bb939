import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '../components/Screen';
import { ThemedStatusBar } from '../components/ThemedStatusBar';
import { ToastHost } from '../components/ToastHost';
import { useAccountManager } from '../hooks/useAccountManager';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FailureScreen } from '../screens/failure/FailureScreen';
import type { AccountState } from '../services/account/createAccountManager';
import { useTheme } from '../theme/useTheme';

interface SignedOutRootProps {
  state: Exclude<AccountState, { phase: 'open' }>;
}

export const SignedOutRoot = ({ state }: SignedOutRootProps): ReactElement => {
  const accountManager = useAccountManager();
  const { colors } = useTheme();

  return (
    <>
      <ThemedStatusBar />
      {state.phase === 'loading' && (
        <Screen isScrollable={false} contentStyle={styles.centered}>
          <ActivityIndicator aria-label="Loading" color={colors.primary} />
        </Screen>
      )}
      {state.phase === 'signedOut' && <SignInScreen expiredEmail={state.expiredEmail} />}
      {state.phase === 'storageFailure' && (
        <FailureScreen
          title="Can’t open your data"
          message="Waymark couldn’t use this phone’s storage. Check that there is some free space, then try again."
          onRetry={accountManager.start}
        />
      )}
      <ToastHost />
    </>
  );
};

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
