export type MediaFiles = { deleteAccountFiles(uid: string): Promise<void> };
export type FileViewer = object;
