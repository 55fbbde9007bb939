import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MonthGrid } from '../../components/MonthGrid';
import { PeriodStepper } from '../../components/PeriodStepper';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { listEventsInMonth, listEventsOnDay } from '../../domain/calendarDays';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { DayCell } from './DayCell';
import { EventCard } from './EventCard';

interface MonthViewProps {
  events: CalendarEvent[];
  /** Local midnight. The view shows its month. */
  selectedDay: number;
  now: number;
  isFiltered: boolean;
  onSelectDay: (time: number) => void;
}

export const MonthView = ({
  events,
  selectedDay,
  now,
  isFiltered,
  onSelectDay,
}: MonthViewProps): ReactElement => {
  const today = startOfDay(now).getTime();
  const month = startOfMonth(selectedDay);
  const monthLabel = format(month, 'MMMM yyyy');
  const monthEvents = listEventsInMonth(events, month);
  const dayEvents = listEventsOnDay(monthEvents, selectedDay);
  const nextEvent = events.find(event => !event.cancelled && event.startsAt > selectedDay);

  const stepMonth = (offset: number): void => {
    const nextMonth = addMonths(month, offset);
    onSelectDay(isSameMonth(nextMonth, now) ? now : nextMonth.getTime());
  };

  return (
    <>
      <Card style={styles.month}>
        <PeriodStepper
          label={monthLabel}
          unit="month"
          onPrevious={() => stepMonth(-1)}
          onNext={() => stepMonth(1)}
        />
        <View role="radiogroup" aria-label={monthLabel}>
          <MonthGrid
            month={month}
            renderDay={date => (
              <DayCell
                date={date}
                monthLabel={monthLabel}
                events={listEventsOnDay(monthEvents, date)}
                isToday={date.getTime() === today}
                isSelected={date.getTime() === selectedDay}
                onPress={() => onSelectDay(date.getTime())}
              />
            )}
          />
        </View>
      </Card>
      <SectionHeader title={formatDay(selectedDay, now)} />
      {dayEvents.map(event => (
        <EventCard key={event.id} event={event} day={selectedDay} now={now} />
      ))}
      {dayEvents.length === 0 && (
        <Card style={styles.emptyDay}>
          <Typography variant="secondary" align="center">
            {isFiltered ? 'No events of this kind on this day.' : 'No events on this day.'}
          </Typography>
          {nextEvent && (
            <Button
              variant="ghost"
              size="small"
              label={`Next event: ${formatDay(nextEvent.startsAt, now)}`}
              onPress={() => onSelectDay(nextEvent.startsAt)}
              style={styles.nextEvent}
            />
          )}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  month: { padding: SPACING.xs, paddingBottom: SPACING.sm, gap: SPACING.xs },
  emptyDay: { gap: 0 },
  nextEvent: { marginBottom: -SPACING.md },
});
