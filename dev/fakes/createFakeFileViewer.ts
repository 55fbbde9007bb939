import type { FileViewer } from '../../src/types/mediaStore';

export interface FakeFileViewer extends FileViewer {
  openedFiles: { fileUrl: string; mimeType: string }[];
  /** The browser preview shows the file through this. */
  onOpen?: (fileUrl: string) => void;
}

export const createFakeFileViewer = (): FakeFileViewer => {
  const viewer: FakeFileViewer = {
    openedFiles: [],
    openFile: async (fileUrl, mimeType) => {
      viewer.openedFiles.push({ fileUrl, mimeType });
      viewer.onOpen?.(fileUrl);
    },
  };
  return viewer;
};
