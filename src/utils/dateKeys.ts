import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A date key is a calendar date in the phone's zone, as `YYYY-MM-DD`. Keys sort as text.

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Written out because date-fns' `format` is too slow to run on thousands of records. */
export const toDateKey = (time: number | Date): string => {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padToTwoDigits).join('-');
};

/** Returns local midnight of `dateKey`. */
export const parseDateKey = (dateKey: string): Date => new Date(`${dateKey}T00:00:00`);

/** Weeks run Monday to Sunday. */
export const getWeekStartKey = (time: number | Date): string => toDateKey(startOfISOWeek(time));
