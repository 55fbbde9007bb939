import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createPhotoLibrary } from './createPhotoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('asks for write-only access and no read permission', async () => {
  await createPhotoLibrary().requestWritePermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('reports a denial', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await createPhotoLibrary().requestWritePermission()).toBe(false);
});

it('saves without an album', async () => {
  await createPhotoLibrary().saveImage('file:///tmp/capture.png');
  expect(Asset.create).toHaveBeenCalledWith('file:///tmp/capture.png');
});
