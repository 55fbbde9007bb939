import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { NotificationPermissionStrip } from '../../components/NotificationPermissionStrip';
import { PressableArea } from '../../components/PressableArea';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useOpenUrl } from '../../components/useOpenUrl';
import { countEventDays } from '../../domain/calendarDays';
import { findNextEvent, getImminentMeetingUrl } from '../../domain/calendarEvent';
import { formatEventTimes } from '../../domain/eventText';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useSettings } from '../../hooks/useSettings';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatDay } from '../../utils/formatDates';
import { EventTags } from '../calendar/EventTags';

export const NextEventCard = (): ReactElement | null => {
  const navigation = useNavigation();
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const { schedule, is24HourClock } = useAccount();
  const { items: events, hasFailed } = useResource(schedule.events);
  const is24Hour = useStore(is24HourClock);
  const areRemindersEnabled = useSettings(settings => settings.notifyTypes.eventReminder);
  const openUrl = useOpenUrl();
  const now = useNow();

  if (!events) return hasFailed ? null : <Skeleton height={140} radius={RADII.card} />;
  const event = findNextEvent(events, now);
  if (!event) return null;

  const meetingUrl = getImminentMeetingUrl(event, now);
  const times = formatEventTimes(event, is24Hour);

  return (
    <Card>
      <CardLabel icon={CalendarDays} label="Next event" />
      <PressableArea
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        style={styles.event}
      >
        {!isNarrow && (
          <View aria-hidden style={styles.dateBlock}>
            <Typography variant="overline" color="primary" maxFontSizeMultiplier={1.2}>
              {format(event.startsAt, 'MMM')}
            </Typography>
            <Typography variant="statistic" color="primary" maxFontSizeMultiplier={1.2}>
              {format(event.startsAt, 'd')}
            </Typography>
          </View>
        )}
        <View style={styles.texts}>
          <Typography variant="cardTitle">{event.title}</Typography>
          <Typography variant="secondary" isTabular>
            {countEventDays(event) > 1 ? times : `${formatDay(event.startsAt, now)}, ${times}`}
          </Typography>
          <EventTags event={event} now={now} />
        </View>
      </PressableArea>
      {meetingUrl && <Button icon={Video} label="Join" onPress={() => openUrl(meetingUrl)} />}
      {areRemindersEnabled && !meetingUrl && (
        <NotificationPermissionStrip requestMessage="Get a reminder before each class." />
      )}
    </Card>
  );
};

const useStyles = createStyles(({ colors }) => ({
  event: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  dateBlock: {
    minWidth: 56,
    alignItems: 'center',
    padding: SPACING.sm,
    backgroundColor: colors.primaryTint,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
