import { getCalendars } from 'expo-localization';
import type { Localization } from '../../types/device';

export const createLocalization = (): Localization => ({
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
});
