import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Pointer from 'lucide-react-native/icons/pointer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { Typography } from '../../components/Typography';
import { MAX_DURATION_HOURS } from '../../domain/coachingSession';
import type { LiveSession } from '../../domain/liveSession';
import { getTotalSec } from '../../domain/liveSession';
import { getLastUseAt, getPlannedEndAt, resolveEndAt } from '../../domain/sessionEndTime';
import { useAccount } from '../../hooks/useAccount';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { EndSessionDialog } from './EndSessionDialog';
import { formatDuration, getSessionTitle } from './formatSession';
import { useEndSession } from './useEndSession';

interface OverdueSessionViewProps {
  session: LiveSession;
}

export const OverdueSessionView = ({ session }: OverdueSessionViewProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const endSession = useEndSession();
  const formatTime = useFormatTime();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const [isPickInvalid, setIsPickInvalid] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const plannedEndAt = getPlannedEndAt(session);
  const suggestions = [
    { title: 'As planned', icon: CalendarCheck, endAt: plannedEndAt },
    { title: 'When I last used the guide', icon: Pointer, endAt: getLastUseAt(session) },
  ];

  const handlePick = (picked: Date): void => {
    const endAt = resolveEndAt(session, picked.getTime(), Date.now());
    setIsPicking(false);
    setIsPickInvalid(endAt === undefined);
    if (endAt !== undefined) endSession(endAt);
  };

  return (
    <Screen
      header={<BackHeader title={getSessionTitle(session)} />}
      footer={
        <Button
          label="It’s still going"
          variant="secondary"
          size="large"
          onPress={sessionGuide.extendSession}
        />
      }
    >
      <StorageFailureStrip />
      <View style={styles.intro}>
        <IconTile icon={AlarmClock} tone="accent" size={56} />
        <Typography role="heading" variant="screenTitle">
          When did this session end?
        </Typography>
        <Typography>
          {`The timer is over an hour past the ${session.plannedMin} min you planned.`}
        </Typography>
      </View>
      <ListGroup
        title={`Started ${formatDay(session.startedAt, now)}, ${formatTime(session.startedAt)}`}
      >
        {suggestions.map(
          ({ title, icon, endAt }) =>
            endAt !== undefined && (
              <ListRow
                key={title}
                icon={icon}
                title={title}
                description={`At ${formatTime(endAt)}, after ${formatDuration(getTotalSec(session, endAt))}`}
                onPress={() => endSession(endAt)}
              />
            )
        )}
        <ListRow icon={Clock} title="At another time" onPress={() => setIsPicking(true)} />
      </ListGroup>
      {isPickInvalid && (
        <NoticeStrip
          tone="danger"
          message={`The last phase began at ${formatTime(session.segmentStartedAt)}. Choose a past time within ${MAX_DURATION_HOURS} hours after that.`}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title="It never took place"
          onPress={() => setIsDiscarding(true)}
        />
      </ListGroup>
      {isDiscarding && (
        <EndSessionDialog
          session={session}
          initialStep="discard"
          onClose={() => setIsDiscarding(false)}
        />
      )}
      {isPicking && (
        <TimePickerSheet
          title="End time"
          mode="time"
          value={new Date(plannedEndAt ?? session.lastInteractionAt)}
          onConfirm={handlePick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ intro: { gap: SPACING.md, marginBottom: SPACING.md } });
