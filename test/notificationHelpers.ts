import { buildEvent, createNotifyingServices } from './calendarBuilders';
import { flushPromises, openTestAccount } from './openTestAccount';

/** Opens an account with notifications allowed and, by default, `buildEvent`'s event. */
export const openNotifyingAccount = (school = {}) =>
  openTestAccount(createNotifyingServices({ events: [buildEvent()], ...school }));

export const listPendingTimes = async ({ services }, type = 'eventReminder') => {
  await flushPromises();
  const pendingIds = await services.notifier.listPendingIds();
  return services.notifier.pending
    .getState()
    .filter(notification => notification.type === type && pendingIds.includes(notification.id))
    .map(({ deliverAt }) => deliverAt);
};
