import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseDateKey } from '../../utils/dateKeys';

/** About three lines on a wide phone. */
const MAX_PREVIEW_LENGTH = 160;

/** `11–17 Jan` or `28 Dec – 3 Jan`, with the year when the week ends outside that of `now`. */
export const formatWeek = (weekStart: string, now: number | Date): string => {
  const monday = parseDateKey(weekStart);
  const sunday = addDays(monday, 6);
  const end = format(sunday, isSameYear(sunday, now) ? 'd MMM' : 'd MMM yyyy');
  return isSameMonth(monday, sunday)
    ? `${format(monday, 'd')}–${end}`
    : `${format(monday, 'd MMM')} – ${end}`;
};

/** The start of `text` without empty lines, so that a row never lays out a whole long entry. */
export const formatPreview = (text: string): string => {
  const trimmedText = text.trim();
  const preview = trimmedText
    .slice(0, MAX_PREVIEW_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/\s*\n\s*/g, '\n')
    .trimEnd();
  return trimmedText.length > MAX_PREVIEW_LENGTH ? `${preview}…` : preview;
};
