import type { MediaFiles } from '../../src/types/mediaStore';
import type { FakeDevice } from '../fakes/createFakeDevice';

export const createBrowserMediaFiles = (_device: FakeDevice): MediaFiles => ({
  deleteAccountFiles: async () => {},
});
