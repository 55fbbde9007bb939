import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { DetailSkeleton } from '../../components/DetailSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../types/navigation';
import { EventDetails } from './EventDetails';

export const EventScreen = ({ route, navigation }: ScreenProps<'Event'>): ReactElement => {
  const { schedule } = useAccount();
  const { items: events, fetchedAt, hasFailed } = useResource(schedule.events);
  const event = events?.find(({ id }) => id === route.params.eventId);

  return (
    <Screen header={<BackHeader title="Event" />}>
      {event && (
        <>
          <FreshnessStrip fetchedAt={fetchedAt} hasFailed={hasFailed} onRetry={schedule.refresh} />
          <EventDetails key={event.id} event={event} />
        </>
      )}
      {events && !event && (
        <EmptyState
          icon={CalendarX}
          title="This event is no longer listed"
          message="The school has taken it off your calendar."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
      {!events && !hasFailed && <DetailSkeleton label="Loading the event" />}
      {!events && hasFailed && (
        <ErrorState
          title="Can’t load this event"
          message="Check your connection and try again."
          onRetry={schedule.refresh}
        />
      )}
    </Screen>
  );
};
