import { buildDiaryEntry, buildLessonNote } from '../../../test/diaryBuilders';
import { openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { createWeeklyReview, setReviewField } from '../../domain/weeklyReview';
import { saveDiaryEntry, saveLessonNote } from './saveDiaryRecords';

const readAfterRelaunch = async (account, storeName) => {
  const store = (await relaunchAccount(account)).stores[storeName];
  await store.load();
  return [...store.getState().records.values()];
};

const saveEntries = ({ stores }, entryCount) =>
  stores.diaryEntries.updateAll(
    Array.from({ length: entryCount }, (_, index) => `entry-${index}`),
    (_, id) => buildDiaryEntry({ id, body: id.padEnd(2048, '.') })
  );

test.each([
  ['emoji', '👩🏽‍🦱 🇵🇱 ❤️'],
  ['several scripts', 'Zażółć, привет, 你好, مرحبا, नमस्ते, e\u0301'],
  ['pasted whitespace', '  one\r\n\ttwo\u00a0\u2028three\n\n'],
  ['markup and escapes', '<b>"\\n"</b> **x** %s \u0000'],
  ['an unpaired surrogate', 'a\ud83d'],
  ['the longest text', '🙂'.repeat(100_000)],
])('an entry with %s is identical after an app kill', async (_, body) => {
  const account = await openTestAccount();
  await saveDiaryEntry(account.stores, buildDiaryEntry({ body }));
  expect(await readAfterRelaunch(account, 'diaryEntries')).toMatchObject([{ body }]);
});

test('1,500 entries of 2 KB are readable after a restart', async () => {
  const account = await openTestAccount();
  await saveEntries(account, 1500);
  const entries = await readAfterRelaunch(account, 'diaryEntries');
  expect(entries.filter(({ id, body }) => body === id.padEnd(2048, '.'))).toHaveLength(1500);
});

test('a keystroke rewrites only its own record', async () => {
  const account = await openTestAccount();
  await saveEntries(account, 50);
  await jest.advanceTimersByTimeAsync(5000);
  const multiSet = jest.spyOn(account.services.storage, 'multiSet');
  await saveDiaryEntry(account.stores, buildDiaryEntry({ id: 'entry-7', body: 'a' }));
  await jest.advanceTimersByTimeAsync(5000);
  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual(['waymark/user-a/diaryEntries/entry-7']);
});

test('an entry whose text is cleared is removed', async () => {
  const account = await openTestAccount();
  await saveDiaryEntry(account.stores, buildDiaryEntry());
  await saveDiaryEntry(account.stores, buildDiaryEntry({ body: ' \n' }));
  expect(await readAfterRelaunch(account, 'diaryEntries')).toEqual([]);
});

test('a review without text is not stored', async () => {
  const account = await openTestAccount();
  await saveDiaryEntry(account.stores, setReviewField(createWeeklyReview('2027-01-11', 0), 0, ' '));
  expect(await readAfterRelaunch(account, 'diaryEntries')).toEqual([]);
});

test('a lesson note whose text is cleared is removed', async () => {
  const account = await openTestAccount();
  await saveLessonNote(account.stores, buildLessonNote());
  await saveLessonNote(account.stores, buildLessonNote({ text: '' }));
  expect(await readAfterRelaunch(account, 'lessonNotes')).toEqual([]);
});
