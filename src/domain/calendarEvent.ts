import { millisecondsInHour } from 'date-fns/constants';
import type { z } from 'zod/v3';
import type { SchoolEvent } from './contentDocuments';
import { schoolEventSchema, timestampSchema } from './contentDocuments';
import { parseMeetingUrl } from './links';

const ASSUMED_DURATION_MS = millisecondsInHour;
const JOIN_LEAD_TIME_MS = millisecondsInHour;
/** A class may overrun, and a participant who drops out must be able to join again. */
const JOIN_GRACE_PERIOD_MS = millisecondsInHour;

export const calendarEventSchema = schoolEventSchema.extend({
  /** The start that this phone knew before the school last moved the event. */
  previousStartsAt: timestampSchema.optional(),
});

export type CalendarEvent = z.infer<typeof calendarEventSchema>;
type EventPhase = 'cancelled' | 'upcoming' | 'ongoing' | 'ended';

export const hasValidEnd = (event: SchoolEvent): boolean => event.endsAt > event.startsAt;

/** An event that does not end after its start counts as one hour long. */
export const getEventEnd = (event: SchoolEvent): number =>
  hasValidEnd(event) ? event.endsAt : event.startsAt + ASSUMED_DURATION_MS;

export const getEventPhase = (event: SchoolEvent, now: number): EventPhase => {
  if (event.cancelled) return 'cancelled';
  if (now < event.startsAt) return 'upcoming';
  return now < getEventEnd(event) ? 'ongoing' : 'ended';
};

export const isJoinPeriodOpen = (event: SchoolEvent, now: number): boolean =>
  !event.cancelled && now < getEventEnd(event) + JOIN_GRACE_PERIOD_MS;

/** The meeting link of an event that is ongoing or starts within the hour. */
export const getImminentMeetingUrl = (event: SchoolEvent, now: number): string | undefined =>
  event.startsAt - now <= JOIN_LEAD_TIME_MS ? parseMeetingUrl(event.meetingUrl) : undefined;

/**
 * The first event that is not over. One that can be joined now takes priority, so that a
 * multi-day module does not hide it. `events` must be sorted by start.
 */
export const findNextEvent = (events: CalendarEvent[], now: number): CalendarEvent | undefined => {
  const remainingEvents = events.filter(event => !event.cancelled && getEventEnd(event) > now);
  return remainingEvents.find(event => getImminentMeetingUrl(event, now)) ?? remainingEvents[0];
};

/**
 * The events of `runIds`, sorted by start. A run that is absent from `serverEventsByRunId` keeps
 * its cached events.
 */
export const mergeRunEvents = (
  runIds: string[],
  cachedEvents: CalendarEvent[],
  serverEventsByRunId: ReadonlyMap<string, SchoolEvent[]>
): CalendarEvent[] => {
  const cachedById = new Map(cachedEvents.map(event => [event.id, event]));

  const addPreviousStart = (event: SchoolEvent): CalendarEvent => {
    const cached = cachedById.get(event.id);
    const previousStartsAt =
      cached?.startsAt === event.startsAt ? cached.previousStartsAt : cached?.startsAt;
    return previousStartsAt === undefined ? event : { ...event, previousStartsAt };
  };

  return runIds
    .flatMap(
      runId =>
        serverEventsByRunId.get(runId)?.map(addPreviousStart) ??
        cachedEvents.filter(event => event.runId === runId)
    )
    .sort((left, right) => left.startsAt - right.startsAt || (left.id < right.id ? -1 : 1));
};
