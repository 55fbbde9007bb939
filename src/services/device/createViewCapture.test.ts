import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from './createViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['the bare path of iOS', '/tmp/capture.png'],
  ['the URI of Android', 'file:///tmp/capture.png'],
])('returns a file URI for %s', async (_, location) => {
  captureRef.mockResolvedValue(location);
  expect(await createViewCapture().capturePng({})).toBe('file:///tmp/capture.png');
});
