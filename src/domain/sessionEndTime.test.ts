import { buildLiveSession, MINUTE_MS } from '../../test/sessionBuilders';
import { goToPhase } from './liveSession';
import { getLastUseAt, getPlannedEndAt, resolveEndAt } from './sessionEndTime';

const parseTime = time => new Date(`2027-01-${time}`).getTime();

test('the planned end excludes time spent paused', () => {
  const session = buildLiveSession({
    phaseTimes: [1200, 0, 0],
    segmentStartedAt: parseTime('13T11:00'),
  });
  expect(getPlannedEndAt(session)).toBe(parseTime('13T11:40'));
});

test('there is no planned end once a phase was changed after it', () => {
  const session = goToPhase(buildLiveSession(), 1, Date.now() + 70 * MINUTE_MS);
  expect(getPlannedEndAt(session)).toBeUndefined();
});

test('a session that was only started has no last use', () => {
  expect(getLastUseAt(buildLiveSession())).toBeUndefined();
});

test.each([
  ['23:50', parseTime('13T23:50')],
  ['00:20', parseTime('14T00:20')],
  ['23:30', parseTime('13T23:30:40')],
  ['23:00', undefined],
  ['09:00', undefined],
])('at 08:00, %s resolves within a segment that began at 23:30:40', (time, expected) => {
  const session = buildLiveSession({ segmentStartedAt: parseTime('13T23:30:40') });
  expect(resolveEndAt(session, parseTime(`01T${time}`), parseTime('14T08:00'))).toBe(expected);
});

test('on the next day, a time before the last phase change does not make a 24-hour session', () => {
  const session = buildLiveSession({ segmentStartedAt: parseTime('13T10:40') });
  expect(resolveEndAt(session, parseTime('01T10:30'), parseTime('14T18:00'))).toBeUndefined();
});
