import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { listEventsFromDay } from '../../domain/calendarDays';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { EventCard } from './EventCard';

interface AgendaListProps {
  events: CalendarEvent[];
  now: number;
  header: ReactElement;
  isFiltered: boolean;
  onClearFilter: () => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Today's and later events, grouped by day. */
export const AgendaList = ({
  events,
  now,
  header,
  isFiltered,
  onClearFilter,
  isRefreshing,
  onRefresh,
}: AgendaListProps): ReactElement => {
  const padding = useScreenPadding();
  const listedEvents = listEventsFromDay(events, now);
  // An event that began on an earlier day is listed under today.
  const getListedDay = (event: CalendarEvent): number => Math.max(event.startsAt, now);

  const renderEvent = (event: CalendarEvent, index: number): ReactElement => {
    const day = getListedDay(event);
    const previousEvent = listedEvents[index - 1];
    const isFirstOfDay = !previousEvent || !isSameDay(getListedDay(previousEvent), day);
    return (
      <View style={styles.row}>
        {isFirstOfDay && <SectionHeader title={formatDay(day, now)} />}
        <EventCard event={event} day={day} now={now} />
      </View>
    );
  };

  return (
    <FlatList
      data={listedEvents}
      keyExtractor={event => event.id}
      renderItem={({ item, index }) => renderEvent(item, index)}
      initialNumToRender={5}
      windowSize={3}
      contentContainerStyle={padding}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isFiltered ? (
          <EmptyState
            icon={CalendarDays}
            title="Nothing of this kind"
            message="No upcoming event matches your filter."
            actionLabel="Show all events"
            onAction={onClearFilter}
          />
        ) : (
          <EmptyState
            icon={CalendarDays}
            title="No upcoming events"
            message="New classes appear here as soon as the school plans them. Past ones are in the month view."
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingTop: SPACING.md },
});
