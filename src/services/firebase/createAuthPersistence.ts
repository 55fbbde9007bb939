import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';
import { getReactNativePersistence } from 'firebase/auth';
import { logWarning } from '../../utils/logWarning';

export const createAuthPersistence = (): Persistence =>
  getReactNativePersistence({
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    // After a rejected write, Auth deletes the stored session at launch and fails a sign-in.
    setItem: (key, value) =>
      AsyncStorage.setItem(key, value).catch((error: unknown) =>
        logWarning('Storing the Auth session failed', error)
      ),
  });
