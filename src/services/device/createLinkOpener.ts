import { openSettings, openURL } from 'expo-linking';
import type { LinkOpener } from '../../types/device';

export const createLinkOpener = (): LinkOpener => ({
  openUrl: async url => {
    await openURL(url);
  },
  openSystemSettings: openSettings,
});
