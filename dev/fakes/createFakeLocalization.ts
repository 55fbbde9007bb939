import type { Localization } from '../../src/types/device';

export interface FakeLocalization extends Localization {
  timeZone: string;
  is24Hour: boolean;
}

export const createFakeLocalization = (): FakeLocalization => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const localization: FakeLocalization = {
    launchTimeZone: timeZone,
    timeZone,
    is24Hour: true,
    getTimeZone: () => localization.timeZone,
    uses24HourClock: () => localization.is24Hour,
  };
  return localization;
};
