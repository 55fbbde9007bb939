import { shareAsync } from 'expo-sharing';
import { createShareSheet } from './createShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the file with the PNG type of both platforms', async () => {
  await createShareSheet().sharePng('file:///tmp/capture.png', 'January');
  expect(shareAsync).toHaveBeenCalledWith('file:///tmp/capture.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'January',
  });
});
