import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import type { CoachingSession } from '../../domain/coachingSession';
import { hasText } from '../../domain/textLimit';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/formatDates';
import { ReminderPanel } from './ReminderPanel';

interface PreviousAgreementProps {
  session: CoachingSession;
}

export const PreviousAgreement = ({ session }: PreviousAgreementProps): ReactElement => {
  const now = useNow();
  const { goal = '', nextStep = '' } = session;
  const items = [
    { label: 'Goal', text: goal },
    { label: 'Agreed next step', text: nextStep },
  ];

  return (
    <ReminderPanel
      icon={History}
      tone="accent"
      title={`Last time · ${formatDay(session.startedAt, now)}`}
      items={items.filter(item => hasText(item.text))}
    />
  );
};
