import { buildLessonDocument } from '../../../test/builders';
import {
  buildAttachment,
  changeConnection,
  downloadLessons,
  finishDownloads,
  listStoredPaths,
  openDownloadAccount,
} from '../../../test/downloadHelpers';
import { relaunchAccount } from '../../../test/openTestAccount';

const ATTACHMENT = buildAttachment({ name: '../Week 1: goals?', mime: 'Application/PDF' });
const OPENED_FILE = {
  fileUrl: expect.stringMatching(/\/attachment-\w+\/Week 1 goals\.pdf$/),
  mimeType: 'application/pdf',
};

let account;
let openedFiles;

beforeEach(async () => {
  const lessons = [buildLessonDocument(1, { attachments: [ATTACHMENT] })];
  account = await openDownloadAccount({ lessons });
  ({ openedFiles } = account.services.fileViewer);
});

/** Resolves to the reason of the failure, or undefined. */
const openAttachment = async () => {
  const opening = account.downloads.openAttachment('lesson-1', ATTACHMENT);
  const reason = opening.catch(error => error.reason);
  await finishDownloads();
  return reason;
};

test('an attachment opens under a sanitized name, also on cellular', async () => {
  await changeConnection(account, 'cellular');

  await openAttachment();

  expect(openedFiles).toEqual([OPENED_FILE]);
});

test('the attachment of a downloaded lesson opens offline', async () => {
  await downloadLessons(account);
  await changeConnection(account, 'none');

  await openAttachment();

  expect(openedFiles).toEqual([OPENED_FILE]);
});

test('offline and without a download, opening rejects', async () => {
  await changeConnection(account, 'none');

  expect(await openAttachment()).toBe('interrupted');
});

test('a portal page is not opened as the attachment', async () => {
  account.services.mediaFiles.faults.serverFault = 'captivePortal';

  expect(await openAttachment()).toBe('invalidContent');
  expect(openedFiles).toEqual([]);
});

test('a cancelled attachment does not open', async () => {
  const reason = openAttachment();

  account.downloads.cancelAttachment();

  expect(await reason).toBe('cancelled');
  expect(openedFiles).toEqual([]);
});

test('the next launch deletes a copy that belongs to no download', async () => {
  await openAttachment();

  await relaunchAccount(account);

  expect(await listStoredPaths(account)).toEqual([]);
});
