import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeadline } from '../../components/CardHeadline';
import { findPreviousAgreement, getAliasError } from '../../domain/clientAlias';
import type { CoachingSession } from '../../domain/coachingSession';
import { findLatestThingToTry } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { AliasField } from './AliasField';
import { DurationPicker } from './DurationPicker';
import { PreviousAgreement } from './PreviousAgreement';
import { ReminderPanel } from './ReminderPanel';
import { useMethod } from './useMethod';

interface StartCardProps {
  /** Newest first. */
  sessions: CoachingSession[];
  plannedMin: number;
  onPlannedMinChange: (plannedMin: number) => void;
}

export const StartCard = ({
  sessions,
  plannedMin,
  onPlannedMinChange,
}: StartCardProps): ReactElement => {
  const navigation = useNavigation();
  const { sessionGuide, playback } = useAccount();
  const { isLoading } = useMethod();
  const [clientAlias, setClientAlias] = useState('');
  const previousSession = useMemo(
    () => findPreviousAgreement(sessions, clientAlias),
    [sessions, clientAlias]
  );
  const thingToTry = useMemo(() => findLatestThingToTry(sessions), [sessions]);

  const startSession = async (): Promise<void> => {
    Keyboard.dismiss();
    playback.pause();
    await sessionGuide.startSession({ clientAlias, plannedMin });
    navigation.navigate('LiveSession');
  };

  return (
    <Card>
      <CardHeadline
        icon={MessagesSquare}
        title="Guided session"
        message="Phases, questions and time, even offline."
      />
      <AliasField value={clientAlias} sessions={sessions} onChange={setClientAlias} />
      {previousSession && <PreviousAgreement session={previousSession} />}
      <DurationPicker value={plannedMin} onChange={onPlannedMinChange} />
      {thingToTry && (
        <ReminderPanel
          icon={Lightbulb}
          tone="warning"
          title="To try this time"
          items={[{ text: thingToTry }]}
        />
      )}
      <Button
        label="Start session"
        icon={Play}
        size="large"
        isLoading={isLoading}
        isDisabled={getAliasError(clientAlias) !== undefined}
        onPress={() => runDetached('Starting a session', startSession())}
      />
    </Card>
  );
};
