import { millisecondsInMinute } from 'date-fns/constants';
import type { Settings } from './settings';

/** The range `[quietStartMin, quietEndMin)` in minutes of the local day. It may span midnight. */
export type QuietHours = Pick<Settings, 'quietStartMin' | 'quietEndMin'>;

/** Returns the message for the user when the range is not allowed. */
export const getQuietHoursError = ({
  quietStartMin,
  quietEndMin,
}: QuietHours): string | undefined =>
  quietStartMin === quietEndMin
    ? 'Quiet hours need to start and end at different times.'
    : undefined;

const getMinuteOfDay = (time: number): number => {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
};

export const isInQuietHours = (
  time: number,
  { quietStartMin, quietEndMin }: QuietHours
): boolean => {
  const minuteOfDay = getMinuteOfDay(time);
  return quietStartMin <= quietEndMin
    ? minuteOfDay >= quietStartMin && minuteOfDay < quietEndMin
    : minuteOfDay >= quietStartMin || minuteOfDay < quietEndMin;
};

/** Returns `time` when it is outside quiet hours, and otherwise their next end. */
export const deferPastQuietHours = (time: number, quietHours: QuietHours): number => {
  if (!isInQuietHours(time, quietHours)) return time;
  const { quietEndMin } = quietHours;
  const candidates = [
    new Date(time).setHours(0, quietEndMin, 0, 0),
    new Date(time).setHours(24, quietEndMin, 0, 0),
    // A clock change can skip the next day's end, or repeat an hour; `setHours` selects its first pass.
    new Date(time).setHours(48, quietEndMin, 0, 0),
    time -
      (time % millisecondsInMinute) +
      (quietEndMin - getMinuteOfDay(time)) * millisecondsInMinute,
  ];
  return Math.min(...candidates.filter(end => end > time && !isInQuietHours(end, quietHours)));
};
