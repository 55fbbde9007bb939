import { parseLocalTime } from '../../test/calendarBuilders';
import { deferPastQuietHours, getQuietHoursError, isInQuietHours } from './quietHours';

const NIGHT = { quietStartMin: 21 * 60, quietEndMin: 8 * 60 };
const MIDDAY = { quietStartMin: 12 * 60, quietEndMin: 14 * 60 };

test.each([
  ['20:59', NIGHT, false],
  ['21:00', NIGHT, true],
  ['00:00', NIGHT, true],
  ['07:59', NIGHT, true],
  ['08:00', NIGHT, false],
  ['11:59', MIDDAY, false],
  ['12:00', MIDDAY, true],
  ['14:00', MIDDAY, false],
])('isInQuietHours at %s with %j is %s', (clockTime, quietHours, expected) => {
  expect(isInQuietHours(parseLocalTime(`2027-01-13 ${clockTime}`), quietHours)).toBe(expected);
});

test.each([
  ['2027-01-13 15:00', '2027-01-13 15:00'],
  ['2027-01-13 07:30', '2027-01-13 08:00'],
  ['2027-01-13 21:00', '2027-01-14 08:00'],
  ['2027-03-27 22:00', '2027-03-28 08:00'],
  ['2027-10-30 22:00', '2027-10-31 08:00'],
])('defers %s to %s', (time, expected) => {
  expect(deferPastQuietHours(parseLocalTime(time), NIGHT)).toBe(parseLocalTime(expected));
});

test('defers a time in the repeated hour to the end in that same hour', () => {
  const quietHours = { ...NIGHT, quietEndMin: 150 };

  expect(deferPastQuietHours(Date.parse('2027-10-31T02:10+01:00'), quietHours)).toBe(
    Date.parse('2027-10-31T02:30+01:00')
  );
});

test('rejects an equal start and end', () => {
  expect(getQuietHoursError({ quietStartMin: 480, quietEndMin: 480 })).toMatch(/different times/);
});

test('accepts a range that spans midnight', () => {
  expect(getQuietHoursError(NIGHT)).toBeUndefined();
});
