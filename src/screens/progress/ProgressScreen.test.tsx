import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildCourseDocument,
  buildLessonDocument,
  buildModuleDocument,
} from '../../../test/builders';
import { CAPTURED_URI } from '../../../test/createFakeViewCapture';
import { createTestServices } from '../../../test/createTestServices';
import { buildRankingRow, buildTopRows } from '../../../test/progressBuilders';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

it('opens a seal with the date it was earned', async () => {
  await renderScreen('Progress', {
    arrange: account => account.progressSync.markComplete('lesson-3'),
  });
  await pressButton(/^Module seal: Module title 2/);
  expect(screen.getByText('Earned 13 Jan 2027')).toBeOnTheScreen();
});

it('opens on the course that Home continues', async () => {
  const services = createTestServices();
  const { purchases, courses, modules, lessons } = services.school;
  purchases.push({ id: 'course-2', title: 'NLP', runId: 'run-2' });
  courses.push(buildCourseDocument({ id: 'course-2', title: 'NLP' }));
  modules.push(buildModuleDocument(3, { courseId: 'course-2' }));
  lessons.push(buildLessonDocument(4, { courseId: 'course-2', moduleId: 'module-3' }));
  await renderScreen('Progress', {
    services,
    arrange: ({ progressSync }) => progressSync.savePosition('lesson-4', 30),
  });
  expect(screen.getByRole('radio', { name: 'NLP' })).toBeChecked();
});

it('shows a retry of the ranking as running while an automatic retry is pending', async () => {
  const services = createTestServices();
  services.ranking.fetchRows = () => Promise.reject(new Error('Request failed'));
  await renderScreen('Progress', { services });
  await advanceTime(100);
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});

it('shows the own row outside the top 10 without a rank', async () => {
  const services = createTestServices();
  services.ranking.publishRows('run-1', [...buildTopRows(), buildRankingRow('Test User', 5, true)]);
  await renderScreen('Progress', { services });
  expect(await screen.findByLabelText('Test User, You, 5 points')).toBeOnTheScreen();
});

it('shows an offline choice to hide as pending', async () => {
  await renderScreen('Progress', {
    arrange: ({ services }) => services.network.setConnectionType('none'),
  });
  fireEvent(screen.getByLabelText('Hide me from the ranking'), 'valueChange', true);
  await advanceTime();
  expect(screen.getByText(/^Waiting to sync/)).toBeOnTheScreen();
});

it('steps the overview to an earlier month', async () => {
  await renderScreen('Progress', {
    arrange: ({ stores }) => stores.studyDays.save('2026-12-24', { studiedSec: 1500 }),
  });
  await pressButton('Previous month', within(screen.getByLabelText('Monthly overview')));
  expect(screen.getByLabelText(/^December 2026: 25 minutes studied/)).toBeOnTheScreen();
});

describe('Save as image', () => {
  const saveImage = async arrangeServices => {
    const services = createTestServices();
    arrangeServices?.(services);
    await renderScreen('Progress', { services });
    await pressButton('Save as image');
    return services;
  };

  it('saves to the photo library without the share sheet', async () => {
    const { photoLibrary, shareSheet } = await saveImage();
    expect(photoLibrary.savedUris).toEqual([CAPTURED_URI]);
    expect(shareSheet.sharedUris).toEqual([]);
  });

  it.each(['isPermissionDenied', 'isSaveFailing'])('opens the share sheet on %s', async fault => {
    const { shareSheet } = await saveImage(
      services => (services.photoLibrary.faults[fault] = true)
    );
    expect(shareSheet.sharedUris).toEqual([CAPTURED_URI]);
  });

  it('reports a failed capture', async () => {
    await saveImage(({ viewCapture }) => viewCapture.capturePng.mockRejectedValue(new Error()));
    expect(screen.getByText('Couldn’t export the image. Please try again.')).toBeOnTheScreen();
  });
});
