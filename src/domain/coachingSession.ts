import { z } from 'zod/v3';
import { idSchema, timestampSchema } from './contentDocuments';

export const coachingSessionSchema = z.object({
  id: idSchema,
  clientAlias: z.string().optional(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  plannedMin: z.number(),
  /** Seconds per phase. Empty for a session held without the guide. */
  phaseTimes: z.array(z.number().int().nonnegative()),
  notes: z.string(),
  goal: z.string().optional(),
  nextStep: z.string().optional(),
  debrief: z.object({ whatWorked: z.string(), toTry: z.string() }).optional(),
});

export type CoachingSession = z.infer<typeof coachingSessionSchema>;

export const getSessionDurationSec = (session: CoachingSession): number =>
  session.phaseTimes.length > 0
    ? session.phaseTimes.reduce((total, phaseSec) => total + phaseSec, 0)
    : Math.floor((session.endedAt - session.startedAt) / 1000);
