import type { PhotoLibrary } from '../../types/imageExport';
import { logWarning } from '../../utils/logWarning';

export type SaveResult = 'saved' | 'denied' | 'failed';

/** Asks for write permission and saves `uri`. Never rejects. */
export const saveImage = async (photoLibrary: PhotoLibrary, uri: string): Promise<SaveResult> => {
  try {
    if (!(await photoLibrary.requestWritePermission())) return 'denied';
    await photoLibrary.saveImage(uri);
    return 'saved';
  } catch (error) {
    logWarning('Saving to the photo library failed', error);
    return 'failed';
  }
};
