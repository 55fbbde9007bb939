import type { AppStateStatus } from 'react-native';
import { AppState } from 'react-native';
import type { AppActivity, AppStateMonitor } from '../../types/device';

const toActivity = (status: AppStateStatus): AppActivity =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const createAppStateMonitor = (): AppStateMonitor => ({
  getActivity: () => toActivity(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', status =>
      listener(toActivity(status))
    );
    return () => subscription.remove();
  },
});
