import { fireEvent, screen } from '@testing-library/react-native';
import {
  changeConnection,
  downloadLessons,
  getDownload,
  startPartialDownload,
} from '../../../test/downloadHelpers';
import { advanceTime, renderScreen } from '../../../test/renderScreen';

const tapButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
};

test('a module shows its size before anything is downloaded', async () => {
  const { account } = await renderScreen('Course');

  await tapButton('Download: module Module title 1');

  expect(screen.getByText('2 MB')).toBeOnTheScreen();
  expect(await account.downloads.countDownloads()).toBe(0);
});

test('a module’s size leaves out the lessons that are downloaded', async () => {
  await renderScreen('Course', { arrange: downloadLessons });

  await tapButton('Download: module Module title 1');

  expect(screen.getByText('1 MB')).toBeOnTheScreen();
});

test.each([
  ['none', 'Download when online', 'Waiting for network'],
  ['cellular', 'Download on Wi-Fi', 'Waiting for Wi-Fi'],
  ['cellular', 'Use mobile data', 'Downloading'],
])('on connection "%s", "%s" leads to "%s"', async (connectionType, action, stateLabel) => {
  await renderScreen('Course', { arrange: account => changeConnection(account, connectionType) });

  await tapButton('Download: Lesson title 1');
  await tapButton(action);

  expect(screen.getByRole('button', { name: `${stateLabel}: Lesson title 1` })).toBeOnTheScreen();
});

test('cancelling a module keeps its finished lessons', async () => {
  const arrange = async account => {
    await downloadLessons(account, ['lesson-2']);
    await startPartialDownload(account);
  };
  const { account } = await renderScreen('Course', { arrange });

  await tapButton('Downloading: module Module title 1');
  await tapButton('Cancel download');

  expect(getDownload(account, 'lesson-1')).toBeUndefined();
  expect(getDownload(account, 'lesson-2').state).toBe('done');
});
