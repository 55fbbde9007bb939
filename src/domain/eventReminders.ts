import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod/v3';
import type { SchoolEvent } from './contentDocuments';
import type { QuietHours } from './quietHours';
import { deferPastQuietHours } from './quietHours';
import type { SessionPeriod } from './sessionPeriod';
import { isInSessionPeriod } from './sessionPeriod';

/** Stored under the event's id, so it outlasts a move of the event. */
export const reminderPreferenceSchema = z.object({
  dayBefore: z.boolean(),
  hourBefore: z.boolean(),
});

export type ReminderPreference = z.infer<typeof reminderPreferenceSchema>;
export type ReminderKind = keyof ReminderPreference;

export const DEFAULT_REMINDER_PREFERENCE: ReminderPreference = {
  dayBefore: true,
  hourBefore: true,
};
export const REMINDER_KINDS: ReminderKind[] = ['dayBefore', 'hourBefore'];

const LEAD_TIMES_MS: Record<ReminderKind, number> = {
  dayBefore: millisecondsInDay,
  hourBefore: millisecondsInHour,
};

export type DeferralCause = 'quietHours' | 'liveSession';

type ReminderTiming =
  | { status: 'scheduled'; deliverAt: number; deferredBy?: DeferralCause }
  | { status: 'skipped'; cause: DeferralCause }
  | { status: 'past' };

interface ReminderConstraints {
  quietHours: QuietHours;
  sessionPeriod: SessionPeriod | null;
  now: number;
}

/** A deferred reminder may arrive exactly at the event's start, and is skipped after that. */
export const getReminderTiming = (
  event: SchoolEvent,
  kind: ReminderKind,
  { quietHours, sessionPeriod, now }: ReminderConstraints
): ReminderTiming => {
  const dueAt = event.startsAt - LEAD_TIMES_MS[kind];
  let deliverAt = deferPastQuietHours(dueAt, quietHours);
  let cause: DeferralCause = 'quietHours';
  if (sessionPeriod && deliverAt <= event.startsAt && isInSessionPeriod(deliverAt, sessionPeriod)) {
    deliverAt = deferPastQuietHours(sessionPeriod.endsAt, quietHours);
    cause = 'liveSession';
  }

  if (deliverAt > event.startsAt) return { status: 'skipped', cause };
  if (deliverAt <= now) return { status: 'past' };
  return { status: 'scheduled', deliverAt, deferredBy: deliverAt > dueAt ? cause : undefined };
};
