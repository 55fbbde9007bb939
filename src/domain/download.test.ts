import { getPercentDone, summarizeDownloads } from './download';

const buildDownload = (state, bytesDone = 0, bytesTotal = 0) => ({ state, bytesDone, bytesTotal });

test.each([
  [['done', undefined], 'none'],
  [['downloading', undefined], 'none'],
  [['failed', 'queued', 'downloading'], 'downloading'],
  [['done', 'waitingNetwork'], 'waitingNetwork'],
  [['done', 'failed'], 'failed'],
  [['done', 'done'], 'done'],
])('a module with the states %j is "%s"', (states, expected) => {
  const downloads = states.map(state => state && buildDownload(state));

  expect(summarizeDownloads(downloads).state).toBe(expected);
});

test('progress is weighted by size when every size is known', () => {
  const downloads = [buildDownload('done', 100, 100), buildDownload('downloading', 300, 900)];

  expect(getPercentDone(downloads)).toBe(40);
});

test('progress is weighted by lesson while a size is unknown', () => {
  expect(getPercentDone([buildDownload('downloading', 50, 100), buildDownload('queued')])).toBe(25);
});

test('an unfinished download never rounds up to 100 %', () => {
  expect(getPercentDone([buildDownload('downloading', 999, 1000)])).toBe(99);
});
