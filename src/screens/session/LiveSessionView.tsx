import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { findPreviousAgreement } from '../../domain/clientAlias';
import type { LiveSession, LiveTextField } from '../../domain/liveSession';
import { getCurrentPhase } from '../../domain/liveSession';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { GUTTER, SPACING } from '../../theme/spacing';
import { EndSessionDialog } from './EndSessionDialog';
import { LiveTextRows } from './LiveTextRows';
import { LiveTextSheet } from './LiveTextSheet';
import { PhaseButtons } from './PhaseButtons';
import { PhaseQuestions } from './PhaseQuestions';
import { PhaseSelector } from './PhaseSelector';
import { PinnedGoal } from './PinnedGoal';
import { PreviousAgreement } from './PreviousAgreement';
import { TimerPanel } from './TimerPanel';
import { useSessionHistory } from './useSessionHistory';

interface LiveSessionViewProps {
  session: LiveSession;
}

export const LiveSessionView = ({ session }: LiveSessionViewProps): ReactElement => {
  const { phaseIndex, clientAlias } = session;
  const { sessions } = useSessionHistory();
  const scrollRef = useRef<ScrollView>(null);
  const [editedField, setEditedField] = useState<LiveTextField>();
  const [isEnding, setIsEnding] = useState(false);
  // The timers and the questions are drawn first.
  const isPainted = useIsFirstFramePainted();
  const previousSession = useMemo(
    () => (isPainted ? findPreviousAgreement(sessions, clientAlias) : undefined),
    [isPainted, sessions, clientAlias]
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [phaseIndex]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <BackHeader
            title={clientAlias ?? 'Session'}
            actions={
              <Button
                label="End"
                aria-label="End session"
                variant="ghost"
                onPress={() => setIsEnding(true)}
              />
            }
          />
          <View style={styles.pinned}>
            <PinnedGoal goal={session.goal} onPress={() => setEditedField('goal')} />
          </View>
        </>
      }
      footer={<PhaseButtons session={session} onFinish={() => setIsEnding(true)} />}
    >
      <StorageFailureStrip />
      <PhaseSelector session={session} />
      <TimerPanel session={session} onOpenNotes={() => setEditedField('notes')} />
      <PhaseQuestions questions={getCurrentPhase(session).questions} />
      {previousSession && phaseIndex === 0 && <PreviousAgreement session={previousSession} />}
      {isPainted && <LiveTextRows session={session} onEdit={setEditedField} />}
      {editedField && (
        <LiveTextSheet
          field={editedField}
          initialText={session[editedField]}
          previousGoal={previousSession?.goal}
          onClose={() => setEditedField(undefined)}
        />
      )}
      {isEnding && <EndSessionDialog session={session} onClose={() => setIsEnding(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
