import { z } from 'zod/v3';

// Schemas that the Cloud Functions and the staff scripts share.

/** A single Firestore path segment. A slash would address another document. */
export const documentIdSchema = z
  .string()
  .min(1)
  .max(256)
  .regex(
    /^(?!\.\.?$|__.*__$)[^/]*$/s,
    'Expected a document id: no "/", and not ".", ".." or "__*__"'
  );

const isTimeZone = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
};

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'Expected an IANA time zone, such as "Europe/Warsaw"');
