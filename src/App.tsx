import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AccountManagerContext } from './hooks/useAccountManager';
import { ServicesContext } from './hooks/useServices';
import { AccountRoot } from './navigation/AccountRoot';
import { SignedOutRoot } from './navigation/SignedOutRoot';
import { CrashBoundary } from './screens/failure/CrashBoundary';
import { createAccountManager } from './services/account/createAccountManager';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';
import type { Services } from './types/services';

interface AppProps {
  services: Services;
}

void SplashScreen.preventAutoHideAsync();

export const App = ({ services }: AppProps): ReactElement => {
  const [accountManager] = useState(() => createAccountManager(services));
  const accountState = useStore(accountManager.state);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRenderText = areFontsLoaded || fontError !== null;
  // The splash screen covers the first load, so nothing is rendered beneath it.
  const [hasFirstScreen, setHasFirstScreen] = useState(false);
  if (!hasFirstScreen && canRenderText && accountState.phase !== 'loading') setHasFirstScreen(true);

  useEffect(() => {
    void accountManager.start();
    return accountManager.stop;
  }, [accountManager]);

  useEffect(() => {
    if (hasFirstScreen) SplashScreen.hide();
  }, [hasFirstScreen]);

  const root =
    accountState.phase === 'open' ? (
      <AccountRoot key={accountState.account.uid} account={accountState.account} />
    ) : (
      <SignedOutRoot state={accountState} />
    );

  return (
    <ServicesContext value={services}>
      <AccountManagerContext value={accountManager}>
        <SafeAreaProvider>
          <ThemeProvider preference="system" fontScale={1}>
            <CrashBoundary>{hasFirstScreen && root}</CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </AccountManagerContext>
    </ServicesContext>
  );
};
