import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileViewer } from '../../types/mediaStore';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const createFileViewer = (): FileViewer => ({
  openFile: async (fileUrl, mimeType) => {
    if (Platform.OS !== 'android') return shareAsync(fileUrl, { mimeType });
    try {
      // Android's share sheet leaves out viewers, which handle only ACTION_VIEW.
      await startActivityAsync(ACTION_VIEW, {
        data: new File(fileUrl).contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No installed app views this type.
      await shareAsync(fileUrl, { mimeType });
    }
  },
});
