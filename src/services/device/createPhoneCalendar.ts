import type { PhoneCalendar } from '../../types/phoneCalendar';

export const createPhoneCalendar = (): PhoneCalendar => ({});
