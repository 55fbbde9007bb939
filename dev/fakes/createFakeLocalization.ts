import type { Localization } from '../../src/types/device';

export interface FakeLocalization extends Localization {
  timeZone: string;
  is24Hour: boolean;
}

export const createFakeLocalization = (): FakeLocalization => {
  const localization: FakeLocalization = {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    is24Hour: true,
    getTimeZone: () => localization.timeZone,
    uses24HourClock: () => localization.is24Hour,
  };
  return localization;
};
