import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import type { CoachingSession } from '../../domain/coachingSession';
import { getSessionDurationSec, isGuidedSession } from '../../domain/coachingSession';
import { useFormatTime } from '../../hooks/useFormatTime';
import { formatDay } from '../../utils/formatDates';
import { formatDuration, getSessionTitle } from './formatSession';

interface SessionRowProps {
  session: CoachingSession;
  now: number;
}

export const SessionRow = memo(function SessionRow({
  session,
  now,
}: SessionRowProps): ReactElement {
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const isGuided = isGuidedSession(session);
  const start = `${formatDay(session.startedAt, now)}, ${formatTime(session.startedAt)}`;

  return (
    <ListRow
      icon={isGuided ? MessagesSquare : PenLine}
      tone={isGuided ? 'primary' : 'accent'}
      title={getSessionTitle(session)}
      value={formatDuration(getSessionDurationSec(session))}
      description={isGuided ? start : `${start}\u00a0· No guide`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
});
