import type { PhotoLibrary } from '../../src/types/imageExport';

export const createFakePhotoLibrary = (): PhotoLibrary => ({});
