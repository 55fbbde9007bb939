import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { DownloadOffer } from './DownloadOffer';
import { DownloadStatus } from './DownloadStatus';

interface DownloadSheetProps {
  unit: 'Lesson' | 'Module';
  title: string;
  lessonIds: string[];
  onClose: () => void;
}

/** Mount it only while it is open. */
export const DownloadSheet = ({ unit, ...content }: DownloadSheetProps): ReactElement => {
  const summary = useDownloadSummary(content.lessonIds);

  return (
    <BottomSheet isVisible title={`${unit} download`} onClose={content.onClose}>
      {summary.state === 'none' ? (
        <DownloadOffer {...content} />
      ) : (
        <DownloadStatus {...content} summary={summary} />
      )}
    </BottomSheet>
  );
};
