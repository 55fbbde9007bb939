import type { PhotoLibrary } from '../../src/types/imageExport';

export interface FakePhotoLibrary extends PhotoLibrary {
  faults: { isPermissionDenied: boolean; isSaveFailing: boolean };
  savedUris: string[];
}

export const createFakePhotoLibrary = (): FakePhotoLibrary => {
  const faults = { isPermissionDenied: false, isSaveFailing: false };
  const savedUris: string[] = [];

  return {
    faults,
    savedUris,
    requestWritePermission: async () => !faults.isPermissionDenied,
    saveImage: async uri => {
      if (faults.isPermissionDenied) throw new Error('Photo library permission is missing');
      if (faults.isSaveFailing) throw new Error('Could not create the asset');
      savedUris.push(uri);
    },
  };
};
