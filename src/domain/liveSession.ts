import { z } from 'zod/v3';
import { timestampSchema } from './contentDocuments';

export const liveSessionSchema = z.object({ startedAt: timestampSchema });

export type LiveSession = z.infer<typeof liveSessionSchema>;
