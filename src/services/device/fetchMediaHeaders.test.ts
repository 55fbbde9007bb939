import { fetchMediaHeaders } from './fetchMediaHeaders';

const URL = 'https://media.example/lesson.mp4';

const mockResponse = (status, headers) => {
  globalThis.fetch = jest.fn(async () => ({ status, headers: new Headers(headers) }));
};

test.each([
  [206, { 'Content-Range': 'bytes 0-0/5000', 'Content-Length': '1' }, 5000],
  [206, { 'Content-Range': 'bytes 0-0/*', 'Content-Length': '1' }, undefined],
  [200, { 'Content-Length': '5000' }, 5000],
  [200, {}, undefined],
])('status %d with %j gives the size %s', async (status, headers, expected) => {
  mockResponse(status, headers);

  expect((await fetchMediaHeaders(URL)).sizeBytes).toBe(expected);
});

test('without an ETag, Last-Modified is the version', async () => {
  mockResponse(200, { 'Last-Modified': 'Wed, 13 Jan 2027 09:00:00 GMT' });

  expect((await fetchMediaHeaders(URL)).version).toBe('Wed, 13 Jan 2027 09:00:00 GMT');
});

test('the body is not received', async () => {
  mockResponse(200, {});

  await fetchMediaHeaders(URL);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a stalled request rejects after the timeout', async () => {
  globalThis.fetch = () => new Promise(() => {});
  const message = fetchMediaHeaders(URL).catch(error => error.message);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await message).toMatch('Timed out');
});
