import Constants from 'expo-constants';
import type { AppConfig } from '../types/services';

export interface Environment {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  config: AppConfig;
}

const requireVariable = (name: string, value: string | undefined): string => {
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
};

// Expo inlines a variable only where its name is written out after `process.env.`.
export const readEnvironment = (): Environment => ({
  firebaseOptions: {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  },
  config: {
    version: Constants.expoConfig?.version ?? '',
    websiteUrl: requireVariable('EXPO_PUBLIC_WEBSITE_URL', process.env.EXPO_PUBLIC_WEBSITE_URL),
    passwordResetUrl: requireVariable(
      'EXPO_PUBLIC_PASSWORD_RESET_URL',
      process.env.EXPO_PUBLIC_PASSWORD_RESET_URL
    ),
  },
});
