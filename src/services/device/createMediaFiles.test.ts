import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { buildMediaBytes } from '../../../test/createFakeMediaFiles';
import { createTestServices } from '../../../test/createTestServices';
import { changeConnection, getDownload } from '../../../test/downloadHelpers';
import { Paths, phone, resetFileSystem } from '../../../test/fileSystemDouble';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { createMediaFiles } from './createMediaFiles';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fileSystemDouble'));

const VIDEO = Buffer.from(buildMediaBytes(1000));
const RETRY_DELAY_MS = 2_000;
const isAndroid = Platform.OS === 'android';

let account;
let excludedUrls;

const getLastTask = () => phone.tasks.at(-1);

const receiveBody = async (body, end) => {
  getLastTask().receive(body, end);
  await flushPromises();
};

const failTransfer = async message => {
  getLastTask().fail(message);
  await flushPromises();
};

const readLocalVideo = async () =>
  phone.files.get(await account.downloads.resolveLocalUrl('lesson-1'));

beforeEach(async () => {
  resetFileSystem();
  excludedUrls = [];
  requireNativeModule.mockReturnValue({ excludeFromBackup: async url => excludedUrls.push(url) });
  const headers = new Headers({ 'Content-Range': 'bytes 0-0/1000', ETag: '"v1"' });
  globalThis.fetch = jest.fn(async () => ({ status: 206, headers }));
  account = await openTestAccount({ ...createTestServices(), mediaFiles: createMediaFiles() });
  await account.downloads.enqueue(['lesson-1']);
  await flushPromises();
});

test('a finished transfer is verified and leaves only the video', async () => {
  await receiveBody(VIDEO);

  expect(await readLocalVideo()).toEqual(VIDEO);
  expect(phone.files.size).toBe(1);
});

test('a downloaded video is in a directory that iOS excludes from backups', async () => {
  await receiveBody(VIDEO);

  const videoUrl = await account.downloads.resolveLocalUrl('lesson-1');
  expect(excludedUrls.some(url => videoUrl.startsWith(`${url}/`))).toBe(!isAndroid);
});

test('with "Wi-Fi only", the transfer uses a foreground session', () => {
  expect(getLastTask().options.sessionType).toBe('foreground');
});

test('without "Wi-Fi only", the transfer uses a background session', async () => {
  await account.stores.settings.update(settings => ({ ...settings, wifiOnly: false }));

  await account.downloads.enqueue(['lesson-2']);
  await flushPromises();

  expect(getLastTask().options.sessionType).toBe('background');
});

test.each([
  ['Module 1/log [final].pdf', 'Module%201/log%20%5Bfinal%5D.pdf'],
  ['Module%201/log.pdf?signature=a%2Fb+c&part=1', 'Module%201/log.pdf?signature=a%2Fb+c&part=1'],
])('the URL path "%s" is requested as "%s"', (urlPath, expectedPath) => {
  const url = `https://media.example/${urlPath}`;

  account.services.mediaFiles.startTransfer({ url, path: 'log.pdf' }).completion.catch(() => {});

  expect(getLastTask().url).toBe(`https://media.example/${expectedPath}`);
});

test('a reported network drop pauses, and the next task continues at the same byte', async () => {
  await receiveBody(VIDEO, 400);

  await changeConnection(account, 'none');
  await changeConnection(account, 'wifi');

  expect(getLastTask().bytes).toHaveLength(400);
  await receiveBody(VIDEO);
  expect(await readLocalVideo()).toEqual(VIDEO);
});

test('after a rejected transfer, Android continues and iOS starts from zero', async () => {
  await receiveBody(VIDEO, 400);

  await failTransfer('The network connection was lost');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.tasks).toHaveLength(2);
  expect(getLastTask().bytes).toHaveLength(isAndroid ? 400 : 0);
});

test('a partial file that disappeared during a pause is not padded with zeros', async () => {
  await receiveBody(VIDEO, 400);
  await changeConnection(account, 'none');
  phone.files.clear();

  await changeConnection(account, 'wifi');
  await receiveBody(VIDEO);

  expect(await readLocalVideo()).toEqual(VIDEO);
});

test('a resume that the server answers with HTTP 416 starts from zero', async () => {
  await receiveBody(VIDEO, 400);
  await changeConnection(account, 'none');
  await changeConnection(account, 'wifi');

  await failTransfer('HTTP 416');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getLastTask()).toMatchObject({ state: 'active', bytes: Buffer.alloc(0) });
});

test('HTTP 403 on the transfer fails the download', async () => {
  await failTransfer(isAndroid ? 'HTTP 403' : 'server returned HTTP 403');

  expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'refused' });
});

test.each([
  ['a portal page', Buffer.from('<html>'.padEnd(2048))],
  ['a body that ends early', VIDEO.subarray(0, 600)],
])('%s that is saved with status 200 is deleted', async (_description, body) => {
  await receiveBody(body);

  expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'invalidContent' });
  expect(phone.files.size).toBe(0);
});

test('a full disk is recognized without the error text', async () => {
  Paths.availableDiskSpace = 0;

  await failTransfer('Nie można zapisać pliku');

  expect(getDownload(account).failure).toBe('noSpace');
});

test('unknown free space does not block a download', async () => {
  Paths.availableDiskSpace = null;

  await account.downloads.enqueue(['lesson-2']);
  await flushPromises();

  expect(getDownload(account, 'lesson-2').state).toBe('downloading');
});

test('cancelling does not wait for the task to settle', async () => {
  await receiveBody(VIDEO, 400);

  await account.downloads.remove(['lesson-1']);

  expect(getLastTask().state).toBe('cancelled');
  expect(phone.files.size).toBe(0);
});

test('a task that ignores the pause is cancelled, so it cannot go on over cellular', async () => {
  getLastTask().ignoresPause = true;

  await changeConnection(account, 'cellular');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getLastTask().state).toBe('cancelled');
});

test('a download is found after an update moves the document directory', async () => {
  await receiveBody(VIDEO);
  const [[uri, bytes]] = phone.files;
  resetFileSystem();
  Paths.document = { uri: 'file:///container-2' };
  phone.files.set(uri.replace('container-1', 'container-2'), bytes);

  account = await relaunchAccount(account);

  expect(await readLocalVideo()).toEqual(VIDEO);
});

test('deleteAccountFiles deletes the files of that uid alone', async () => {
  await receiveBody(VIDEO);

  await account.services.mediaFiles.deleteAccountFiles('user');
  expect(phone.files.size).toBe(1);

  await account.services.mediaFiles.deleteAccountFiles(account.uid);
  expect(phone.files.size).toBe(0);
});
