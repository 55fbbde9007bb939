import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { useStorageFailureToast } from '../components/storageFailureToast';
import { ThemedStatusBar } from '../components/ThemedStatusBar';
import { ToastHost } from '../components/ToastHost';
import { OpenAccountContext } from '../hooks/useAccount';
import { AppLockGate } from '../screens/lock/AppLockGate';
import { PlayerHost } from '../screens/player/PlayerHost';
import type { Account } from '../services/account/openAccount';
import { ThemeProvider } from '../theme/ThemeProvider';
import { type InitialRoute, RootNavigator } from './RootNavigator';

interface AccountRootProps {
  account: Account;
  /** The stack at launch. By default the tabs, under a running session if there is one. */
  initialRoutes?: InitialRoute[];
}

const getLaunchRoutes = ({ stores }: Account): InitialRoute[] =>
  stores.liveSession.getState() ? [{ name: 'Main' }, { name: 'LiveSession' }] : [{ name: 'Main' }];

export const AccountRoot = ({ account, initialRoutes }: AccountRootProps): ReactElement => {
  const { settings } = account.stores;
  const theme = useStore(settings, state => state.theme);
  const fontScale = useStore(settings, state => state.fontScale);

  useEffect(() => {
    const frame = requestAnimationFrame(account.lifecycle.start);
    return () => cancelAnimationFrame(frame);
  }, [account]);

  useEffect(() => {
    account.services.setColorScheme(theme);
    return () => account.services.setColorScheme('system');
  }, [account, theme]);

  useStorageFailureToast(account.storage);

  return (
    <OpenAccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <ThemeProvider preference={theme} fontScale={fontScale}>
          <ThemedStatusBar />
          <AppLockGate>
            <PlayerHost />
            <RootNavigator initialRoutes={initialRoutes ?? getLaunchRoutes(account)} />
            <ToastHost />
          </AppLockGate>
        </ThemeProvider>
      </QueryClientProvider>
    </OpenAccountContext>
  );
};
