import {
  buildDiaryAnswer,
  buildDiaryEntry,
  buildDiaryRecords,
  buildLessonNote,
  buildWeeklyReview,
} from '../../test/diaryBuilders';
import { buildCoachingSession } from '../../test/sessionBuilders';
import { listSearchableItems } from './diaryItems';
import { buildSearchDocument, searchDiary } from './diarySearch';
import { parseSearchTerms } from './textSearch';

const records = buildDiaryRecords({
  entries: [buildDiaryEntry({ body: 'A day in Łódź (at last)' }), buildWeeklyReview('2027-01-04')],
  answers: [buildDiaryAnswer({ text: 'And a little tired' })],
  notes: [buildLessonNote()],
  sessions: [
    buildCoachingSession({
      clientAlias: 'Heron',
      notes: 'Considers a sabbatical',
      debrief: { whatWorked: 'Mirroring', toTry: '' },
    }),
  ],
});
const documents = listSearchableItems(records).map(item => buildSearchDocument(item));

test.each([
  ['LODZ', ['entry']],
  ['(', ['entry']],
  ['.*', []],
  ['shorter', ['review']],
  ['curious tired', ['answer']],
  ['arrive', ['answer']],
  ['three words', ['lessonNote']],
  ['sabbatical', ['sessionNotes']],
  ['heron mirroring', ['sessionNotes']],
  ['heron tired', []],
  ['worked', []],
  ['went well', []],
])('the query "%s" finds %j', (query, expectedKinds) => {
  const results = searchDiary(documents, parseSearchTerms(query));
  expect(results.map(({ item }) => item.kind)).toEqual(expectedKinds);
});

test('normalizes again when the text of an item has changed', () => {
  const [previous] = documents;
  const document = buildSearchDocument({ ...previous.item, text: 'Zażółć' }, previous);
  expect(document.normalizedText).toBe('zazolc');
});
