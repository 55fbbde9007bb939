/** `12:34`, or `1:02:03` from one hour on. */
export const formatClock = (totalSec: number): string => {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** `45 min`, `2 h` or `1 h 30 min`. */
export const formatMinutes = (totalMin: number): string => {
  const wholeMin = Math.round(totalMin);
  const hours = Math.floor(wholeMin / 60);
  const minutes = wholeMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

/** `1 lesson` or `3 lessons`. */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;

/** `105%` for 1.05. */
export const formatPercent = (ratio: number): string => `${Math.round(ratio * 100)}%`;
