import type { FileViewer } from '../../src/types/mediaStore';

export const createFakeFileViewer = (): FileViewer => ({});
