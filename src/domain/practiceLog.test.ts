import { buildCoachingSession } from '../../test/sessionBuilders';
import {
  getPhaseShares,
  getPracticeTotals,
  groupSessionsByClient,
  groupSessionsByMonth,
} from './practiceLog';

const METHOD = buildCoachingSession().phases;
const buildAddedSession = overrides =>
  buildCoachingSession({ phaseTimes: [], phases: undefined, ...overrides });
const getAverages = sessions => getPhaseShares(sessions, METHOD).map(share => share.averageShare);

test('totals count added sessions, and each alias once', () => {
  const sessions = [
    buildCoachingSession({ clientAlias: 'Anna' }),
    buildAddedSession({ clientAlias: ' ANNA ' }),
    buildCoachingSession(),
  ];
  expect(getPracticeTotals(groupSessionsByClient(sessions))).toEqual({
    totalSec: 3 * 3600,
    sessionCount: 3,
    clientCount: 1,
  });
});

test('clients are ordered by their total time', () => {
  const sessions = ['Bo', 'Anna', 'anna'].map(clientAlias => buildCoachingSession({ clientAlias }));
  expect(groupSessionsByClient(sessions).map(({ key, totalSec }) => [key, totalSec])).toEqual([
    ['anna', 7200],
    ['bo', 3600],
  ]);
});

test('a session belongs to the local month of its start', () => {
  const sessions = ['2026-12-31T23:30Z', '2026-12-31T22:30Z', '2025-12-10T10:00Z'].map(time =>
    buildCoachingSession({ startedAt: Date.parse(time) })
  );
  expect(groupSessionsByMonth(sessions).map(group => group.key)).toEqual([
    '2027-1',
    '2026-12',
    '2025-12',
  ]);
});

test('a short and a long session count equally in the phase averages', () => {
  const sessions = [
    buildCoachingSession({ phaseTimes: [300, 300, 0] }),
    buildCoachingSession({ phaseTimes: [0, 3000, 3000] }),
  ];
  expect(getPhaseShares(sessions, METHOD)).toEqual([
    { name: 'Open', averageShare: 0.25, methodShare: 1 / 6 },
    { name: 'Explore', averageShare: 0.5, methodShare: 1 / 2 },
    { name: 'Close', averageShare: 0.25, methodShare: 1 / 3 },
  ]);
});

test('added and zero-length sessions do not affect the phase averages', () => {
  const sessions = [
    buildAddedSession(),
    buildCoachingSession({ phaseTimes: [0, 0, 0] }),
    buildCoachingSession({ phaseTimes: [100, 200, 100] }),
  ];
  expect(getAverages(sessions)).toEqual([0.25, 0.5, 0.25]);
});

test('phases are matched by name after the method is reordered', () => {
  const session = buildCoachingSession({ phases: METHOD.toReversed(), phaseTimes: [300, 100, 0] });
  expect(getAverages([session])).toEqual([0, 0.25, 0.75]);
});

test('a record without phase names is matched by position', () => {
  const session = buildCoachingSession({ phases: undefined, phaseTimes: [300, 100, 0] });
  expect(getAverages([session])).toEqual([0.75, 0.25, 0]);
});
