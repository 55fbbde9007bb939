import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import {
  arrangeDiary,
  buildDiaryAnswer,
  buildDiaryEntry,
  buildLessonNote,
  buildWeeklyReview,
  parseTime,
} from '../../../test/diaryBuilders';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

const renderDiary = (content = {}) => renderScreen('Diary', { arrange: arrangeDiary(content) });

const listEntries = ({ stores }) => [...stores.diaryEntries.getState().records.values()];

describe('timeline', () => {
  test('heads each day once', async () => {
    await renderDiary({
      entries: [
        buildDiaryEntry(),
        buildDiaryEntry({ id: 'older', createdAt: parseTime('2027-01-12T23:59') }),
      ],
      answers: [buildDiaryAnswer()],
    });
    expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
  });

  test('shows the overview of an earlier week', async () => {
    await renderDiary({ studyDays: { '2027-01-05': { studiedSec: 1800 } } });
    await pressButton('Previous week');
    expect(screen.getByLabelText('Minutes studied: 30')).toBeOnTheScreen();
  });

  test('deletes an answer whose prompt has left the cache', async () => {
    const { account } = await renderDiary({ answers: [buildDiaryAnswer()] });
    await pressButton(/Curious/);
    await pressButton('Delete answer');
    await pressButton('Delete');
    expect(account.stores.promptAnswers.get('prompt-1')).toBeUndefined();
  });

  test('opens a note whose lesson is gone in an editor', async () => {
    await renderDiary({ notes: [buildLessonNote({ lessonId: 'removed' })] });
    await pressButton(/last three words/);
    expect(screen.getByLabelText('Lesson note')).toHaveDisplayValue(
      'Repeat their last three words.'
    );
  });

  test('shows an entry after going back from the editor', async () => {
    await renderDiary();
    await pressButton('New entry');
    await typeText('Diary entry', 'A first thought');
    await pressButton('Back');
    expect(screen.getByText('A first thought')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  const renderEditor = () =>
    renderScreen('DiaryEntry', {
      params: { entryId: 'entry-1' },
      arrange: arrangeDiary({ entries: [buildDiaryEntry({ body: 'Stored' })] }),
    });

  test('keeps the entry when the deletion is cancelled', async () => {
    const { account } = await renderEditor();
    await pressButton('Delete entry');
    await pressButton('Cancel');
    expect(listEntries(account)).toHaveLength(1);
  });

  test('rejects a change over the limit whole, with a message', async () => {
    const { account } = await renderEditor();
    await typeText('Diary entry', 'a'.repeat(100_001));
    expect(screen.getByText(/limit of 100,000 characters/)).toBeOnTheScreen();
    expect(listEntries(account)).toMatchObject([{ body: 'Stored' }]);
  });

  test('keeps the text on screen and shows an error when the disk is full', async () => {
    const { services } = await renderEditor();
    services.storage.faults.isDiskFull = true;
    await typeText('Diary entry', 'Not on disk yet');
    expect(screen.getByLabelText('Diary entry')).toHaveDisplayValue('Not on disk yet');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('offers a retry instead of a blank page after a failed read', async () => {
    const services = createTestServices();
    const { multiGet } = services.storage;
    const record = JSON.stringify({ version: 1, data: buildDiaryEntry({ body: 'Stored' }) });
    await services.storage.multiSet([['waymark/user-a/diaryEntries/entry-1', record]]);
    services.storage.multiGet = keys =>
      keys[0].includes('/diaryEntries/') ? Promise.reject(new Error('I/O error')) : multiGet(keys);
    await renderScreen('DiaryEntry', { params: { entryId: 'entry-1' }, services });
    expect(screen.queryByLabelText('Diary entry')).toBeNull();
    services.storage.multiGet = multiGet;
    await pressButton('Try again');
    expect(screen.getByLabelText('Diary entry')).toHaveDisplayValue('Stored');
  });
});

describe('Sunday review', () => {
  const QUESTION = 'What went well this week?';

  const renderReview = content =>
    renderScreen('WeeklyReview', {
      params: { weekStart: '2027-01-11' },
      arrange: arrangeDiary(content),
    });

  test('written on Sunday 2027-01-03 belongs to the week of 2026-12-28', async () => {
    jest.setSystemTime(parseTime('2027-01-03T18:00'));
    const { account } = await renderDiary();
    await pressButton(/Sunday review/);
    await typeText(QUESTION, 'Listening');
    expect(listEntries(account)).toMatchObject([{ kind: 'weeklyReview', weekStart: '2026-12-28' }]);
  });

  test('can be written after it was missed', async () => {
    const { account } = await renderDiary({ studyDays: { '2027-01-05': { studiedSec: 600 } } });
    await pressButton(/Last week’s review/);
    await typeText(QUESTION, 'Listening');
    expect(listEntries(account)).toMatchObject([{ weekStart: '2027-01-04' }]);
  });

  test('of an earlier week does not call its answers this week’s', async () => {
    await renderScreen('WeeklyReview', { params: { weekStart: '2027-01-04' } });
    expect(screen.getByText('That week’s answers')).toBeOnTheScreen();
  });

  test('is edited instead of duplicated', async () => {
    const { account } = await renderReview({ entries: [buildWeeklyReview('2027-01-11')] });
    await typeText(QUESTION, 'Changed');
    expect(listEntries(account)).toMatchObject([{ responses: [{ text: 'Changed' }] }]);
  });

  test('applies the text limit to all its fields together', async () => {
    await renderReview({
      entries: [buildWeeklyReview('2027-01-11', { body: 'a'.repeat(99_000) })],
    });
    await typeText(QUESTION, 'b'.repeat(1001));
    expect(screen.getByText(/1 over the limit/)).toBeOnTheScreen();
  });

  test('shows last week’s review and this week’s answers beside the form', async () => {
    const oldAnswer = {
      promptId: 'old',
      choice: 'Tired',
      answeredAt: parseTime('2027-01-10T20:00'),
    };
    await renderReview({
      entries: [buildWeeklyReview('2027-01-04')],
      answers: [buildDiaryAnswer(), buildDiaryAnswer(oldAnswer)],
    });
    expect(screen.getByText('I asked shorter questions.')).toBeOnTheScreen();
    expect(screen.getByText('Curious')).toBeOnTheScreen();
    expect(screen.queryByText(/Tired/)).toBeNull();
  });
});
