import { LOOPBACK_HOST } from '../environment';
import { createMediaServer } from './mediaServer';
import { listenAsService } from './serviceRunner';

let service;
let videoUrl;

beforeAll(async () => {
  const server = createMediaServer();
  service = await listenAsService(server, LOOPBACK_HOST, 0);
  videoUrl = `http://${LOOPBACK_HOST}:${server.address().port}/media/lesson.mp4`;
});
afterAll(() => service.stop());

test('serves a byte range', async () => {
  const response = await fetch(videoUrl, { headers: { Range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test.each(['Content-Length', 'ETag'])('exposes %s to another origin', async name => {
  const { headers } = await fetch(videoUrl, { method: 'HEAD' });

  expect(headers.get(name)).toBeTruthy();
  expect(headers.get('Access-Control-Expose-Headers')).toContain(name);
});

test('answers 404 for a missing file', async () => {
  expect((await fetch(`${videoUrl}.missing`, { method: 'HEAD' })).status).toBe(404);
});
