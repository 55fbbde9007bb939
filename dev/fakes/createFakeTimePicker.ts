import type { TimePicker } from '../../src/types/timePicker';

export const createFakeTimePicker = (): TimePicker => ({});
