import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileViewer } from './createFileViewer';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fileSystemDouble'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URL = 'file:///documents/Plan.pdf';
const mimeType = 'application/pdf';

beforeEach(() => [startActivityAsync, shareAsync].forEach(mock => mock.mockReset()));

test('Android opens a viewer with a readable content URI, and iOS the share sheet', async () => {
  const intent = { data: 'content:///documents/Plan.pdf', type: mimeType, flags: 1 };
  const expectedCalls = {
    android: { intents: [['android.intent.action.VIEW', intent]], shares: [] },
    ios: { intents: [], shares: [[FILE_URL, { mimeType }]] },
  };

  await createFileViewer().openFile(FILE_URL, mimeType);

  expect({ intents: startActivityAsync.mock.calls, shares: shareAsync.mock.calls }).toEqual(
    expectedCalls[Platform.OS]
  );
});

test('without an installed viewer, the share sheet opens', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await createFileViewer().openFile(FILE_URL, mimeType);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URL, { mimeType });
});
