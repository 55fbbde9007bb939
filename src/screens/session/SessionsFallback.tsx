import type { ReactElement } from 'react';
import { NoticeStrip } from '../../components/NoticeStrip';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { RowsSkeleton } from './RowsSkeleton';

interface SessionsFallbackProps {
  status: 'loading' | 'error';
  /** For one section of a screen. */
  isInline?: boolean;
}

export const SessionsFallback = ({
  status,
  isInline = false,
}: SessionsFallbackProps): ReactElement => {
  const { coachingSessions } = useAccount().stores;
  const retryLoading = (): void => runDetached('Loading sessions', coachingSessions.load());

  if (status === 'loading') return <RowsSkeleton label="Loading your sessions" rowCount={3} />;
  return isInline ? (
    <NoticeStrip
      tone="warning"
      message="Can’t open your sessions right now. Nothing is lost."
      actionLabel="Try again"
      onAction={retryLoading}
    />
  ) : (
    <ReadErrorState subject="sessions" onRetry={retryLoading} />
  );
};
