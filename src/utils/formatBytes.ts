const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** `16 KB`, `4.2 MB` or `128 MB`, in the decimal units that phones' storage settings use. */
export const formatBytes = (byteCount: number): string => {
  let value = byteCount > 0 ? Math.max(byteCount / 1000, 1) : 0;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))}\u00a0${UNITS[unitIndex]}`;
};
