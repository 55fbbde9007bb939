import type { CoachingSession } from '../../domain/coachingSession';
import { timestampSchema } from '../../domain/contentDocuments';
import type { Seal } from '../../domain/seals';
import {
  buildCourseGoals,
  buildPracticeGoals,
  listBlockingLessonIds,
  listNewSeals,
  sealSchema,
} from '../../domain/seals';
import type { RecordStore } from '../../store/createRecordStore';
import { createRecordStore } from '../../store/createRecordStore';
import { createValueStore } from '../../store/createValueStore';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export interface SealTracker {
  /** The earned seals by id. None is ever removed. */
  store: RecordStore<Seal>;
  markAnnounced(seals: Seal[]): void;
}

export const createSealTracker = (
  { storage, stores, lifecycle }: AccountContext,
  catalog: Catalog
): SealTracker => {
  const store = createRecordStore(storage, 'seals', sealSchema);
  const firstLaunch = createValueStore(storage, 'firstLaunchAt', timestampSchema.nullable(), null);
  let blockingLessonIds: string[] = [];

  const saveSeals = (seals: Seal[], isCelebrated: (seal: Seal) => boolean): Promise<void> => {
    const sealsById = new Map<string, Seal>(
      seals.map(seal => [
        seal.id,
        { ...seal, pendingAnnouncement: isCelebrated(seal) ? 'dialog' : 'toast' },
      ])
    );
    return store.updateAll(sealsById.keys(), (stored, id) => stored ?? sealsById.get(id));
  };

  const awardCourseSeals = async (): Promise<void> => {
    await Promise.all([store.load(), firstLaunch.load()]);
    if (lifecycle.isDisposed()) return;
    const firstLaunchAt = firstLaunch.getState() ?? Date.now();
    const courses = catalog.courses.getItems() ?? [];
    const progress = stores.progress.getState().records;
    const seals = store.getState().records;

    blockingLessonIds = listBlockingLessonIds(courses, progress, seals);
    const goals = courses.flatMap(course => {
      const { modules, training } = buildCourseGoals(course, progress, seals);
      return [...modules, training];
    });
    await Promise.all([
      firstLaunch.set(firstLaunchAt),
      // Seals that were earned before this phone was in use only get a toast.
      saveSeals(listNewSeals(goals, seals), seal => seal.earnedAt >= firstLaunchAt),
    ]);
  };

  const awardPracticeSeals = async (
    sessions: CoachingSession[],
    isCelebrated: boolean
  ): Promise<void> => {
    await store.load();
    if (lifecycle.isDisposed()) return;
    const seals = store.getState().records;
    await saveSeals(listNewSeals(buildPracticeGoals(sessions, seals), seals), () => isCelebrated);
  };

  const evaluateCourses = (): void => runDetached('Awarding course seals', awardCourseSeals());

  lifecycle.onSyncOpportunity(evaluateCourses);
  lifecycle.onDispose(catalog.courses.subscribe(evaluateCourses));
  lifecycle.onDispose(
    // Runs on every position save, so it checks one lesson per unsealed module.
    stores.progress.subscribe(({ records }) => {
      if (blockingLessonIds.some(lessonId => records.get(lessonId)?.completed)) evaluateCourses();
    })
  );
  lifecycle.onDispose(
    // Sessions are not loaded for this: any change to them loads the store first.
    stores.coachingSessions.subscribe(({ status, records }, previous) => {
      if (status !== 'ready') return;
      const isChange = previous.status === 'ready';
      // Runs on every keystroke in a session's notes, and an edit changes no duration.
      if (isChange && records.size <= previous.records.size) return;
      runDetached('Awarding practice seals', awardPracticeSeals([...records.values()], isChange));
    })
  );

  return {
    store,
    markAnnounced: seals =>
      runDetached(
        'Saving announced seals',
        store.updateAll(
          seals.map(seal => seal.id),
          stored => stored && { ...stored, pendingAnnouncement: undefined }
        )
      ),
  };
};
