import type { DocumentSnapshot } from 'firebase/firestore';
import { Timestamp } from 'firebase/firestore';
import type { RecordSchema } from '../../store/recordEncoding';
import { logWarning } from '../../utils/logWarning';

const convertTimestamp = (value: unknown): unknown =>
  value instanceof Timestamp ? Math.floor(value.toMillis()) : value;

/** Returns undefined for a missing document, and with one warning for a malformed one. */
export const parseDocument = <Data>(
  snapshot: DocumentSnapshot,
  schema: RecordSchema<Data>
): Data | undefined => {
  const fields = snapshot.data();
  if (!fields) return undefined;
  const entries = Object.entries(fields).map(([name, value]) => [name, convertTimestamp(value)]);
  const result = schema.safeParse({ ...Object.fromEntries(entries), id: snapshot.id });
  if (!result.success) {
    const fieldPaths = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    logWarning(`Skipped malformed document "${snapshot.ref.path}" (fields: ${fieldPaths})`);
  }
  return result.data;
};

export const parseDocuments = <Data>(
  snapshots: DocumentSnapshot[],
  schema: RecordSchema<Data>
): Data[] => snapshots.flatMap(snapshot => parseDocument(snapshot, schema) ?? []);
