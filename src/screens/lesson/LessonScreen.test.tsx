import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLessonDocument } from '../../../test/builders';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const renderLesson = async (options = {}) => {
  const result = await renderScreen('Lesson', { params: { lessonId: 'lesson-1' }, ...options });
  await advanceTime(100);
  return result;
};

test('"Mark complete" completes the lesson', async () => {
  const { account } = await renderLesson();

  await pressButton('Mark complete');

  expect(screen.getByText('Completed')).toBeVisible();
  expect(account.stores.progress.get('lesson-1').completed).toBe(true);
});

test('"Next lesson" crosses into the next module', async () => {
  await renderLesson({ params: { lessonId: 'lesson-2' } });

  await pressButton('Next lesson');

  expect(screen.getByText('Text of lesson 3.')).toBeVisible();
});

test('"Next lesson" continues running playback in that lesson', async () => {
  const { account } = await renderLesson({ params: { lessonId: 'lesson-1', shouldPlay: true } });

  await pressButton('Next lesson');
  await advanceTime(100);

  expect(account.playback.state.getState()).toMatchObject({
    item: { id: 'lesson-2' },
    isPlaying: true,
  });
});

test('keeps a note open when autoplay starts the next lesson', async () => {
  await renderLesson({ params: { lessonId: 'lesson-1', startSec: 890, shouldPlay: true } });
  await pressButton('Add note');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Half a thought');

  await advanceTime(15_000);
  await advanceTime(100);

  expect(screen.getByText('Text of lesson 2.', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('says when the lesson is gone', async () => {
  await renderLesson({ params: { lessonId: 'removed-lesson' } });

  expect(screen.getByText('This lesson is no longer available')).toBeVisible();
});

test('loads the text on a retry after a failure', async () => {
  await renderLesson({
    arrange: ({ catalog }) =>
      jest.spyOn(catalog.lessonBodies, 'load').mockRejectedValueOnce(new Error('Read failed')),
  });

  await pressButton('Try again');

  expect(screen.getByText('Text of lesson 1.')).toBeVisible();
});

test('shows a text that the school changed while it was open', async () => {
  const { account, services } = await renderLesson();
  services.school.lessons[0] = buildLessonDocument(1, { bodyText: 'A corrected text.' });

  await act(account.catalog.refreshLessons);

  expect(await screen.findByText('A corrected text.')).toBeVisible();
});

test('counts as open for study time until the user leaves', async () => {
  const { account } = await renderLesson({
    arrange: ({ studyTracker }) => jest.spyOn(studyTracker, 'setLessonScreenOpen'),
  });

  await pressButton('Back');

  expect(account.studyTracker.setLessonScreenOpen.mock.calls).toEqual([[true], [false]]);
});
