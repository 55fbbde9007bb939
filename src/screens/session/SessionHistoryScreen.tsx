import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';
import { PracticeLog } from './PracticeLog';
import { SessionsFallback } from './SessionsFallback';
import { useSessionHistory } from './useSessionHistory';

export const SessionHistoryScreen = ({
  navigation,
}: ScreenProps<'SessionHistory'>): ReactElement => {
  const { status, sessions } = useSessionHistory();
  const openAddSession = (): void => navigation.navigate('AddSession');
  const hasSessions = sessions.length > 0;

  return (
    <Screen
      header={
        <BackHeader
          title="Practice log"
          actions={
            hasSessions && (
              <IconButton icon={Plus} label="Add a past session" onPress={openAddSession} />
            )
          }
        />
      }
      isScrollable={!hasSessions}
      isPadded={!hasSessions}
    >
      {status !== 'ready' && <SessionsFallback status={status} />}
      {status === 'ready' && !hasSessions && (
        <EmptyState
          icon={MessagesSquare}
          title="Your hours start here"
          message="Every session you finish adds to your hours, clients and seals. Ones held without the guide count too."
          actionLabel="Add a past session"
          actionIcon={Plus}
          onAction={openAddSession}
        />
      )}
      {hasSessions && <PracticeLog sessions={sessions} />}
    </Screen>
  );
};
