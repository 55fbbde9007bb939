import { TEST_USER } from '../../../test/builders';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const HOUR_MS = 60 * 60_000;
let account;
let server;

const getLocalRow = (lessonId = 'lesson-1') => account.stores.progress.get(lessonId);
const getServerRow = (lessonId = 'lesson-1') => server.getRows(TEST_USER.uid).get(lessonId);

const writeFromWebsite = async row => {
  server.writeRow(TEST_USER.uid, 'lesson-1', { completed: false, updatedAt: 'serverTime', ...row });
  await flushPromises();
};

const setOnline = async isOnline => {
  account.services.network.setConnectionType(isOnline ? 'wifi' : 'none');
  await flushPromises();
};

const uploadPosition = async (positionSec, lessonId = 'lesson-1') => {
  account.progressSync.savePosition(lessonId, positionSec);
  await account.progressSync.uploadNow();
};

beforeEach(async () => {
  account = await openTestAccount();
  server = account.services.progressServer;
});

describe('on reconnect', () => {
  beforeEach(() => setOnline(false));

  it('a later local row wins', async () => {
    await writeFromWebsite({ positionSec: 120, updatedAt: Date.now() - HOUR_MS });
    account.progressSync.savePosition('lesson-1', 900);

    await setOnline(true);

    expect(getServerRow().positionSec).toBe(900);
    expect(getLocalRow()).toMatchObject({ positionSec: 900, dirty: false });
  });

  it("a later server row wins, and gains the phone's completion", async () => {
    account.progressSync.savePosition('lesson-1', 10);
    account.progressSync.markComplete('lesson-1');
    jest.setSystemTime(Date.now() + HOUR_MS);
    await writeFromWebsite({ positionSec: 900 });

    await setOnline(true);

    expect(getServerRow()).toMatchObject({ positionSec: 900, completed: true });
    expect(getLocalRow()).toMatchObject({ positionSec: 900, completed: true, dirty: false });
  });

  it('a later incomplete row does not revert a completion', async () => {
    await writeFromWebsite({ positionSec: 900, completed: true, updatedAt: Date.now() - HOUR_MS });
    account.progressSync.savePosition('lesson-1', 30);

    await setOnline(true);

    expect(getServerRow()).toMatchObject({ positionSec: 30, completed: true });
  });

  it('a row saved before an app kill uploads', async () => {
    account.progressSync.savePosition('lesson-1', 754);
    account = await relaunchAccount(account);

    await setOnline(true);

    expect(getServerRow().positionSec).toBe(754);
  });
});

it('uploads a rewind', async () => {
  await uploadPosition(1200);

  await uploadPosition(300);

  expect(getServerRow().positionSec).toBe(300);
});

it("shows the website's change", async () => {
  await writeFromWebsite({ positionSec: 700 });

  expect(getLocalRow()).toMatchObject({ positionSec: 700, dirty: false });
});

it("accepts the website's write after one from a phone whose clock is a day ahead", async () => {
  server.clock.offsetMs = -24 * HOUR_MS;
  await uploadPosition(100);
  expect(getServerRow().positionSec).toBe(100);
  jest.setSystemTime(Date.now() + 1_000);

  await writeFromWebsite({ positionSec: 50 });

  expect(getLocalRow()).toMatchObject({ positionSec: 50, dirty: false });
});

it('stays dirty when the row changes during its upload', async () => {
  const { progress } = account.services;
  const { updateRow } = progress;
  progress.updateRow = (...parameters) => {
    account.progressSync.savePosition('lesson-1', 105);
    return updateRow(...parameters);
  };

  await uploadPosition(100);

  expect(getLocalRow()).toMatchObject({ positionSec: 105, dirty: true });
});

describe('when the server refuses one of three rows', () => {
  beforeEach(async () => {
    server.refusedLessonIds.add('lesson-2');
    account.progressSync.savePosition('lesson-1', 10);
    account.progressSync.savePosition('lesson-2', 20);
    await uploadPosition(30, 'lesson-3');
  });

  it('uploads the other two', () => {
    expect(account.progressSync.listUnsyncedLessonIds()).toEqual(['lesson-2']);
  });

  it('doubles the delay between attempts', async () => {
    const startedAt = Date.now();
    const attemptTimes = [];
    account.progressSync.status.subscribe(status => {
      if (status === 'uploading') attemptTimes.push(Date.now() - startedAt);
    });

    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes).toEqual([2_000, 6_000, 14_000]);
  });

  it('uploads the third once the server accepts it', async () => {
    server.refusedLessonIds.clear();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(getServerRow('lesson-2').positionSec).toBe(20);
  });
});

it('no longer counts a row whose lesson is gone', async () => {
  server.refusedLessonIds.add('lesson-1');
  await uploadPosition(30);
  account.services.school.lessons.shift();

  await account.catalog.refreshLessons();

  expect(account.progressSync.listUnsyncedLessonIds()).toEqual([]);
});
