import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import type { DownloadSummary } from '../../domain/download';
import { isPending } from '../../domain/download';
import { joinDetails } from '../../domain/lessonLabels';
import { useAccount } from '../../hooks/useAccount';
import { formatBytes } from '../../utils/formatBytes';
import { describeDownload } from './describeDownload';
import { DownloadBar } from './DownloadBar';
import { DownloadSubject } from './DownloadSubject';
import { runDownloadAction } from './runDownloadAction';
import { useResumeAction } from './useResumeAction';

interface DownloadStatusProps {
  title: string;
  lessonIds: string[];
  summary: DownloadSummary;
  onClose: () => void;
}

/** Explains the state of existing downloads, and lets the user retry, cancel or delete them. */
export const DownloadStatus = ({
  title,
  lessonIds,
  summary,
  onClose,
}: DownloadStatusProps): ReactElement => {
  const { downloads } = useAccount();
  const resumeAction = useResumeAction(lessonIds, summary);
  const { label, explanation, icon, tone } = describeDownload(summary);
  const { state, bytesTotal } = summary;
  const isDone = state === 'done';

  // Cancelling a module keeps the lessons that have finished.
  const removeDownloads = (): void => {
    onClose();
    const removedIds = lessonIds.filter(
      id => isDone || downloads.records.get(id)?.state !== 'done'
    );
    runDownloadAction(downloads.remove(removedIds));
  };

  return (
    <>
      <DownloadSubject
        title={title}
        detail={joinDetails([label, bytesTotal > 0 && formatBytes(bytesTotal)])}
        icon={icon}
        tone={tone}
      />
      {isPending(summary) && <DownloadBar lessonIds={lessonIds} state={state} />}
      <Typography>{explanation}</Typography>
      {resumeAction && <Button {...resumeAction} />}
      <Button
        label={isDone ? 'Delete download' : 'Cancel download'}
        icon={isDone ? Trash : X}
        variant="secondary"
        onPress={removeDownloads}
      />
    </>
  );
};
