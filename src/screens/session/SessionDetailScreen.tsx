import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/showToast';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { isGuidedSession } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';
import { DebriefFields } from './DebriefFields';
import { PhaseTimesChart } from './PhaseTimesChart';
import { SessionFields } from './SessionFields';
import { SessionGate } from './SessionGate';
import { SessionSummaryCard } from './SessionSummaryCard';

export const SessionDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement => {
  const { sessionId } = route.params;
  const { coachingSessions } = useAccount().stores;
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteSession = (): void => {
    setIsDeleting(false);
    navigation.goBack();
    coachingSessions.remove(sessionId).then(
      () => showToast('Session deleted.'),
      () => showToast('The session couldn’t be deleted from this phone.', 'danger')
    );
  };

  return (
    <SessionGate sessionId={sessionId}>
      {session => (
        <Screen
          key={sessionId}
          header={
            <BackHeader
              title="Summary"
              actions={
                <IconButton
                  icon={Trash}
                  label="Delete session"
                  onPress={() => setIsDeleting(true)}
                />
              }
            />
          }
        >
          <SessionSummaryCard session={session} />
          {isGuidedSession(session) && (
            <>
              <SectionHeader title="Time per phase" />
              <PhaseTimesChart phases={session.phases} phaseTimes={session.phaseTimes} />
            </>
          )}
          <AfterFirstFrame>
            <SectionHeader title="Your record" />
            <StorageFailureStrip />
            <SessionFields session={session} />
            <SectionHeader title="Debrief" />
            <Card>
              <DebriefFields session={session} />
            </Card>
          </AfterFirstFrame>
          <ConfirmDialog
            isVisible={isDeleting}
            isDestructive
            icon={Trash}
            title="Delete this session?"
            message="Its notes and debrief are deleted with it, for good. Seals you have earned stay."
            confirmLabel="Delete"
            onConfirm={deleteSession}
            onCancel={() => setIsDeleting(false)}
          />
        </Screen>
      )}
    </SessionGate>
  );
};
