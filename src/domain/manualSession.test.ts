import { createManualSession, getPeriodError, movePeriod } from './manualSession';

const parseTime = time => new Date(`2027-01-${time}`).getTime();
const buildPeriod = (start, end) => ({ startedAt: parseTime(start), endedAt: parseTime(end) });

test.each([
  ['13T09:00', '13T08:00', 'The session has to end after it starts.'],
  ['13T09:00', '13T09:00', 'The session has to end after it starts.'],
  ['13T09:30', '13T10:01', 'That ends in the future. Add the session once it has taken place.'],
  ['12T08:00', '13T09:00', 'That is more than 12 hours. Check the dates.'],
  ['13T09:00', '13T10:00', undefined],
  ['12T23:30', '13T00:30', undefined],
])('at 10:00 on the 13th, a period from %s to %s gives %j', (start, end, expected) => {
  expect(getPeriodError(buildPeriod(start, end), Date.now())).toBe(expected);
});

test('moving the start keeps the length', () => {
  expect(movePeriod(buildPeriod('13T08:00', '13T08:45'), parseTime('11T15:00'))).toEqual(
    buildPeriod('11T15:00', '11T15:45')
  );
});

test.each([
  ['ends before it starts', '13T09:00', '13T08:00'],
  ['is over 12 hours long', '12T07:00', '13T08:00'],
])('moving the start of a period that %s keeps its end', (_name, start, end) => {
  expect(movePeriod(buildPeriod(start, end), parseTime('13T07:00'))).toEqual(
    buildPeriod('13T07:00', '13T08:00')
  );
});

test('an invalid period makes no record', () => {
  const input = { clientAlias: '', notes: '', period: buildPeriod('13T09:00', '13T08:00') };
  expect(() => createManualSession('id', input, Date.now())).toThrow(RangeError);
});
