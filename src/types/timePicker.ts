export type TimePicker = object;
