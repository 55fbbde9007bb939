// Expo transpiles only this file; the hook lets it load the theme and the plugins as TypeScript.
import 'tsx/cjs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';

const APPLICATION_ID = 'app.waymark.mobile';

const createConfig = (resolvePath: (filePath: string) => string): ExpoConfig => ({
  name: 'Waymark',
  slug: 'waymark',
  scheme: 'waymark',
  version,
  icon: resolvePath('assets/icon.png'),
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Android's native theme, which otherwise has Expo's dark blue.
  primaryColor: LIGHT_COLORS.primary,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: resolvePath('assets/adaptive-background.png'),
      foregroundImage: resolvePath('assets/adaptive-foreground.png'),
      monochromeImage: resolvePath('assets/adaptive-foreground.png'),
    },
    // Without it, Android may deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and the project template declare these. The app saves images and never reads any.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    resolvePath('plugins/withLocalOnlyStorage.ts'),
    [resolvePath('plugins/withAsyncStorageSize.ts'), { sizeMb: 512 }],
    // Mods run in reverse order, so this must precede expo-notifications.
    resolvePath('plugins/withoutPushEntitlement.ts'),
    [
      'expo-notifications',
      { icon: resolvePath('assets/notification-icon.png'), color: LIGHT_COLORS.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash.png'),
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: resolvePath('assets/splash.png'), backgroundColor: DARK_COLORS.background },
      },
    ],
    // Fullscreen video locks to landscape at run time, which overrides `orientation`.
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-video', { supportsBackgroundPlayback: true, supportsPictureInPicture: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Waymark adds the school events you choose to your calendar and finds them again, so that none is added twice.',
        remindersPermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission:
          'Waymark saves your monthly study overview to your photos when you ask it to.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Waymark uses Face ID to unlock the app and keep your diary private.' },
    ],
  ],
});

// Expo resolves paths from `projectRoot`, which is dev/ when that project reuses this config.
export default ({ projectRoot }: ConfigContext): ExpoConfig =>
  createConfig(filePath => `./${path.relative(projectRoot, path.join(__dirname, filePath))}`);
