import { requireNativeModule } from 'expo';
import type { DownloadTaskOptions } from 'expo-file-system';
import { Directory, DownloadTask, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getAccountDirectory, MEDIA_DIRECTORY } from '../../domain/mediaFile';
import type { MediaFiles } from '../../types/mediaStore';
import { runDetached } from '../../utils/runDetached';
import { fetchMediaHeaders, UNCOMPRESSED_HEADERS } from './fetchMediaHeaders';

/** Implemented in modules/backup-exclusion, for iOS. Android's backups are disabled altogether. */
interface BackupExclusionModule {
  excludeFromBackup(url: string): Promise<void>;
}

const excludeMediaFromBackup = async (): Promise<void> => {
  const directory = new Directory(Paths.document, MEDIA_DIRECTORY);
  directory.create({ idempotent: true });
  const backupExclusion = requireNativeModule<BackupExclusionModule>('BackupExclusion');
  await backupExclusion.excludeFromBackup(directory.uri);
};

const getFile = (path: string): File => new File(Paths.document, path);

const deleteDirectory = async (path: string): Promise<void> => {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
};

/** Android rejects a space or a bracket in a URL. Existing escapes are not encoded again. */
const encodeUrl = (url: string): string => encodeURI(url).replace(/%25([0-9a-f]{2})/gi, '%$1');

const startTransfer: MediaFiles['startTransfer'] = request => {
  const { resumeData } = request;
  const url = encodeUrl(request.url);
  const file = getFile(request.path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const options: DownloadTaskOptions = {
    headers: UNCOMPRESSED_HEADERS,
    sessionType: request.allowsBackground ? 'background' : 'foreground',
    onProgress: ({ bytesWritten }) => request.onProgress(bytesWritten),
  };
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : File.createDownloadTask(url, file, options);

  return {
    completion: resumeData ? task.resumeAsync() : task.downloadAsync(),
    cancel: () => task.cancel(),
    pause: async () => {
      if (task.state === 'active') await task.pauseAsync();
      return task.state === 'paused' ? task.savable().resumeData : undefined;
    },
  };
};

export const createMediaFiles = (): MediaFiles => {
  if (Platform.OS === 'ios') runDetached('Excluding media from backups', excludeMediaFromBackup());

  return {
    resumeSource: Platform.OS === 'android' ? 'partialFile' : 'resumeData',
    fetchHeaders: fetchMediaHeaders,
    startTransfer,
    deleteDirectory,
    deleteAccountFiles: uid => deleteDirectory(getAccountDirectory(uid)),
    getUrl: async path => getFile(path).uri,
    // iOS can return null, although the type says number.
    getAvailableBytes: () => Paths.availableDiskSpace ?? undefined,
    moveFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),

    getSize: async path => {
      const file = getFile(path);
      return file.exists ? file.size : undefined;
    },

    readFirstBytes: async (path, byteCount) => {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
};
