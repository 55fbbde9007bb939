import { createServer, type Server } from 'node:http';
import express from 'express';
import { MEDIA_DIRECTORY } from '../school/media';

/** express.static provides Range, ETag and HEAD. Without Range, a seek silently goes to 0. */
export const createMediaServer = (): Server => {
  const app = express();
  app.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Expose-Headers': 'Accept-Ranges, Content-Length, Content-Range, ETag',
    });
    if (request.method === 'OPTIONS') response.sendStatus(204);
    else next();
  });
  app.get('/ready', (_request, response) => response.sendStatus(200));
  app.use('/media', express.static(MEDIA_DIRECTORY));
  return createServer(app);
};
