import {
  buildEvent,
  buildPlanInput,
  buildPrompt,
  parseLocalTime,
} from '../../test/calendarBuilders';
import { buildNotificationPlan, listOverdueNotifications } from './notificationPlan';

const listPlanned = (type, input) =>
  buildNotificationPlan(buildPlanInput(input)).filter(notification => notification.type === type);

const expectTimes = (type, input, expectedTimes) =>
  expect(listPlanned(type, input).map(({ deliverAt }) => new Date(deliverAt))).toEqual(
    expectedTimes.map(time => new Date(parseLocalTime(time)))
  );

describe('event reminders', () => {
  test.each([
    ['15:00', ['2027-01-14 15:00', '2027-01-15 14:00']],
    ['08:30', ['2027-01-14 08:30', '2027-01-15 08:00']],
    ['08:00', ['2027-01-14 08:00', '2027-01-15 08:00']],
    ['07:30', ['2027-01-14 08:00']],
    ['22:30', ['2027-01-15 08:00']],
  ])('an event at %s has reminders at %j', (clockTime, expectedTimes) => {
    const events = [buildEvent({ start: `2027-01-15 ${clockTime}` })];

    expectTimes('eventReminder', { events }, expectedTimes);
  });

  test('a reminder whose time has passed is left out', () => {
    const events = [buildEvent({ start: '2027-01-13 15:00' })];

    expectTimes('eventReminder', { events }, ['2027-01-13 14:00']);
  });

  test('a reminder that is switched off is left out', () => {
    const reminderPreferences = new Map([['event-1', { dayBefore: true, hourBefore: false }]]);

    expectTimes('eventReminder', { events: [buildEvent()], reminderPreferences }, [
      '2027-01-14 15:00',
    ]);
  });

  test('a cancelled event has none', () => {
    expectTimes('eventReminder', { events: [buildEvent({ cancelled: true })] }, []);
  });

  test('two reminders that are deferred to the same time become one', () => {
    const settings = { quietStartMin: 15 * 60, quietEndMin: 14 * 60 + 30 };

    expectTimes('eventReminder', { events: [buildEvent()], settings }, ['2027-01-15 14:30']);
  });

  test.each([
    [true, 'Starts Fri 15 Jan, 15:00 · Broadcast'],
    [false, 'Starts Fri 15 Jan, 3:00 PM · Broadcast'],
  ])('the text names the absolute start when is24Hour is %s', (is24Hour, body) => {
    const [reminder] = listPlanned('eventReminder', { events: [buildEvent()], is24Hour });

    expect(reminder).toMatchObject({ title: 'Listening lab', body });
  });
});

describe('prompts', () => {
  test('morning prompts stay at 08:00 across the clock change', () => {
    const prompts = [buildPrompt('morning', '2027-03-27'), buildPrompt('morning', '2027-03-28')];

    expectTimes('morningPrompt', { prompts }, ['2027-03-27 07:00Z', '2027-03-28 06:00Z']);
  });

  test('a morning prompt in quiet hours moves to their end', () => {
    const prompts = [buildPrompt('morning', '2027-01-14')];

    expectTimes('morningPrompt', { prompts, settings: { quietEndMin: 570 } }, ['2027-01-14 09:30']);
  });

  test('an evening prompt arrives at 20:00 with its question', () => {
    expect(listPlanned('eveningPrompt', { prompts: [buildPrompt('evening')] })).toMatchObject([
      {
        deliverAt: parseLocalTime('2027-01-13 20:00'),
        body: 'Question of 2027-01-13 evening?',
        target: { screen: 'Prompt', promptId: '2027-01-13-evening' },
      },
    ]);
  });

  test('an evening prompt in quiet hours is skipped', () => {
    const settings = { quietStartMin: 20 * 60 };

    expectTimes('eveningPrompt', { prompts: [buildPrompt('evening')], settings }, []);
  });

  test('an answered prompt sends none', () => {
    const answeredPromptIds = new Set(['2027-01-13-evening']);

    expectTimes('eveningPrompt', { prompts: [buildPrompt('evening')], answeredPromptIds }, []);
  });

  test.each([
    ['a broadcast that ends at 16:30', {}, ['2027-01-15 16:45']],
    ['a broadcast that ends at 20:50', { end: '2027-01-15 20:50' }, ['2027-01-16 08:00']],
    ['a broadcast that ends before it starts', { end: '2027-01-10 12:00' }, ['2027-01-15 16:15']],
    ['a broadcast that ends on another date', { start: '2027-01-15 23:00' }, []],
    ['a cancelled broadcast', { cancelled: true }, []],
    ['a mentoring event', { type: 'mentoring' }, []],
  ])('an after-class prompt without eventId and %s', (_, event, expectedTimes) => {
    const input = {
      events: [buildEvent(event)],
      prompts: [buildPrompt('afterClass', '2027-01-15')],
    };

    expectTimes('afterClassPrompt', input, expectedTimes);
  });

  test.each([
    ['event-2', ['2027-01-16 11:45']],
    ['event-of-another-run', []],
  ])('an after-class prompt with eventId %s follows only that event', (eventId, expectedTimes) => {
    const events = [buildEvent(), buildEvent({ id: 'event-2', start: '2027-01-16 10:00' })];
    const prompts = [buildPrompt('afterClass', '2027-01-15', { eventId })];

    expectTimes('afterClassPrompt', { events, prompts }, expectedTimes);
  });
});

