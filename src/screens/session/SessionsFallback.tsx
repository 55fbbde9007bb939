import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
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
    <ErrorState
      title="Can’t read your sessions"
      message="They are still on this phone. Please try again."
      onRetry={() => runDetached('Loading sessions', coachingSessions.load())}
    />
  );
};
