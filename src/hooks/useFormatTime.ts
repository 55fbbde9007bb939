import { useCallback } from 'react';
import { useStore } from 'zustand';
import { formatTimeOfDay } from '../utils/formatDates';
import { useAccount } from './useAccount';

/** Returns a formatter that follows the phone's 12- or 24-hour setting. */
export const useFormatTime = (): ((time: number | Date) => string) => {
  const is24Hour = useStore(useAccount().is24HourClock);
  return useCallback(time => formatTimeOfDay(time, is24Hour), [is24Hour]);
};
