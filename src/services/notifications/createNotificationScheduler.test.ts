import { OTHER_USER } from '../../../test/builders';
import {
  buildEvent,
  buildPrompt,
  createNotifyingServices,
  parseLocalTime,
  simulateForeground,
} from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { listPendingTimes, openNotifyingAccount } from '../../../test/notificationHelpers';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { DEFAULT_SETTINGS } from '../../domain/settings';

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { services } = await openTestAccount(createTestServices({ events: [buildEvent()] }));

    expect(services.notifier.requestCount).toBe(0);
  });

  test('granted on request schedules the plan', async () => {
    const account = await openTestAccount(createTestServices({ events: [buildEvent()] }));

    await account.notifications.requestPermission();

    expect(await listPendingTimes(account)).toHaveLength(2);
  });

  test('granted in the system settings takes effect on foreground', async () => {
    const account = await openTestAccount(createTestServices({ events: [buildEvent()] }));

    account.services.notifier.permission = 'granted';
    simulateForeground(account.services);

    expect(await listPendingTimes(account)).toHaveLength(2);
  });
});

describe('replanning', () => {
  test('a moved event keeps its switches and replaces its reminder', async () => {
    const account = await openNotifyingAccount();
    await account.schedule.setReminder('event-1', 'dayBefore', false);

    account.services.content.publishEvents([buildEvent({ start: '2027-01-15 17:00' })]);

    expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-15 16:00')]);
  });

  test('a disabled type is cancelled', async () => {
    const account = await openNotifyingAccount();
    const notifyTypes = { ...DEFAULT_SETTINGS.notifyTypes, eventReminder: false };

    await account.stores.settings.set({ ...DEFAULT_SETTINGS, notifyTypes });

    expect(await listPendingTimes(account)).toEqual([]);
  });

  test('changed quiet hours move a reminder', async () => {
    const account = await openNotifyingAccount();

    await account.stores.settings.set({ ...DEFAULT_SETTINGS, quietEndMin: 14 * 60 + 30 });

    expect(await listPendingTimes(account)).toContain(parseLocalTime('2027-01-15 14:30'));
  });

  test('an answer cancels its prompt', async () => {
    const prompt = buildPrompt('evening');
    const account = await openNotifyingAccount({ prompts: [prompt] });
    expect(await listPendingTimes(account, 'eveningPrompt')).toHaveLength(1);

    await account.schedule.changeAnswer(prompt, { choice: 'Calm' });

    expect(await listPendingTimes(account, 'eveningPrompt')).toEqual([]);
  });

  test('an unchanged plan makes no call to the notifier', async () => {
    const account = await openNotifyingAccount();
    const schedule = jest.spyOn(account.services.notifier, 'schedule');
    const cancel = jest.spyOn(account.services.notifier, 'cancel');

    await account.schedule.setReminder('event-1', 'dayBefore', true);
    await flushPromises();

    expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
  });

  test('a foreground schedules every notification again, for exact alarms', async () => {
    const { services } = await openNotifyingAccount();
    const schedule = jest.spyOn(services.notifier, 'schedule');

    simulateForeground(services);
    await flushPromises();

    expect(schedule).toHaveBeenCalledTimes(services.notifier.pending.getState().length);
  });

  test('a reminder that is due in two seconds stays pending', async () => {
    const account = await openNotifyingAccount();
    jest.setSystemTime(parseLocalTime('2027-01-15 14:00') - 2000);

    simulateForeground(account.services);

    expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-15 14:00')]);
  });

  test('one refused notification does not stop the others', async () => {
    const account = await openNotifyingAccount({ events: [] });
    jest.spyOn(account.services.notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));

    account.services.content.publishEvents([buildEvent()]);

    expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-15 14:00')]);
  });

  test('an offline launch plans from the cache', async () => {
    const account = await openNotifyingAccount();
    await account.services.notifier.cancelAll();
    account.services.network.setConnectionType('none');

    expect(await listPendingTimes(await relaunchAccount(account))).toHaveLength(2);
  });

  test('losing the last training cancels everything', async () => {
    const { services, catalog } = await openNotifyingAccount({ prompts: [buildPrompt('evening')] });

    services.school.purchases = [];
    await catalog.courses.refresh();
    await flushPromises();

    expect(services.notifier.pending.getState()).toEqual([]);
  });
});

describe('a reminder that Android has delayed', () => {
  const openAccountAfterDueTime = async () => {
    const services = createNotifyingServices({ events: [buildEvent()] });
    Object.assign(services.notifier, { hasExactAlarmSetting: true, deliveryDelayMs: 3_600_000 });
    const account = await openTestAccount(services);
    jest.setSystemTime(parseLocalTime('2027-01-15 14:10'));
    return account;
  };

  test('stays pending after a launch', async () => {
    const account = await relaunchAccount(await openAccountAfterDueTime());

    expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-15 14:00')]);
  });

  test('is cancelled with its event', async () => {
    const account = await openAccountAfterDueTime();

    account.services.content.publishEvents([buildEvent({ cancelled: true })]);

    expect(await listPendingTimes(account)).toEqual([]);
  });
});

describe('a written weekly review', () => {
  const sunday = parseLocalTime('2027-01-17 18:00');
  const openReviewedAccount = async () => {
    const account = await openNotifyingAccount();
    const id = 'review-2027-01-11';
    const review = { id, kind: 'weeklyReview', body: 'A good week', createdAt: 1, updatedAt: 1 };
    await account.stores.diaryEntries.save(id, { ...review, weekStart: '2027-01-11' });
    return account;
  };

  test('cancels its notification', async () => {
    expect(await listPendingTimes(await openReviewedAccount(), 'weeklyReview')).not.toContain(
      sunday
    );
  });

  test('is found at launch without loading the diary', async () => {
    const account = await relaunchAccount(await openReviewedAccount());

    expect(await listPendingTimes(account, 'weeklyReview')).not.toContain(sunday);
    expect(account.stores.diaryEntries.getState().status).toBe('loading');
  });

  test('is announced again when it is deleted', async () => {
    const account = await openReviewedAccount();

    await account.stores.diaryEntries.remove('review-2027-01-11');

    expect(await listPendingTimes(account, 'weeklyReview')).toContain(sunday);
  });
});

describe('a closed account', () => {
  test('leaves no notification from a call that was in flight', async () => {
    const { services, lifecycle } = await openNotifyingAccount({ events: [] });
    const { notifier } = services;
    const { schedule } = notifier;
    notifier.schedule = async notification => {
      lifecycle.dispose();
      await notifier.cancelAll();
      await schedule(notification);
    };

    services.content.publishEvents([buildEvent()]);
    await flushPromises();

    expect(notifier.pending.getState()).toEqual([]);
  });

  test('has its notifications cancelled by the next account', async () => {
    const { services, lifecycle } = await openNotifyingAccount();
    lifecycle.dispose();

    await openTestAccount(services, OTHER_USER);

    const pendingIds = await services.notifier.listPendingIds();
    expect(new Set(pendingIds.map(id => id.split('/')[0]))).toEqual(new Set([OTHER_USER.uid]));
  });
});
