import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { SessionRow } from './SessionRow';
import { SessionsFallback } from './SessionsFallback';
import type { SessionHistory } from './useSessionHistory';

const RECENT_SESSION_COUNT = 3;

export const RecentSessions = memo(function RecentSessions({
  status,
  sessions,
}: SessionHistory): ReactElement {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <>
      <SectionHeader
        title="Recent sessions"
        actionLabel={sessions.length > 0 ? 'See all' : undefined}
        onAction={() => navigation.navigate('SessionHistory')}
      />
      {status !== 'ready' && <SessionsFallback status={status} isInline />}
      {status === 'ready' && (
        <ListGroup footer="Sessions and their notes stay on this phone.">
          {sessions.slice(0, RECENT_SESSION_COUNT).map(session => (
            <SessionRow key={session.id} session={session} now={now} />
          ))}
          <ListRow
            icon={Plus}
            tone="neutral"
            title="Add a past session"
            description={
              sessions.length === 0 ? 'One held without the guide counts too' : undefined
            }
            onPress={() => navigation.navigate('AddSession')}
          />
        </ListGroup>
      )}
    </>
  );
});
