import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { Button } from '../../components/Button';
import { NoticeStrip } from '../../components/NoticeStrip';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useOpenUrl } from '../../components/useOpenUrl';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { getEventPhase, isJoinPeriodOpen } from '../../domain/calendarEvent';
import { formatDateTime } from '../../domain/eventText';
import { parseMeetingUrl } from '../../domain/links';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AddToCalendarButton } from './AddToCalendarButton';
import { EventFacts } from './EventFacts';
import { EventReminders } from './EventReminders';
import { EventTags } from './EventTags';

interface EventDetailsProps {
  event: CalendarEvent;
}

export const EventDetails = ({ event }: EventDetailsProps): ReactElement => {
  const { isNarrow } = useTheme();
  const is24Hour = useStore(useAccount().is24HourClock);
  const openUrl = useOpenUrl();
  const now = useNow();
  const phase = getEventPhase(event, now);
  const meetingUrl = parseMeetingUrl(event.meetingUrl);
  const description = event.description?.trim();

  return (
    <>
      <View style={styles.heading}>
        <EventTags event={event} now={now} />
        <Typography role="heading" variant={isNarrow ? 'section' : 'statistic'}>
          {event.title}
        </Typography>
      </View>
      {phase === 'cancelled' && (
        <NoticeStrip icon={CalendarX} tone="danger" message="The school cancelled this event." />
      )}
      {phase === 'upcoming' && event.previousStartsAt !== undefined && (
        <NoticeStrip
          icon={CalendarClock}
          message={`Moved from ${formatDateTime(event.previousStartsAt, is24Hour)}.`}
        />
      )}
      <EventFacts event={event} now={now} />
      {meetingUrl && isJoinPeriodOpen(event, now) && (
        <Button size="large" icon={Video} label="Join" onPress={() => openUrl(meetingUrl)} />
      )}
      {(phase === 'upcoming' || phase === 'ongoing') && <AddToCalendarButton event={event} />}
      {description ? (
        <>
          <SectionHeader title="About" />
          <Typography selectable>{description}</Typography>
        </>
      ) : null}
      {phase === 'upcoming' && (
        <AfterFirstFrame>
          <EventReminders event={event} now={now} />
        </AfterFirstFrame>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
