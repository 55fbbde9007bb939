import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { showToast } from '../../components/showToast';
import { useServices } from '../../hooks/useServices';
import { saveImage, type SaveResult } from '../../services/imageExport/saveImage';
import { logWarning } from '../../utils/logWarning';

type ExportAction = 'save' | 'share';

interface ImageExport {
  /** The action in progress. Android rejects a second share sheet, so one runs at a time. */
  activeAction: ExportAction | undefined;
  lastSaveResult: SaveResult | undefined;
  exportImage: (action: ExportAction) => Promise<void>;
}

/** Captures `viewRef` as a PNG. A save that is denied or fails opens the share sheet instead. */
export const useImageExport = (viewRef: RefObject<View | null>, title: string): ImageExport => {
  const { viewCapture, photoLibrary, shareSheet, haptics } = useServices();
  const [activeAction, setActiveAction] = useState<ExportAction>();
  const [lastSaveResult, setLastSaveResult] = useState<SaveResult>();

  const exportImage = async (action: ExportAction): Promise<void> => {
    if (activeAction || !viewRef.current) return;
    setActiveAction(action);
    try {
      const uri = await viewCapture.capturePng(viewRef.current);
      const result = action === 'save' ? await saveImage(photoLibrary, uri) : undefined;
      setLastSaveResult(result);
      if (result === 'saved') {
        haptics.playSuccess();
        showToast('Saved to your photos.', 'success');
      } else {
        await shareSheet.sharePng(uri, title);
      }
    } catch (error) {
      logWarning('Exporting the image failed', error);
      showToast('Couldn’t export the image. Please try again.', 'danger');
    } finally {
      setActiveAction(undefined);
    }
  };

  return { activeAction, lastSaveResult, exportImage };
};
