import { buildEvent, parseLocalTime } from '../../test/calendarBuilders';
import { listEventsInMonth, listEventsOnDay } from './calendarDays';
import { findNextEvent, getEventPhase, getImminentMeetingUrl } from './calendarEvent';
import { buildPhoneCalendarEntry, formatEventTimes } from './eventText';

const MODULE = buildEvent({
  id: 'module',
  type: 'inPerson',
  start: '2027-01-31 09:30',
  end: '2027-02-02 17:00',
  meetingUrl: undefined,
});

test.each([
  ['2027-01-30', []],
  ['2027-01-31', [MODULE]],
  ['2027-02-01', [MODULE]],
  ['2027-02-02', [MODULE]],
  ['2027-02-03', []],
])('a multi-day event is listed on each of its days: %s', (date, expectedEvents) => {
  expect(listEventsOnDay([MODULE], parseLocalTime(`${date} 12:00`))).toEqual(expectedEvents);
});

test('an event is listed in the month in which it ends', () => {
  expect(listEventsInMonth([MODULE], parseLocalTime('2027-02-20 12:00'))).toEqual([MODULE]);
});

test('an event that ends at midnight is not listed on the next day', () => {
  const event = buildEvent({ end: '2027-01-16 00:00' });

  expect(listEventsOnDay([event], parseLocalTime('2027-01-16 12:00'))).toEqual([]);
});

test.each([
  [buildEvent(), true, '15:00 – 16:30'],
  [buildEvent(), false, '3:00 PM – 4:30 PM'],
  [MODULE, true, 'Sun 31 Jan, 09:30 – Tue 2 Feb, 17:00'],
  [buildEvent({ end: '2027-01-14 12:00' }), true, '15:00'],
])('formats event times, case %#', (event, is24Hour, expectedText) => {
  expect(formatEventTimes(event, is24Hour)).toBe(expectedText);
});

test.each([
  ['14:59', 'upcoming'],
  ['15:00', 'ongoing'],
  ['16:30', 'ended'],
])('at %s the phase is %s', (clockTime, expectedPhase) => {
  expect(getEventPhase(buildEvent(), parseLocalTime(`2027-01-15 ${clockTime}`))).toBe(
    expectedPhase
  );
});

test.each([
  ['13:59', 'https://meet.example/lab', undefined],
  ['14:00', ' HTTPS://meet.example/lab ', 'https://meet.example/lab'],
  ['14:00', 'http://meet.example/lab', undefined],
  ['14:00', 'javascript:alert(1)', undefined],
  ['14:00', undefined, undefined],
])('at %s the imminent link of %s is %s', (clockTime, meetingUrl, expectedUrl) => {
  const now = parseLocalTime(`2027-01-15 ${clockTime}`);

  expect(getImminentMeetingUrl(buildEvent({ meetingUrl }), now)).toBe(expectedUrl);
});

test('the next event is neither ended nor cancelled', () => {
  const events = [
    buildEvent({ start: '2027-01-12 15:00' }),
    buildEvent({ cancelled: true }),
    MODULE,
  ];

  expect(findNextEvent(events, Date.now())).toBe(MODULE);
});

test('an event that can be joined takes priority over an ongoing module', () => {
  const broadcast = buildEvent({ start: '2027-02-01 19:00' });

  expect(findNextEvent([MODULE, broadcast], parseLocalTime('2027-02-01 18:30'))).toBe(broadcast);
});

test('the calendar entry of an event that ends before it starts lasts one hour', () => {
  const entry = buildPhoneCalendarEntry(buildEvent({ end: '2027-01-14 12:00' }));

  expect(entry.endsAt).toBe(parseLocalTime('2027-01-15 16:00'));
});

test('the calendar entry leaves out an unsafe link', () => {
  expect(buildPhoneCalendarEntry(buildEvent({ meetingUrl: 'intent://scan' })).notes).toBe('');
});
