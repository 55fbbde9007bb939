import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { countEventDays } from '../../domain/calendarDays';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { formatEventTimes, getEventPlace } from '../../domain/eventText';
import { useAccount } from '../../hooks/useAccount';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { EventTags } from './EventTags';
import { EVENT_TYPE_STYLES } from './eventTypeStyles';

interface EventCardProps {
  event: CalendarEvent;
  /** Any time on the day under which the card is listed. */
  day: number;
  now: number;
}

export const EventCard = ({ event, day, now }: EventCardProps): ReactElement => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const is24Hour = useStore(useAccount().is24HourClock);
  const dayCount = countEventDays(event);
  const dayNumber = differenceInCalendarDays(day, event.startsAt) + 1;
  const details = [dayCount > 1 && `Day ${dayNumber} of ${dayCount}`, getEventPlace(event)]
    .filter(Boolean)
    .join(' · ');
  const barColor = event.cancelled ? 'track' : EVENT_TYPE_STYLES[event.type].tone;

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <View style={[styles.bar, { backgroundColor: colors[barColor] }]} />
      <View style={styles.texts}>
        <Typography
          variant="cardTitle"
          color={event.cancelled ? 'textMuted' : 'text'}
          style={event.cancelled && styles.cancelled}
        >
          {event.title}
        </Typography>
        <Typography variant="secondary" weight="medium" isTabular>
          {formatEventTimes(event, is24Hour)}
        </Typography>
        {details ? (
          <Typography variant="secondary" color="textMuted">
            {details}
          </Typography>
        ) : null}
        <View style={styles.tags}>
          <EventTags event={event} now={now} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  bar: { width: 4, borderRadius: RADII.round },
  texts: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
  tags: { marginTop: SPACING.xs },
});
