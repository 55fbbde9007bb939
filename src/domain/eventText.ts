import { format } from 'date-fns/format';
import type { ExistingCalendarEntry, PhoneCalendarEntry } from '../types/phoneCalendar';
import { formatTimeOfDay } from '../utils/formatDates';
import { countEventDays } from './calendarDays';
import { getEventEnd, hasValidEnd } from './calendarEvent';
import type { EventType, SchoolEvent } from './contentDocuments';
import { parseMeetingUrl } from './links';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  inPerson: 'In person',
  broadcast: 'Broadcast',
  mentoring: 'Mentoring',
};

/** `Wed 13 Jan, 15:00`. It has no relative day, so it stays true in a delivered notification. */
export const formatDateTime = (time: number, is24Hour: boolean): string =>
  `${format(time, 'EEE d MMM')}, ${formatTimeOfDay(time, is24Hour)}`;

/** `15:00 – 17:00`, with both dates when the event spans days, and without an invalid end. */
export const formatEventTimes = (event: SchoolEvent, is24Hour: boolean): string => {
  if (!hasValidEnd(event)) return formatTimeOfDay(event.startsAt, is24Hour);
  const formatBoundary = countEventDays(event) > 1 ? formatDateTime : formatTimeOfDay;
  return `${formatBoundary(event.startsAt, is24Hour)} – ${formatBoundary(event.endsAt, is24Hour)}`;
};

export const getEventPlace = (event: SchoolEvent): string | undefined =>
  event.place?.trim() || undefined;

export const buildPhoneCalendarEntry = (event: SchoolEvent): PhoneCalendarEntry => ({
  title: event.cancelled ? `Cancelled: ${event.title}` : event.title,
  startsAt: event.startsAt,
  endsAt: getEventEnd(event),
  location: getEventPlace(event) ?? '',
  // Android's calendar has no URL field.
  notes: [parseMeetingUrl(event.meetingUrl), event.description].filter(Boolean).join('\n\n'),
});

/** Brings `existing` up to date with `entry`, and keeps text that the user may have written. */
export const mergePhoneCalendarEntry = (
  existing: ExistingCalendarEntry,
  entry: PhoneCalendarEntry
): PhoneCalendarEntry => ({
  ...entry,
  location: entry.location || existing.location,
  notes: existing.notes.includes(entry.notes)
    ? existing.notes
    : `${entry.notes}\n\n${existing.notes}`.trim(),
});
