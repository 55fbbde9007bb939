import { buildLessonDocument, OTHER_USER } from '../../../test/builders';
import { buildMediaBytes, SMALL_FILE_BYTES, VIDEO_BYTES } from '../../../test/createFakeMediaFiles';
import {
  buildAttachment,
  changeConnection,
  downloadLessons,
  finishDownloads,
  getDownload,
  isLocalVideoEqualTo,
  listStoredPaths,
  openDownloadAccount,
  startPartialDownload,
} from '../../../test/downloadHelpers';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const IMAGE_URL = 'https://media.example/diagram.png';
const FULL_LESSON = buildLessonDocument(1, {
  bodyText: `![Diagram](${IMAGE_URL})`,
  attachments: [buildAttachment()],
});

let account;
let mediaFiles;

beforeEach(async () => {
  account = await openDownloadAccount({ lessons: [FULL_LESSON, buildLessonDocument(2)] });
  ({ mediaFiles } = account.services);
});

const changeLesson = async overrides => {
  account.services.school.lessons = [{ ...FULL_LESSON, ...overrides }];
  await account.catalog.refreshLessons();
  await flushPromises();
};

describe('contents', () => {
  const TOTAL_BYTES = VIDEO_BYTES + 2 * SMALL_FILE_BYTES;

  test('the size covers the video, the attachments and the images', async () => {
    expect(await account.downloads.fetchSize(['lesson-1'])).toBe(TOTAL_BYTES);
  });

  test('a finished download counts all of its files', async () => {
    await downloadLessons(account);

    expect(getDownload(account)).toMatchObject({ state: 'done', bytesDone: TOTAL_BYTES });
  });

  test('the video and the images resolve after an offline launch', async () => {
    await downloadLessons(account);
    await changeConnection(account, 'none');

    const { downloads } = await relaunchAccount(account);

    expect(await downloads.resolveLocalUrl('lesson-1')).toMatch(/^file:.*\.mp4$/);
    expect(await downloads.resolveImageUrl('lesson-1', IMAGE_URL)).toMatch(/^file:.*\.png$/);
  });

  test('an image that the server lacks does not fail the download', async () => {
    mediaFiles.server.publish(IMAGE_URL, { status: 404 });

    await downloadLessons(account);

    expect(getDownload(account).state).toBe('done');
    expect(await account.downloads.resolveImageUrl('lesson-1', IMAGE_URL)).toBeUndefined();
  });

  test('a lesson of text alone is done at once', async () => {
    await changeLesson({ videoUrl: undefined, attachments: [], bodyText: 'Text.' });

    await downloadLessons(account, ['lesson-1'], 0);

    expect(getDownload(account)).toMatchObject({ state: 'done', bytesTotal: 0 });
  });

  test('another account sees none of the downloads', async () => {
    await downloadLessons(account);
    account.lifecycle.dispose();

    const { downloads } = await openTestAccount(account.services, OTHER_USER);

    expect(await downloads.countDownloads()).toBe(0);
    expect(await downloads.resolveLocalUrl('lesson-1')).toBeUndefined();
  });

  test('signing out during a transfer leaves no file', async () => {
    await startPartialDownload(account);

    account.lifecycle.dispose();
    await mediaFiles.deleteAccountFiles(account.uid);
    await finishDownloads();

    expect(await listStoredPaths(account)).toEqual([]);
  });
});

describe('a damaged video', () => {
  beforeEach(() => downloadLessons(account));

  test.each(['delete', 'truncate'])('is not offered to the player after "%s"', async damage => {
    await mediaFiles.damageVideos(damage);

    expect(await account.downloads.resolveLocalUrl('lesson-1')).toBeUndefined();
  });

  test('is fetched again, without the intact files', async () => {
    await mediaFiles.damageVideos('truncate');
    mediaFiles.server.sentByteCount = 0;

    await account.downloads.resolveLocalUrl('lesson-1');
    await finishDownloads();

    expect(await isLocalVideoEqualTo(account, buildMediaBytes(VIDEO_BYTES))).toBe(true);
    expect(mediaFiles.server.sentByteCount).toBe(VIDEO_BYTES);
  });

  test('that the player reports is withheld and waits for a retry', async () => {
    account.downloads.reportDamagedFile('lesson-1');
    await finishDownloads();

    expect(await account.downloads.resolveLocalUrl('lesson-1')).toBeUndefined();
    expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'damaged' });
  });

  test('that the player reports is still offered offline', async () => {
    account.downloads.reportDamagedFile('lesson-1');

    await changeConnection(account, 'none');

    expect(await account.downloads.resolveLocalUrl('lesson-1')).toMatch(/^file:/);
  });

  test('that the player reports is replaced by a retry', async () => {
    await mediaFiles.damageVideos('scramble');
    account.downloads.reportDamagedFile('lesson-1');
    await flushPromises();

    await downloadLessons(account);

    expect(await isLocalVideoEqualTo(account, buildMediaBytes(VIDEO_BYTES))).toBe(true);
  });
});

describe('a change to the course', () => {
  const NEW_URL = 'https://media.example/second-cut.mp4';

  test.each([
    ['running', startPartialDownload],
    ['finished', downloadLessons],
  ])('replaces the video of a %s download whose videoUrl changed', async (_state, arrange) => {
    await arrange(account);
    const { bytes } = mediaFiles.server.publish(NEW_URL, {
      bytes: buildMediaBytes(VIDEO_BYTES, 2),
    });

    await changeLesson({ videoUrl: NEW_URL });
    await finishDownloads();

    expect(await isLocalVideoEqualTo(account, bytes)).toBe(true);
    expect(await listStoredPaths(account)).toHaveLength(3);
  });

  test('fetches only an added attachment', async () => {
    await downloadLessons(account);
    mediaFiles.server.sentByteCount = 0;
    const added = buildAttachment({ id: 'planner', url: 'https://media.example/planner.pdf' });

    await changeLesson({ attachments: [buildAttachment(), added] });
    await finishDownloads();

    expect(mediaFiles.server.sentByteCount).toBe(SMALL_FILE_BYTES);
  });

  test('leaves a download alone when only the title changed', async () => {
    await downloadLessons(account);
    await changeConnection(account, 'cellular');

    await changeLesson({ title: 'Renamed' });

    expect(getDownload(account).state).toBe('done');
  });

  test('deletes the downloads once a refresh shows that access ended', async () => {
    await downloadLessons(account);
    account.services.school.purchases = [];

    account = await relaunchAccount(account);

    expect(await account.downloads.countDownloads()).toBe(0);
    expect(await listStoredPaths(account)).toEqual([]);
  });

  test('deletes nothing when the course cache is lost and the refresh fails', async () => {
    await downloadLessons(account);
    await account.storage.remove('cacheIndexes', ['courses']);
    await changeConnection(account, 'none');

    account = await relaunchAccount(account);
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
    expect(await listStoredPaths(account)).toHaveLength(3);
  });
});

test('a launch finishes a deletion that an app kill cut short', async () => {
  await downloadLessons(account);
  await account.storage.remove('downloads', ['lesson-1']);

  await relaunchAccount(account);

  expect(await listStoredPaths(account)).toEqual([]);
});
