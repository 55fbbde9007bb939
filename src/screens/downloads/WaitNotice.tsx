import type { ReactElement } from 'react';
import { NoticeStrip } from '../../components/NoticeStrip';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { describeDownload } from './describeDownload';
import { useResumeAction } from './useResumeAction';

interface WaitNoticeProps {
  /** The lessons in state `waitingNetwork`. */
  lessonIds: string[];
}

export const WaitNotice = ({ lessonIds }: WaitNoticeProps): ReactElement => {
  const summary = useDownloadSummary(lessonIds);
  const action = useResumeAction(lessonIds, summary);
  const { icon, explanation } = describeDownload(summary);

  return (
    <NoticeStrip
      icon={icon}
      message={explanation}
      actionLabel={action?.label}
      onAction={action?.onPress}
    />
  );
};
