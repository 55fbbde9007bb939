import {
  downloadLessons,
  getDownload,
  listStoredPaths,
  openDownloadAccount,
  VIDEO_URL,
} from '../../../test/downloadHelpers';

let account;
let mediaFiles;

beforeEach(async () => {
  account = await openDownloadAccount();
  ({ mediaFiles } = account.services);
});

test.each([
  ['captivePortal', 'invalidContent'],
  ['forbidden', 'refused'],
])('server fault "%s" fails as "%s", and a retry succeeds', async (serverFault, failure) => {
  mediaFiles.faults.serverFault = serverFault;
  await downloadLessons(account);
  expect(getDownload(account)).toMatchObject({ state: 'failed', failure });

  mediaFiles.faults.serverFault = 'none';
  await downloadLessons(account);

  expect(getDownload(account).state).toBe('done');
});

test.each([
  ['has no MP4 header', { bytes: new Uint8Array(2048) }],
  ['has no stated size', { sizeBytes: undefined }],
])('a video that %s is never done', async (_description, response) => {
  mediaFiles.server.publish(VIDEO_URL, response);

  await downloadLessons(account);

  expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'invalidContent' });
  expect(await listStoredPaths(account)).toEqual([]);
});

test('a full disk fails before any byte is fetched', async () => {
  mediaFiles.faults.isDiskFull = true;

  await downloadLessons(account);

  expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'noSpace' });
  expect(mediaFiles.server.sentByteCount).toBe(0);
});

test('a file that cannot be read lets the lesson stream and is kept', async () => {
  await downloadLessons(account);
  jest.spyOn(mediaFiles, 'getSize').mockRejectedValue(new Error('I/O error'));

  expect(await account.downloads.resolveLocalUrl('lesson-1')).toBeUndefined();
  expect(await listStoredPaths(account)).toHaveLength(1);
});
