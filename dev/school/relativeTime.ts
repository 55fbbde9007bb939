import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

/** `clockTime` is `HH:mm` in this machine's time zone, `dayOffset` days after `now`. */
export const getRelativeTime = (now: Date, dayOffset: number, clockTime: string): Date =>
  parse(clockTime, 'HH:mm', addDays(now, dayOffset));

export const getRelativeDateKey = (now: Date, dayOffset: number): string =>
  format(addDays(now, dayOffset), 'yyyy-MM-dd');
