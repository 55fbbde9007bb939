/** Unique on one phone, which is all that a local record needs. */
export const createRecordId = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
