import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useOpenUrl } from '../../components/useOpenUrl';
import { countEventDays } from '../../domain/calendarDays';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { isJoinPeriodOpen } from '../../domain/calendarEvent';
import { formatEventTimes, getEventPlace } from '../../domain/eventText';
import { parseMeetingUrl } from '../../domain/links';
import { useAccount } from '../../hooks/useAccount';

interface EventFactsProps {
  event: CalendarEvent;
  now: number;
}

const buildMapUrl = (place: string): string =>
  `${Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(place)}`;

const getHost = (httpsUrl: string): string | undefined =>
  /^https:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/.exec(httpsUrl)?.[1];

export const EventFacts = ({ event, now }: EventFactsProps): ReactElement => {
  const is24Hour = useStore(useAccount().is24HourClock);
  const openUrl = useOpenUrl();
  const dayCount = countEventDays(event);
  const datePattern = isSameYear(event.startsAt, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy';
  const place = getEventPlace(event);
  const meetingUrl = parseMeetingUrl(event.meetingUrl);
  const isLinkMissing =
    !meetingUrl && !place && event.type !== 'inPerson' && isJoinPeriodOpen(event, now);

  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title={dayCount > 1 ? `${dayCount} days` : format(event.startsAt, datePattern)}
        description={formatEventTimes(event, is24Hour)}
      />
      {place && (
        <ListRow
          icon={MapPin}
          title={place}
          description="Open in maps"
          onPress={() => openUrl(buildMapUrl(place))}
        />
      )}
      {meetingUrl && <ListRow icon={Video} title="Online" description={getHost(meetingUrl)} />}
      {isLinkMissing && (
        <ListRow
          icon={VideoOff}
          tone="neutral"
          title="No meeting link"
          description={
            event.meetingUrl?.trim()
              ? 'The link for this event can’t be opened safely. Please ask the school for a new one.'
              : 'It will appear here when the school adds it.'
          }
        />
      )}
    </ListGroup>
  );
};
