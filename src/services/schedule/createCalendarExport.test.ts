import { OTHER_USER } from '../../../test/builders';
import { buildEvent, simulateForeground } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount } from '../../../test/openTestAccount';
import { buildPhoneCalendarEntry } from '../../domain/eventText';

const EVENT = buildEvent();

const setUp = async () => {
  const services = createTestServices({ events: [EVENT] });
  const { calendarExport } = (await openTestAccount(services)).schedule;
  const listEntries = async () => {
    await flushPromises();
    return [...services.phoneCalendar.entries.values()];
  };
  return { services, calendarExport, listEntries, phoneCalendar: services.phoneCalendar };
};

test('the entry has the meeting link in its notes', async () => {
  const { calendarExport, listEntries } = await setUp();

  await calendarExport.addEvent(EVENT);

  expect(await listEntries()).toMatchObject([{ title: EVENT.title, notes: EVENT.meetingUrl }]);
});

test('adding twice at once makes one entry', async () => {
  const { calendarExport, listEntries } = await setUp();

  const results = await Promise.all([
    calendarExport.addEvent(EVENT),
    calendarExport.addEvent(EVENT),
  ]);

  expect(results).toEqual(['added', 'alreadyAdded']);
  expect(await listEntries()).toHaveLength(1);
});

test('an entry without a local record is not duplicated', async () => {
  const { services, calendarExport, listEntries } = await setUp();
  await calendarExport.addEvent(EVENT);

  await (await openTestAccount(services, OTHER_USER)).schedule.calendarExport.addEvent(EVENT);

  expect(await listEntries()).toHaveLength(1);
});

test('a reused entry gets the current link and keeps its notes', async () => {
  const { phoneCalendar, calendarExport, listEntries } = await setUp();
  phoneCalendar.entries.set('entry-1', { ...buildPhoneCalendarEntry(EVENT), notes: 'Bring tea' });

  await calendarExport.addEvent(EVENT);

  expect(await listEntries()).toMatchObject([{ notes: `${EVENT.meetingUrl}\n\nBring tea` }]);
});

test('a reused entry does not repeat a link that it has', async () => {
  const { phoneCalendar, calendarExport, listEntries } = await setUp();
  phoneCalendar.entries.set('entry-1', buildPhoneCalendarEntry(EVENT));

  await calendarExport.addEvent(EVENT);

  expect(await listEntries()).toMatchObject([{ notes: EVENT.meetingUrl }]);
});

test('two events with the same title and start get one entry each', async () => {
  const { calendarExport, listEntries } = await setUp();
  const otherEvent = buildEvent({ id: 'event-2', meetingUrl: 'https://meet.example/other' });
  await calendarExport.addEvent(EVENT);

  await calendarExport.addEvent(otherEvent);

  expect(await listEntries()).toMatchObject([
    { notes: EVENT.meetingUrl },
    { notes: otherEvent.meetingUrl },
  ]);
});

test.each([
  ['moved', buildEvent({ start: '2027-01-15 17:00' }), 'Listening lab'],
  ['cancelled', buildEvent({ cancelled: true }), 'Cancelled: Listening lab'],
])('the entry of a %s event is updated', async (_, changedEvent, title) => {
  const { services, calendarExport, listEntries } = await setUp();
  await calendarExport.addEvent(EVENT);

  services.content.publishEvents([changedEvent]);

  expect(await listEntries()).toMatchObject([{ title, startsAt: changedEvent.startsAt }]);
});

test('the entry of an unchanged event is not rewritten', async () => {
  const { services, calendarExport, phoneCalendar } = await setUp();
  await calendarExport.addEvent(EVENT);
  const updateEntry = jest.spyOn(phoneCalendar, 'updateEntry');

  simulateForeground(services);
  await flushPromises();

  expect(updateEntry).not.toHaveBeenCalled();
});

test('an entry that the user deleted does not come back when the event moves', async () => {
  const { services, calendarExport, listEntries, phoneCalendar } = await setUp();
  await calendarExport.addEvent(EVENT);
  phoneCalendar.entries.clear();

  services.content.publishEvents([buildEvent({ start: '2027-01-15 17:00' })]);

  expect(await listEntries()).toEqual([]);
  expect(calendarExport.records.get(EVENT.id)).toBeUndefined();
});

test('an entry that the user deleted can be added again', async () => {
  const { calendarExport, phoneCalendar } = await setUp();
  await calendarExport.addEvent(EVENT);
  phoneCalendar.entries.clear();

  expect(await calendarExport.addEvent(EVENT)).toBe('added');
});

test.each([
  [{ requestResult: 'denied' }, 'permissionDenied'],
  [{ hasWritableCalendar: false }, 'noCalendar'],
])('with %j the result is %s', async (phoneState, expectedResult) => {
  const { calendarExport, phoneCalendar } = await setUp();
  Object.assign(phoneCalendar, phoneState);

  expect(await calendarExport.addEvent(EVENT)).toBe(expectedResult);
});
