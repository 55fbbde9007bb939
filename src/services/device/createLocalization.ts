import { getCalendars } from 'expo-localization';
import type { Localization } from '../../types/device';

const getTimeZone = (): string | null => getCalendars()[0].timeZone;

export const createLocalization = (): Localization => ({
  launchTimeZone: getTimeZone(),
  getTimeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
});
