import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod/v3';
import { toDateKey } from '../utils/dateKeys';

/** Stored under its date key. */
export const studyDaySchema = z.object({ studiedSec: z.number().nonnegative() });

export type StudyDay = z.infer<typeof studyDaySchema>;

/** Returns the milliseconds of the interval `[start, end)` on each date that it covers. */
export const splitAtMidnight = (start: number, end: number): [string, number][] => {
  if (end <= start) return [];
  const partEnd = Math.min(end, startOfDay(addDays(start, 1)).getTime());
  return [[toDateKey(start), partEnd - start], ...splitAtMidnight(partEnd, end)];
};
