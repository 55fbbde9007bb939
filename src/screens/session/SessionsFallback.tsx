import type { ReactElement } from 'react';
import { NoticeStrip } from '../../components/NoticeStrip';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAccount } from '../../hooks/useAccount';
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

  if (status === 'loading') return <RowsSkeleton label="Loading your sessions" rowCount={3} />;
  return isInline ? (
    <NoticeStrip
      tone="warning"
      message="Can’t open your sessions right now. Nothing is lost."
      actionLabel="Try again"
      onAction={coachingSessions.load}
    />
  ) : (
    <ReadErrorState subject="sessions" onRetry={coachingSessions.load} />
  );
};
