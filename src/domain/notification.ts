import { z } from 'zod/v3';
import { dateKeySchema, idSchema } from './contentDocuments';
import type { NotificationType } from './settings';

/** What a tap opens. It is stored by the OS, so it is validated when it comes back. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('Event'), eventId: idSchema }),
  z.object({ screen: z.literal('Prompt'), promptId: idSchema }),
  z.object({ screen: z.literal('WeeklyReview'), weekStart: dateKeySchema }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface PlannedNotification {
  id: string;
  type: NotificationType;
  deliverAt: number;
  /** True when the local time of `deliverAt` should hold in another time zone too. */
  isWallClockTime: boolean;
  title: string;
  body: string;
  target: NotificationTarget;
}
