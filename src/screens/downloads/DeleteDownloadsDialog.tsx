import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAccount } from '../../hooks/useAccount';
import { formatBytes } from '../../utils/formatBytes';
import { formatCount } from '../../utils/formatText';
import { runDownloadAction } from './runDownloadAction';

interface DeleteDownloadsDialogProps {
  lessonIds: string[];
  onClose: () => void;
}

/** Mount it only while it is open. */
export const DeleteDownloadsDialog = ({
  lessonIds,
  onClose,
}: DeleteDownloadsDialogProps): ReactElement => {
  const { downloads, catalog } = useAccount();
  const [areDone] = useState(() =>
    lessonIds.every(lessonId => downloads.records.get(lessonId)?.state === 'done')
  );
  const lessons = lessonIds.map(lessonId => catalog.findLesson(lessonId)?.lesson);
  const lessonTitle = lessons.length === 1 ? lessons[0]?.title : undefined;
  const subject = lessonTitle ? 'this download' : formatCount(lessonIds.length, 'download');
  const titleText = lessonTitle ? `“${lessonTitle}” will be removed from this phone. ` : '';
  const bytesDone = downloads.getBytesDone(lessonIds);
  const freedText = bytesDone > 0 ? `This frees ${formatBytes(bytesDone)}. ` : '';

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={Trash}
      title={`${areDone ? 'Delete' : 'Cancel'} ${subject}?`}
      message={`${titleText}${freedText}Your progress and notes stay, and you can still watch online.`}
      confirmLabel={areDone ? 'Delete' : 'Cancel downloads'}
      cancelLabel="Keep"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        runDownloadAction(downloads.remove(lessonIds));
      }}
    />
  );
};
