import type { AccountContext } from '../account/createAccountContext';

export type NotificationScheduler = object;

export const createNotificationScheduler = (
  _context: AccountContext,
  _dependencies: object
): NotificationScheduler => ({});
