import type { ScreenReaderMonitor } from '../../src/types/player';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeScreenReader extends ScreenReaderMonitor {
  setEnabled(isEnabled: boolean): void;
}

export const createFakeScreenReader = (): FakeScreenReader => {
  const changes = createEmitter<boolean>();
  let isCurrentlyEnabled = false;

  return {
    isEnabled: async () => isCurrentlyEnabled,
    subscribe: changes.subscribe,
    setEnabled: isEnabled => {
      isCurrentlyEnabled = isEnabled;
      changes.emit(isEnabled);
    },
  };
};
