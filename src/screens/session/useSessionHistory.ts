import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { CoachingSession } from '../../domain/coachingSession';
import { sortSessionsNewestFirst } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';
import type { RecordStoreState } from '../../store/createRecordStore';
import { runDetached } from '../../utils/runDetached';

export interface SessionHistory {
  status: RecordStoreState<CoachingSession>['status'];
  /** Newest first. */
  sessions: CoachingSession[];
}

/** Follows the store only while the screen is focused, so typing elsewhere sorts nothing. */
export const useSessionHistory = (): SessionHistory => {
  const store = useAccount().stores.coachingSessions;
  const [{ status, records }, setState] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      runDetached('Loading sessions', store.load());
      return store.subscribe(setState);
    }, [store])
  );

  const sessions = useMemo(() => sortSessionsNewestFirst(records.values()), [records]);
  return { status, sessions };
};
