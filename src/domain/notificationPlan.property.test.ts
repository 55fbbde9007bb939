import fc from 'fast-check';
import { buildEvent, buildPlanInput, buildPrompt } from '../../test/calendarBuilders';
import { toDateKey } from '../utils/dateKeys';
import { buildNotificationPlan } from './notificationPlan';
import { DEFAULT_SETTINGS } from './settings';

const MINUTE_MS = 60_000;
const DAY_MIN = 1440;
const CLOCK_CHANGES = [Date.parse('2027-03-28T01:00Z'), Date.parse('2027-10-31T01:00Z')];

const minuteOffset = fc.integer({ min: -2 * DAY_MIN, max: 4 * DAY_MIN });
// The second range is the hour that clock changes skip or repeat.
const minuteOfDay = fc.oneof(fc.nat(DAY_MIN - 1), fc.integer({ min: 120, max: 180 }));

const currentTime = fc.oneof(
  fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') }),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.nat(3 * DAY_MIN))
    .map(([changeTime, leadMin]) => changeTime - leadMin * MINUTE_MS)
);

const settings = fc
  .record({
    quietStartMin: minuteOfDay,
    quietEndMin: minuteOfDay,
    notifyTypes: fc.record(
      Object.fromEntries(
        Object.keys(DEFAULT_SETTINGS.notifyTypes).map(type => [type, fc.boolean()])
      )
    ),
  })
  .filter(({ quietStartMin, quietEndMin }) => quietStartMin !== quietEndMin);

const eventOutline = fc.record({
  startMin: minuteOffset,
  durationMin: fc.integer({ min: -120, max: 3 * DAY_MIN }),
  type: fc.constantFrom('inPerson', 'broadcast', 'mentoring'),
  cancelled: fc.constantFrom(false, false, false, true),
});

const promptOutline = fc.tuple(fc.constantFrom('morning', 'evening', 'afterClass'), minuteOffset);

const planInput = fc
  .tuple(
    currentTime,
    settings,
    fc.array(eventOutline, { maxLength: 120, size: 'max' }),
    fc.array(promptOutline, { maxLength: 20 }),
    fc.option(fc.nat(180))
  )
  .map(([now, generatedSettings, events, prompts, sessionMin]) =>
    buildPlanInput({
      now,
      settings: generatedSettings,
      sessionPeriod: sessionMin ? { startsAt: now, endsAt: now + sessionMin * MINUTE_MS } : null,
      events: events.map(({ startMin, durationMin, ...fields }, index) =>
        buildEvent({
          ...fields,
          id: `event-${index}`,
          startsAt: now + startMin * MINUTE_MS,
          endsAt: now + (startMin + durationMin) * MINUTE_MS,
        })
      ),
      prompts: prompts.map(([slot, offsetMin], index) =>
        buildPrompt(slot, toDateKey(now + offsetMin * MINUTE_MS), { id: `prompt-${index}` })
      ),
    })
  );

const assertForAnyInput = assertPlan =>
  fc.assert(
    fc.property(planInput, input => void assertPlan(buildNotificationPlan(input), input)),
    { seed: 20270113, numRuns: 200 }
  );

test('nothing is in quiet hours', () => {
  assertForAnyInput((plan, { settings: { quietStartMin, quietEndMin } }) => {
    const countMinutesSinceStart = minute => (minute - quietStartMin + DAY_MIN) % DAY_MIN;
    const quietDates = plan
      .map(({ deliverAt }) => new Date(deliverAt))
      .filter(
        date =>
          countMinutesSinceStart(date.getHours() * 60 + date.getMinutes()) <
          countMinutesSinceStart(quietEndMin)
      );
    expect(quietDates).toEqual([]);
  });
});

test('no reminder is after the start of its event', () => {
  assertForAnyInput((plan, { events }) => {
    const startsById = new Map(events.map(event => [event.id, event.startsAt]));
    const reminders = plan.filter(({ type }) => type === 'eventReminder');
    expect(reminders.filter(item => item.deliverAt > startsById.get(item.target.eventId))).toEqual(
      []
    );
  });
});

test('nothing is in the past', () => {
  assertForAnyInput((plan, { now }) =>
    expect(plan.filter(item => item.deliverAt <= now)).toEqual([])
  );
});

test('nothing is in a coaching session', () => {
  assertForAnyInput((plan, { sessionPeriod }) =>
    expect(plan.filter(({ deliverAt }) => deliverAt < (sessionPeriod?.endsAt ?? 0))).toEqual([])
  );
});

test('nothing is of a disabled type', () => {
  assertForAnyInput((plan, input) =>
    expect(plan.filter(({ type }) => !input.settings.notifyTypes[type])).toEqual([])
  );
});

test('at most 60 are planned', () => {
  assertForAnyInput(plan => expect(plan.length).toBeLessThanOrEqual(60));
});

test('ids are unique', () => {
  assertForAnyInput(plan => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
});

test('planning again changes nothing', () => {
  assertForAnyInput((plan, input) => expect(buildNotificationPlan(input)).toEqual(plan));
});

test('planning an hour later keeps every notification that is still due', () => {
  assertForAnyInput((plan, input) => {
    const now = input.now + 60 * MINUTE_MS;
    const remaining = plan.filter(({ deliverAt }) => deliverAt > now);
    expect(buildNotificationPlan({ ...input, now }).slice(0, remaining.length)).toEqual(remaining);
  });
});
