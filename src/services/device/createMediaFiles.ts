import type { MediaFiles } from '../../types/mediaStore';

export const createMediaFiles = (): MediaFiles => ({ deleteAccountFiles: async () => {} });
