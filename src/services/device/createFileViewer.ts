import type { FileViewer } from '../../types/mediaStore';

export const createFileViewer = (): FileViewer => ({});
