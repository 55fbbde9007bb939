import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { CoachingSession } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { SessionsFallback } from './SessionsFallback';

interface SessionGateProps {
  sessionId: string;
  children: (session: CoachingSession) => ReactElement;
}

/** Renders `children` once the record is read, or a screen that says why it is not there. */
export const SessionGate = ({ sessionId, children }: SessionGateProps): ReactElement => {
  const navigation = useNavigation();
  const store = useAccount().stores.coachingSessions;
  const status = useRecordStore(store, state => state.status);
  const session = useRecordStore(store, state => state.records.get(sessionId));
  if (session) return children(session);

  return (
    <Screen header={<BackHeader />}>
      {status === 'ready' ? (
        <EmptyState
          icon={SearchX}
          title="Session deleted"
          message="It is no longer in your practice log."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <SessionsFallback status={status} />
      )}
    </Screen>
  );
};
