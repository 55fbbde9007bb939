import { createEmitter } from '../src/utils/createEmitter';

const MAX_FUTURE_MS = 5 * 60_000;

/** Holds progress rows and applies the same checks as firestore.rules. */
export const createFakeProgressServer = () => {
  const clock = { offsetMs: 0 };
  const getServerTime = () => Date.now() + clock.offsetMs;
  const rowsByUid = new Map();
  const changes = createEmitter();
  const refusedLessonIds = new Set();

  const getRows = uid => rowsByUid.get(uid) ?? rowsByUid.set(uid, new Map()).get(uid);

  const writeRow = (uid, lessonId, write) => {
    const updatedAt = write.updatedAt === 'serverTime' ? getServerTime() : write.updatedAt;
    const previous = getRows(uid).get(lessonId);
    const isRegression =
      previous && (updatedAt < previous.updatedAt || (previous.completed && !write.completed));
    const isInFuture = updatedAt > getServerTime() + MAX_FUTURE_MS;
    if (isRegression || isInFuture || refusedLessonIds.has(lessonId)) return 'refused';

    const row = { positionSec: write.positionSec, completed: write.completed, updatedAt };
    getRows(uid).set(lessonId, row);
    changes.emit();
    return row;
  };

  /** Returns the `ProgressService` of a phone on `network`. */
  const connect = network => ({
    updateRow: async (uid, lessonId, buildWrite) => {
      if (network.connectionType === 'none') throw new Error('The client is offline');
      return writeRow(uid, lessonId, buildWrite(getRows(uid).get(lessonId)));
    },
    subscribe: (uid, observer) => {
      let deliveredRows = new Map();
      let isSubscribed = true;
      const deliverChangedRows = async () => {
        await Promise.resolve();
        if (!isSubscribed || network.connectionType === 'none') return;
        const changedRows = [...getRows(uid)].filter(([id, row]) => deliveredRows.get(id) !== row);
        deliveredRows = new Map(getRows(uid));
        observer.onData(new Map(changedRows));
      };
      void deliverChangedRows();
      const unsubscribers = [changes, network].map(source => source.subscribe(deliverChangedRows));
      return () => {
        isSubscribed = false;
        unsubscribers.forEach(unsubscribe => unsubscribe());
      };
    },
  });

  return { clock, getRows, writeRow, refusedLessonIds, connect };
};
