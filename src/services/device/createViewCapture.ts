import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../types/imageExport';

export const createViewCapture = (): ViewCapture => ({
  capturePng: async view => {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a bare path, and the photo library and the share sheet accept only URIs.
    return location.startsWith('/') ? `file://${location}` : location;
  },
});
