import type { ReactElement } from 'react';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { RowsSkeleton } from './RowsSkeleton';

interface SessionsFallbackProps {
  status: 'loading' | 'error';
}

export const SessionsFallback = ({ status }: SessionsFallbackProps): ReactElement => {
  const { coachingSessions } = useAccount().stores;

  return status === 'loading' ? (
    <RowsSkeleton label="Loading your sessions" rowCount={3} />
  ) : (
    <ReadErrorState
      subject="sessions"
      onRetry={() => runDetached('Loading sessions', coachingSessions.load())}
    />
  );
};
