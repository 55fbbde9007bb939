import type { z } from 'zod/v3';

/** Raise it together with a tested migration in `decodeRecord`. */
const SCHEMA_VERSION = 1;

export type RecordSchema<Data> = z.ZodType<Data, z.ZodTypeDef, unknown>;

export const encodeRecord = (data: unknown): string =>
  JSON.stringify({ version: SCHEMA_VERSION, data });

/** Returns undefined when `value` is not JSON, has another version or fails `schema`. */
export const decodeRecord = <Data>(value: string, schema: RecordSchema<Data>): Data | undefined => {
  try {
    const { version, data } = JSON.parse(value);
    return version === SCHEMA_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
};
