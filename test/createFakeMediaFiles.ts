import type { MediaFiles } from '../src/types/mediaStore';

export const createFakeMediaFiles = (): MediaFiles => ({ deleteAccountFiles: async () => {} });
