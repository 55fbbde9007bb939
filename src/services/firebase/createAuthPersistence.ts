import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';
import { getReactNativePersistence } from 'firebase/auth';

export const createAuthPersistence = (): Persistence => getReactNativePersistence(AsyncStorage);
