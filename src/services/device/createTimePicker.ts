import type { TimePicker } from '../../types/timePicker';

export const createTimePicker = (): TimePicker => ({});
