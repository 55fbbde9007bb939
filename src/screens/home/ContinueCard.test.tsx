import { fireEvent, screen } from '@testing-library/react-native';
import { buildLessonDocument } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';

const completeAllLessons = ({ services, progressSync }) =>
  services.school.lessons.forEach(lesson => progressSync.markComplete(lesson.id));

test('shows the time left of the started lesson', async () => {
  await renderScreen('Home', {
    arrange: ({ progressSync }) => progressSync.savePosition('lesson-2', 300),
  });

  expect(screen.getByRole('button', { name: 'Continue lesson: Lesson title 2' })).toHaveTextContent(
    /10 min left/
  );
});

test('plays the first lesson with one tap', async () => {
  const { account } = await renderScreen('Home');

  fireEvent.press(screen.getByRole('button', { name: 'Start lesson: Lesson title 1' }));
  await advanceTime(1000);

  expect(account.playback.isPlaying()).toBe(true);
});

test('offers a lesson without a video as a reading', async () => {
  const lessons = [buildLessonDocument(1, { videoUrl: undefined })];
  await renderScreen('Home', { services: createTestServices({ lessons }) });

  expect(screen.getByRole('button', { name: 'Read lesson: Lesson title 1' })).toBeVisible();
});

test('says when every lesson is completed', async () => {
  await renderScreen('Home', { arrange: completeAllLessons });

  expect(screen.getByText('Every lesson completed')).toBeVisible();
});

test('does not call a partly published course completed', async () => {
  const services = createTestServices({ lessons: [buildLessonDocument(1)] });
  await renderScreen('Home', { services, arrange: completeAllLessons });

  expect(screen.getByText('You’re all caught up')).toBeVisible();
});
