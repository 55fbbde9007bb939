import type { CoachingSession } from '../../domain/coachingSession';
import type { LessonProgress } from '../../domain/lessonProgress';
import type { StudyDaysByDate } from '../../domain/rhythm';
import type { Seal } from '../../domain/seals';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { RecordStoreState } from '../../store/createRecordStore';
import { runDetached } from '../../utils/runDetached';

export interface ProgressRecords {
  progress: ReadonlyMap<string, LessonProgress>;
  sessions: ReadonlyMap<string, CoachingSession>;
  seals: ReadonlyMap<string, Seal>;
  studyDays: StudyDaysByDate;
}

interface ProgressRecordsState {
  status: RecordStoreState<unknown>['status'];
  records: ProgressRecords;
  reload: () => void;
}

const selectState = <Data>(state: RecordStoreState<Data>): RecordStoreState<Data> => state;

/** The stored records that the Progress screen is computed from. */
export const useProgressRecords = (): ProgressRecordsState => {
  const { stores, seals: sealTracker } = useAccount();
  const progress = useRecordStore(stores.progress, selectState);
  const sessions = useRecordStore(stores.coachingSessions, selectState);
  const seals = useRecordStore(sealTracker.store, selectState);
  const studyDays = useRecordStore(stores.studyDays, selectState);
  const statuses = [sessions.status, seals.status, studyDays.status];

  return {
    status: statuses.includes('error')
      ? 'error'
      : statuses.includes('loading')
        ? 'loading'
        : 'ready',
    records: {
      progress: progress.records,
      sessions: sessions.records,
      seals: seals.records,
      studyDays: studyDays.records,
    },
    reload: () =>
      runDetached(
        'Loading records',
        Promise.all(
          [stores.coachingSessions, sealTracker.store, stores.studyDays].map(store => store.load())
        )
      ),
  };
};
