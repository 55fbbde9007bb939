import { startOfDay } from 'date-fns/startOfDay';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { EventType } from '../../domain/contentDocuments';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useResource } from '../../hooks/useResource';
import { SPACING } from '../../theme/spacing';
import { AgendaList } from './AgendaList';
import type { CalendarLayout } from './CalendarControls';
import { CalendarControls } from './CalendarControls';
import { CalendarSkeleton } from './CalendarSkeleton';
import { MonthView } from './MonthView';

export const CalendarScreen = (): ReactElement => {
  const { schedule } = useAccount();
  const { items: allEvents, fetchedAt, hasFailed } = useResource(schedule.events);
  const refreshControl = useRefreshControl(schedule.refresh);
  const now = useNow();
  const [layout, setLayout] = useState<CalendarLayout>('month');
  const [selectedTypes, setSelectedTypes] = useState<EventType[]>([]);
  // Undefined stands for today, so that the selection follows the date at midnight.
  const [selectedDay, setSelectedDay] = useState<number>();

  const today = startOfDay(now).getTime();
  const selectDay = (time: number): void => {
    const day = startOfDay(time).getTime();
    setSelectedDay(day === today ? undefined : day);
  };

  const header = (
    <ScreenHeader
      title="Calendar"
      actions={
        layout === 'month' &&
        selectedDay !== undefined && (
          <Button variant="ghost" size="small" label="Today" onPress={() => selectDay(now)} />
        )
      }
    />
  );

  if (!allEvents) {
    return (
      <Screen header={header} isScrollable={hasFailed}>
        {hasFailed ? (
          <ErrorState
            icon={CloudOff}
            title="Can’t load your events"
            message="Check your connection. Once loaded, the calendar also works offline."
            onRetry={refreshControl.onRefresh}
          />
        ) : (
          <CalendarSkeleton />
        )}
      </Screen>
    );
  }

  const isFiltered = selectedTypes.length > 0;
  const events = isFiltered
    ? allEvents.filter(event => selectedTypes.includes(event.type))
    : allEvents;
  const controls = (
    <View style={styles.controls}>
      <FreshnessStrip
        fetchedAt={fetchedAt}
        hasFailed={hasFailed}
        onRetry={refreshControl.onRefresh}
      />
      <CalendarControls
        layout={layout}
        onChangeLayout={setLayout}
        selectedTypes={selectedTypes}
        onChangeTypes={setSelectedTypes}
      />
    </View>
  );

  return layout === 'month' ? (
    <Screen header={header} {...refreshControl}>
      {controls}
      <MonthView
        events={events}
        selectedDay={selectedDay ?? today}
        now={now}
        isFiltered={isFiltered}
        onSelectDay={selectDay}
      />
    </Screen>
  ) : (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <AgendaList
        events={events}
        now={now}
        header={controls}
        isFiltered={isFiltered}
        onClearFilter={() => setSelectedTypes([])}
        {...refreshControl}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
});
