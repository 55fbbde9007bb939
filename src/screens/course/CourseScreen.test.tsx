import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildCourseDocument, buildLessonDocument } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

test('shows a completed lesson in its row and in the counts', async () => {
  const { account } = await renderScreen('Course');

  await act(async () => account.progressSync.markComplete('lesson-1'));

  expect(screen.getByRole('button', { name: 'Lesson title 1, 15 min, Completed' })).toBeVisible();
  expect(screen.getByText('1 of 3 lessons completed')).toBeVisible();
});

test('expands a module on a tap', async () => {
  await renderScreen('Course');

  await pressButton(/^Module 2:/);

  expect(screen.getByText('Lesson title 3')).toBeVisible();
});

test('switches to another purchased course', async () => {
  const services = createTestServices();
  services.school.purchases.push({ id: 'course-2', title: 'NLP', runId: 'run-2' });
  services.school.courses.push(buildCourseDocument({ id: 'course-2', title: 'NLP' }));
  await renderScreen('Course', { services });

  fireEvent.press(screen.getByRole('radio', { name: 'NLP' }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'NLP' })).toBeVisible();
});

test('pull to refresh fetches lessons whose version is unchanged', async () => {
  const { services } = await renderScreen('Course');
  services.school.lessons[0] = buildLessonDocument(1, { title: 'A corrected title' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);

  expect(screen.getByText('A corrected title')).toBeVisible();
});

test('says that a course without modules is not published yet', async () => {
  await renderScreen('Course', { services: createTestServices({ modules: [], lessons: [] }) });

  expect(screen.getByText('Lessons are on their way')).toBeVisible();
});
