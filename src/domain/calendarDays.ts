import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { CalendarEvent } from './calendarEvent';
import { getEventEnd, hasValidEnd } from './calendarEvent';
import type { SchoolEvent } from './contentDocuments';

/** The last instant that the calendar shows. An end at midnight does not occupy the next day. */
const getLastInstant = (event: SchoolEvent): number =>
  hasValidEnd(event) ? event.endsAt - 1 : event.startsAt;

export const countEventDays = (event: SchoolEvent): number =>
  differenceInCalendarDays(getLastInstant(event), event.startsAt) + 1;

const listEventsInRange = (events: CalendarEvent[], start: Date, end: Date): CalendarEvent[] => {
  const [startTime, endTime] = [start.getTime(), end.getTime()];
  return events.filter(event => event.startsAt < endTime && getLastInstant(event) >= startTime);
};

export const listEventsInMonth = (events: CalendarEvent[], month: number | Date): CalendarEvent[] =>
  listEventsInRange(events, startOfMonth(month), addMonths(startOfMonth(month), 1));

export const listEventsOnDay = (events: CalendarEvent[], day: number | Date): CalendarEvent[] =>
  listEventsInRange(events, startOfDay(day), addDays(startOfDay(day), 1));

/** The events of `day` and later, including those that began earlier and are still running. */
export const listEventsFromDay = (events: CalendarEvent[], day: number | Date): CalendarEvent[] => {
  const dayStart = startOfDay(day).getTime();
  return events.filter(event => getEventEnd(event) > dayStart);
};
