import type { PhotoLibrary } from '../../types/imageExport';

export const createPhotoLibrary = (): PhotoLibrary => ({});
