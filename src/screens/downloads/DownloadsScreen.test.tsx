import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  changeConnection,
  DOWNLOAD_DURATION_MS,
  downloadLessons,
  listStoredPaths,
  startPartialDownload,
} from '../../../test/downloadHelpers';
import { advanceTime, renderScreen } from '../../../test/renderScreen';

const tapButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
};

const downloadTwoLessons = account => downloadLessons(account, ['lesson-1', 'lesson-2']);

test('without downloads, the screen says what to do', async () => {
  await renderScreen('Downloads');

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
});

test('the space used is the sum of the downloads', async () => {
  await renderScreen('Downloads', { arrange: downloadTwoLessons });

  expect(screen.getByText('2 MB used')).toBeOnTheScreen();
});

test('a running download shows its progress', async () => {
  await renderScreen('Downloads', { arrange: startPartialDownload });

  await advanceTime(1_000);

  expect(screen.getByRole('progressbar', { value: { now: 60 } })).toBeOnTheScreen();
});

test('the confirmation names the lesson to delete', async () => {
  await renderScreen('Downloads', { arrange: downloadLessons });

  await tapButton('Delete download: Lesson title 1');

  expect(screen.getByText(/“Lesson title 1” will be removed/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the row and the files', async () => {
  const { account } = await renderScreen('Downloads', { arrange: downloadLessons });

  await tapButton('Delete download: Lesson title 1');
  await tapButton('Delete');

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  expect(await listStoredPaths(account)).toEqual([]);
});

test('"Remove completed lessons" keeps the other downloads', async () => {
  const arrange = async account => {
    await downloadTwoLessons(account);
    await account.stores.progress.save('lesson-1', { positionSec: 0, completed: true });
  };
  await renderScreen('Downloads', { arrange });

  await tapButton(/Remove completed lessons/);
  await tapButton('Delete');

  expect(screen.queryByText('Lesson title 1')).toBeNull();
  expect(screen.getByText('Lesson title 2')).toBeOnTheScreen();
});

test('a download that failed with "Not enough space" can be retried', async () => {
  const arrange = account => {
    account.services.mediaFiles.faults.isDiskFull = true;
    return downloadLessons(account);
  };
  const { services } = await renderScreen('Downloads', { arrange });
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();

  services.mediaFiles.faults.isDiskFull = false;
  await tapButton('Try again');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(screen.getByText(/^Downloaded/)).toBeOnTheScreen();
});

test('on an unknown connection, the wait is explained and can be overridden', async () => {
  const { account } = await renderScreen('Downloads', { arrange: startPartialDownload });
  await act(() => changeConnection(account, 'other'));
  expect(screen.getByText(/This connection may not be Wi-Fi/)).toBeOnTheScreen();

  await tapButton('Download anyway');

  expect(screen.getByText(/^Downloading/)).toBeOnTheScreen();
});
