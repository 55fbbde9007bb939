import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoLibrary } from '../../types/imageExport';

const IS_WRITE_ONLY = true;

export const createPhotoLibrary = (): PhotoLibrary => ({
  requestWritePermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
  saveImage: async uri => {
    // Passing an album would need read access on iOS.
    await Asset.create(uri);
  },
});
