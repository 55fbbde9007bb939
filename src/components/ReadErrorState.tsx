import type { ReactElement } from 'react';
import type { Action } from '../hooks/usePendingAction';
import { ErrorState } from './ErrorState';

interface ReadErrorStateProps {
  /** Completes "Can’t open your …". */
  subject: string;
  onRetry: Action;
}

/** For records that could not be read from the phone's storage. */
export const ReadErrorState = ({ subject, onRetry }: ReadErrorStateProps): ReactElement => (
  <ErrorState
    title={`Can’t open your ${subject}`}
    message="This phone’s storage didn’t answer. Nothing is lost."
    onRetry={onRetry}
  />
);
