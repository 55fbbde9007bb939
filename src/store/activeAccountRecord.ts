import { z } from 'zod/v3';
import type { KeyValueStorage } from '../types/device';
import { decodeRecord, encodeRecord } from './recordEncoding';

// The only key that belongs to no uid: it says whose data a launch opens.
const KEY = 'waymark-active-account';

const activeAccountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** Set for the length of a sign-out, so that the next launch finishes an interrupted one. */
  isSigningOut: z.boolean(),
});

type ActiveAccountRecord = z.infer<typeof activeAccountSchema>;

export const readActiveAccount = async (
  storage: KeyValueStorage
): Promise<ActiveAccountRecord | undefined> => {
  const [entry] = await storage.multiGet([KEY]);
  return entry?.[1] ? decodeRecord(entry[1], activeAccountSchema) : undefined;
};

export const writeActiveAccount = (
  storage: KeyValueStorage,
  record: ActiveAccountRecord
): Promise<void> => storage.multiSet([[KEY, encodeRecord(record)]]);

export const clearActiveAccount = (storage: KeyValueStorage): Promise<void> =>
  storage.multiRemove([KEY]);
