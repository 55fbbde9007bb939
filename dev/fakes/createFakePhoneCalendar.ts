import type { PhoneCalendar } from '../../src/types/phoneCalendar';

export const createFakePhoneCalendar = (): PhoneCalendar => ({});
