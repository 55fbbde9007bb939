import { statSync } from 'node:fs';
import path from 'node:path';
import type { Attachment } from '../../src/domain/contentDocuments';

export const MEDIA_DIRECTORY = path.resolve(__dirname, '../media');
export const VIDEO_DURATION_SEC = 900;

const WORKSHEET_NAMES = {
  'coaching-agreement': 'Coaching agreement',
  'listening-log': 'Listening log',
  'session-planner': 'Session planner',
  'well-formed-outcome': 'Well-formed outcome worksheet',
};

export type WorksheetId = keyof typeof WORKSHEET_NAMES;

export const buildAttachment = (id: WorksheetId, mediaUrl: string): Attachment => ({
  id,
  name: WORKSHEET_NAMES[id],
  url: `${mediaUrl}/${id}.pdf`,
  mime: 'application/pdf',
  sizeBytes: statSync(path.join(MEDIA_DIRECTORY, `${id}.pdf`)).size,
});
