import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../../types/imageExport';

export const createShareSheet = (): ShareSheet => ({
  sharePng: (uri, dialogTitle) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle }),
});
