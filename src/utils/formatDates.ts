import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export const formatTimeOfDay = (time: number | Date, is24Hour: boolean): string =>
  format(time, is24Hour ? 'HH:mm' : 'h:mm a');

/** `Today`, `Yesterday`, `Tomorrow` or `Mon 4 Jan`, with the year when it is not that of `now`. */
export const formatDay = (time: number | Date, now: number | Date): string =>
  DAY_NAMES_BY_OFFSET[differenceInCalendarDays(time, now)] ??
  format(time, isSameYear(time, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
