import { buildCoachingSession } from '../../test/sessionBuilders';
import { applyDebrief, findLatestThingToTry, getSessionDurationSec } from './coachingSession';

test('the duration of a guided session is the sum of its phases, without pauses', () => {
  expect(getSessionDurationSec(buildCoachingSession({ phaseTimes: [60, 120, 0] }))).toBe(180);
});

test('the duration of an added session runs from its start to its end', () => {
  expect(getSessionDurationSec(buildCoachingSession({ phaseTimes: [] }))).toBe(3600);
});

test('changing one debrief field keeps the other', () => {
  const session = buildCoachingSession({ debrief: { whatWorked: 'Silence', toTry: '' } });
  expect(applyDebrief(session, { toTry: 'Ask less' }).debrief).toEqual({
    whatWorked: 'Silence',
    toTry: 'Ask less',
  });
});

test('a debrief without text is removed', () => {
  const session = buildCoachingSession({ debrief: { whatWorked: 'Silence', toTry: '' } });
  expect(applyDebrief(session, { whatWorked: ' ' }).debrief).toBeUndefined();
});

test('a skipped debrief keeps the earlier thing to try', () => {
  const sessions = [
    buildCoachingSession(),
    buildCoachingSession({ debrief: { whatWorked: '', toTry: 'Ask less' } }),
    buildCoachingSession({ debrief: { whatWorked: '', toTry: 'Older' } }),
  ];
  expect(findLatestThingToTry(sessions)).toBe('Ask less');
});