describe('weekly review', () => {
  test('arrives on Sunday at 18:00 and opens that week', () => {
    expect(listPlanned('weeklyReview', {})[0]).toMatchObject({
      deliverAt: parseLocalTime('2027-01-17 18:00'),
      target: { screen: 'WeeklyReview', weekStart: '2027-01-11' },
    });
  });

  test('is not sent for a week whose review is written', () => {
    const [notification] = listPlanned('weeklyReview', { isCurrentWeekReviewed: true });

    expect(notification.deliverAt).toBe(parseLocalTime('2027-01-24 18:00'));
  });

  test('is skipped in quiet hours', () => {
    expectTimes('weeklyReview', { settings: { quietStartMin: 17 * 60 } }, []);
  });
});

describe('during a coaching session', () => {
  const sessionPeriod = {
    startsAt: parseLocalTime('2027-01-13 10:00'),
    endsAt: parseLocalTime('2027-01-13 12:00'),
  };

  test.each([
    ['12:30', ['2027-01-13 12:00']],
    ['11:30', []],
  ])('an event at %s has reminders at %j', (clockTime, expectedTimes) => {
    const events = [buildEvent({ start: `2027-01-13 ${clockTime}` })];

    expectTimes('eventReminder', { events, sessionPeriod }, expectedTimes);
  });

  test('a prompt is skipped', () => {
    const events = [buildEvent({ start: '2027-01-13 09:00' })];

    expectTimes(
      'afterClassPrompt',
      { events, prompts: [buildPrompt('afterClass')], sessionPeriod },
      []
    );
  });
});

test('the plan holds the earliest 60', () => {
  const firstStart = parseLocalTime('2027-01-13 12:00');
  const events = Array.from({ length: 100 }, (_, index) =>
    buildEvent({ id: `event-${index}`, startsAt: firstStart + index * 60_000 })
  );

  const plan = buildNotificationPlan(buildPlanInput({ events: [...events].reverse() }));

  expect(plan.map(({ target }) => target.eventId)).toEqual(events.slice(0, 60).map(({ id }) => id));
});

describe('overdue notifications', () => {
  const countOverdue = (start, now, input = {}) =>
    listOverdueNotifications(
      buildPlanInput({ events: [buildEvent({ start })], now: parseLocalTime(now), ...input })
    ).length;

  test.each([
    ['is listed 10 min after its time', '2027-01-15 15:00', '2027-01-15 14:10', 1],
    ['is not listed before its time', '2027-01-15 15:00', '2027-01-15 13:50', 0],
    ['is not listed an hour after its time', '2027-01-15 15:00', '2027-01-14 16:00', 0],
    ['is not listed once its event has started', '2027-01-15 08:30', '2027-01-15 08:35', 0],
    ['is not listed once quiet hours have begun', '2027-01-15 21:45', '2027-01-15 21:05', 0],
  ])('a reminder %s', (_description, start, now, expectedCount) => {
    expect(countOverdue(start, now)).toBe(expectedCount);
  });

  test('a reminder is not listed once a session has started', () => {
    const sessionPeriod = {
      startsAt: parseLocalTime('2027-01-15 14:05'),
      endsAt: parseLocalTime('2027-01-15 16:05'),
    };

    expect(countOverdue('2027-01-15 15:00', '2027-01-15 14:10', { sessionPeriod })).toBe(0);
  });
});
