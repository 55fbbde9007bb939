import { buildLessonDocument } from '../../../test/builders';
import { buildMediaBytes, VIDEO_BYTES } from '../../../test/createFakeMediaFiles';
import {
  changeConnection,
  downloadLessons,
  finishDownloads,
  getDownload,
  isLocalVideoEqualTo,
  listStoredPaths,
  openDownloadAccount,
  startPartialDownload,
  VIDEO_URL,
} from '../../../test/downloadHelpers';
import { flushPromises, relaunchAccount } from '../../../test/openTestAccount';

const ALL_LESSON_IDS = ['lesson-1', 'lesson-2', 'lesson-3'];

const listStates = account => ALL_LESSON_IDS.map(id => getDownload(account, id)?.state);
const setWifiOnly = (account, wifiOnly) =>
  account.stores.settings.update(settings => ({ ...settings, wifiOnly }));

describe.each(['android', 'ios'])('on %s', platform => {
  let account;
  let faults;
  let server;

  beforeEach(async () => {
    account = await openDownloadAccount({ platform });
    ({ faults, server } = account.services.mediaFiles);
  });

  test.each([
    ['none', 'offline'],
    ['cellular', 'cellular'],
    ['other', 'unknownConnection'],
  ])('a change to connection "%s" at 40 %% waits as "%s"', async (connectionType, waitReason) => {
    await startPartialDownload(account);

    await changeConnection(account, connectionType);
    await finishDownloads();

    expect(getDownload(account)).toMatchObject({ state: 'waitingNetwork', waitReason });
    expect(server.sentByteCount).toBe(0.4 * VIDEO_BYTES);
  });

  test('after a network drop, the first 40 % are not fetched again', async () => {
    await startPartialDownload(account);
    await changeConnection(account, 'none');

    await changeConnection(account, 'wifi');
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
    expect(server.sentByteCount).toBe(VIDEO_BYTES);
    expect(await isLocalVideoEqualTo(account, buildMediaBytes(VIDEO_BYTES))).toBe(true);
  });

  test('a network drop shorter than the pause does not stop the queue', async () => {
    await startPartialDownload(account);

    account.services.network.setConnectionType('none');
    account.services.network.setConnectionType('wifi');
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
  });

  test('a drop that the phone does not report waits and continues by itself', async () => {
    await startPartialDownload(account);
    faults.serverFault = 'unreachable';
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getDownload(account).waitReason).toBe('serverUnreachable');

    faults.serverFault = 'none';
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getDownload(account).state).toBe('done');
  });

  test('a download that is killed at 40 % finishes after launch', async () => {
    await startPartialDownload(account);

    account = await relaunchAccount(account);
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
    expect(server.sentByteCount).toBe((platform === 'android' ? 1 : 1.4) * VIDEO_BYTES);
  });

  test('a paused download keeps its bytes across a launch', async () => {
    await startPartialDownload(account);
    await changeConnection(account, 'cellular');

    account = await relaunchAccount(account);
    await changeConnection(account, 'wifi');
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
    expect(server.sentByteCount).toBe(VIDEO_BYTES);
  });

  test('a visit to the background loses no bytes', async () => {
    await startPartialDownload(account);

    account.services.appState.setActivity('background');
    await jest.advanceTimersByTimeAsync(1_000);
    account.services.appState.setActivity('active');
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
    expect(server.sentByteCount).toBe(VIDEO_BYTES);
  });

  test('without "Wi-Fi only", a download finishes in the background', async () => {
    await setWifiOnly(account, false);
    await startPartialDownload(account);

    account.services.appState.setActivity('background');
    await finishDownloads();

    expect(getDownload(account).state).toBe('done');
  });

  test('a video replaced under the same URL is not spliced', async () => {
    await startPartialDownload(account);
    await changeConnection(account, 'none');
    const { bytes } = server.publish(VIDEO_URL, {
      bytes: buildMediaBytes(VIDEO_BYTES, 2),
      version: 'v2',
    });

    await changeConnection(account, 'wifi');
    await finishDownloads();

    expect(await isLocalVideoEqualTo(account, bytes)).toBe(true);
  });

  test('a disk that fills during the transfer fails it as "noSpace"', async () => {
    await startPartialDownload(account);

    faults.isDiskFull = true;
    account.services.storage.faults.isDiskFull = true;
    await finishDownloads();

    expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'noSpace' });
  });

  test('cancelling a running download leaves no record and no file', async () => {
    await startPartialDownload(account);

    await account.downloads.remove(['lesson-1']);
    await finishDownloads();

    expect(getDownload(account)).toBeUndefined();
    expect(await listStoredPaths(account)).toEqual([]);
  });

  test('a download that is cancelled and queued again at once finishes', async () => {
    await startPartialDownload(account);

    void account.downloads.remove(['lesson-1']);
    await downloadLessons(account);

    expect(await isLocalVideoEqualTo(account, buildMediaBytes(VIDEO_BYTES))).toBe(true);
  });
});

test('two downloads run at a time, in the order in which they were queued', async () => {
  const account = await openDownloadAccount();

  await downloadLessons(account, ['lesson-3', 'lesson-1', 'lesson-2'], 0);
  expect(listStates(account)).toEqual(['downloading', 'queued', 'downloading']);

  await finishDownloads();
  expect(listStates(account)).toEqual(['done', 'downloading', 'done']);
});

test('a lesson whose server keeps failing does not hold up the others', async () => {
  const account = await openDownloadAccount();
  account.services.mediaFiles.server.publish(VIDEO_URL, { status: 503 });

  await downloadLessons(account, ALL_LESSON_IDS);

  expect(listStates(account)).toEqual(['waitingNetwork', 'done', 'done']);
});

test('turning "Wi-Fi only" off starts a download that waits on cellular', async () => {
  const account = await openDownloadAccount();
  await changeConnection(account, 'cellular');
  await downloadLessons(account);

  await setWifiOnly(account, false);
  await finishDownloads();

  expect(getDownload(account).state).toBe('done');
});

test('an override lets only its own download use an unknown connection', async () => {
  const account = await openDownloadAccount();
  await changeConnection(account, 'other');
  await downloadLessons(account, ALL_LESSON_IDS);

  await account.downloads.allowCurrentConnection(['lesson-2']);
  await finishDownloads();

  expect(listStates(account)).toEqual(['waitingNetwork', 'done', 'waitingNetwork']);
});

test('an override for an unknown connection does not extend to cellular', async () => {
  const account = await openDownloadAccount();
  await changeConnection(account, 'other');
  await downloadLessons(account);
  await account.downloads.allowCurrentConnection(['lesson-1']);

  await changeConnection(account, 'cellular');

  expect(getDownload(account).waitReason).toBe('cellular');
});

test('with 150 lessons queued, progress changes no record and writes nothing', async () => {
  const lessons = Array.from({ length: 150 }, (_, index) => buildLessonDocument(index + 1));
  const account = await openDownloadAccount({ lessons });
  await account.downloads.enqueue(lessons.map(lesson => lesson.id));
  await flushPromises();
  const multiSet = jest.spyOn(account.services.storage, 'multiSet');
  const stateBefore = account.downloads.records.getState();

  await jest.advanceTimersByTimeAsync(4_000);

  expect(account.downloads.getPercentDone(['lesson-1'])).toBe(80);
  expect(account.downloads.records.getState()).toBe(stateBefore);
  expect(multiSet).not.toHaveBeenCalled();
});
