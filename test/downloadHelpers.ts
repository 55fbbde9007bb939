import { createTestServices } from './createTestServices';
import { openTestAccount } from './openTestAccount';

export const VIDEO_URL = 'https://media.example/lesson-1.mp4';
/** Long enough for one lesson of the fake media server, with its attachments. */
export const DOWNLOAD_DURATION_MS = 6_000;
/** The fake media server has sent 40 % of a video. */
const PARTIAL_DURATION_MS = 2_000;

export const buildAttachment = (overrides = {}) => ({
  id: 'worksheet',
  name: 'Listening log',
  url: 'https://media.example/worksheet.pdf',
  mime: 'application/pdf',
  sizeBytes: 20_000,
  ...overrides,
});

export const openDownloadAccount = ({ platform = 'android', ...schoolOverrides } = {}) => {
  const services = createTestServices(schoolOverrides);
  services.mediaFiles.faults.platform = platform;
  return openTestAccount(services);
};

/** Queues the lessons, and lets `durationMs` pass. */
export const downloadLessons = async (
  account,
  lessonIds = ['lesson-1'],
  durationMs = DOWNLOAD_DURATION_MS
) => {
  await account.downloads.enqueue(lessonIds);
  await jest.advanceTimersByTimeAsync(durationMs);
};

export const startPartialDownload = account =>
  downloadLessons(account, ['lesson-1'], PARTIAL_DURATION_MS);

export const finishDownloads = () => jest.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS);

export const getDownload = (account, lessonId = 'lesson-1') =>
  account.downloads.records.get(lessonId);

export const changeConnection = (account, connectionType) => {
  account.services.network.setConnectionType(connectionType);
  return jest.advanceTimersByTimeAsync(0);
};

export const listStoredPaths = account => account.services.mediaFiles.disk.listPaths();

/** Compares without printing a megabyte on failure. */
export const isLocalVideoEqualTo = async (account, expectedBytes) => {
  const url = await account.downloads.resolveLocalUrl('lesson-1');
  const bytes = await account.services.mediaFiles.disk.read(url.replace('file:///documents/', ''));
  return Buffer.compare(bytes, expectedBytes) === 0;
};
