import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../../types/device';

export const createKeepAwake = (): KeepAwake => ({
  activate: activateKeepAwakeAsync,
  deactivate: deactivateKeepAwake,
});
