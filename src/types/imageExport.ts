export type ViewCapture = object;
export type PhotoLibrary = object;
export type ShareSheet = object;
