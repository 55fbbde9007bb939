import type { AppActivity, AppStateMonitor } from '../../src/types/device';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeAppState extends AppStateMonitor {
  setActivity(activity: AppActivity): void;
}

export const createFakeAppState = (): FakeAppState => {
  const changes = createEmitter<AppActivity>();
  let currentActivity: AppActivity = 'active';

  return {
    getActivity: () => currentActivity,
    subscribe: changes.subscribe,
    setActivity: activity => {
      currentActivity = activity;
      changes.emit(activity);
    },
  };
};
