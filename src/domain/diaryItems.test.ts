import {
  buildDiaryAnswer,
  buildDiaryEntry,
  buildDiaryRecords,
  buildLessonNote,
  buildWeeklyReview,
} from '../../test/diaryBuilders';
import { buildCoachingSession } from '../../test/sessionBuilders';
import { listTimelineItems } from './diaryItems';

test('lists every kind, newest first', () => {
  const records = buildDiaryRecords({
    entries: [buildDiaryEntry({ createdAt: 3 }), buildWeeklyReview('2027-01-04', { createdAt: 1 })],
    answers: [buildDiaryAnswer({ answeredAt: 4 })],
    notes: [buildLessonNote({ createdAt: 2 })],
    sessions: [buildCoachingSession({ endedAt: 5, debrief: { whatWorked: 'Silence', toTry: '' } })],
  });
  expect(listTimelineItems(records).map(item => item.kind)).toEqual([
    'debrief',
    'answer',
    'entry',
    'lessonNote',
    'review',
  ]);
});

test('leaves out a session without a debrief', () => {
  const records = buildDiaryRecords({ sessions: [buildCoachingSession({ notes: 'Notes' })] });
  expect(listTimelineItems(records)).toEqual([]);
});

test('labels only the filled fields of a debrief', () => {
  const session = buildCoachingSession({ debrief: { whatWorked: ' ', toTry: 'Wait' } });
  const [item] = listTimelineItems(buildDiaryRecords({ sessions: [session] }));
  expect(item.text).toBe('To try: Wait');
});
