import { buildLessonDocument } from '../../../test/builders';
import { VIDEO_BYTES } from '../../../test/createFakeMediaFiles';
import {
  downloadLessons,
  finishDownloads,
  getDownload,
  openDownloadAccount,
} from '../../../test/downloadHelpers';

const IMAGE_URL = 'https://media.example/diagram.png';

let account;
let mediaFiles;

beforeEach(async () => {
  const lesson = buildLessonDocument(1, { bodyText: `![Diagram](${IMAGE_URL})` });
  account = await openDownloadAccount({ lessons: [lesson] });
  ({ mediaFiles } = account.services);
});

describe('an image that does not load', () => {
  const publishWebPage = () => mediaFiles.server.publish(IMAGE_URL, { contentType: 'text/html' });

  const rejectImageRequests = (maxCount = Infinity) => {
    const { fetchHeaders } = mediaFiles.server;
    let requestCount = 0;
    jest.spyOn(mediaFiles.server, 'fetchHeaders').mockImplementation(async url => {
      if (url === IMAGE_URL && ++requestCount <= maxCount) throw new Error('Unknown host');
      return fetchHeaders(url);
    });
  };

  describe.each([
    ['is a web page', publishWebPage],
    ['has an unreachable host', rejectImageRequests],
  ])('because its URL %s', (_cause, arrange) => {
    beforeEach(() => void arrange());

    test('does not block the download', async () => {
      await downloadLessons(account);

      expect(getDownload(account).state).toBe('done');
    });

    test('is left out of the size', async () => {
      expect(await account.downloads.fetchSize(['lesson-1'])).toBe(VIDEO_BYTES);
    });
  });

  test('because one request failed is still downloaded', async () => {
    rejectImageRequests(1);

    await downloadLessons(account);
    await finishDownloads();

    expect(await account.downloads.resolveImageUrl('lesson-1', IMAGE_URL)).toMatch(/^file:/);
  });

  test('because its server is overloaded is waited for', async () => {
    mediaFiles.server.publish(IMAGE_URL, { status: 503, contentType: 'text/html' });

    await downloadLessons(account);

    expect(getDownload(account).state).toBe('waitingNetwork');
  });

  test('because of a captive portal fails the download', async () => {
    await downloadLessons(account);
    mediaFiles.faults.serverFault = 'captivePortal';

    const bodyText = '![Model](https://media.example/model.png)';
    account.services.school.lessons = [buildLessonDocument(1, { bodyText })];
    await account.catalog.refreshLessons();
    await finishDownloads();

    expect(getDownload(account)).toMatchObject({ state: 'failed', failure: 'invalidContent' });
  });
});
