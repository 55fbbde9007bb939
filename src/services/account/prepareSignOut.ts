import { logWarning } from '../../utils/logWarning';
import { withTimeout } from '../../utils/withTimeout';
import type { Account } from './openAccount';

const UPLOAD_TIMEOUT_MS = 6_000;

/** What a sign-out would delete permanently. */
export interface SignOutSummary {
  diaryEntryCount: number;
  answerCount: number;
  lessonNoteCount: number;
  sessionCount: number;
  downloadCount: number;
  unsyncedLessonCount: number;
  isRankingChoiceUnsynced: boolean;
}

/** Tries to upload what is unsynced, then counts the records that exist only on this phone. */
export const prepareSignOut = async (account: Account): Promise<SignOutSummary> => {
  const { progressSync, ranking, playback, downloads } = account;
  const { diaryEntries, promptAnswers, lessonNotes, coachingSessions, liveSession } =
    account.stores;

  playback.pause();
  const uploading = Promise.all([progressSync.uploadNow(), ranking.uploadNow()]);
  await Promise.all([
    withTimeout(uploading, UPLOAD_TIMEOUT_MS).catch((error: unknown) =>
      logWarning('Upload before sign-out failed', error)
    ),
    ...[diaryEntries, promptAnswers, lessonNotes, coachingSessions].map(store => store.load()),
  ]);

  return {
    diaryEntryCount: diaryEntries.getState().records.size,
    answerCount: promptAnswers.getState().records.size,
    lessonNoteCount: lessonNotes.getState().records.size,
    sessionCount: coachingSessions.getState().records.size + (liveSession.getState() ? 1 : 0),
    downloadCount: await downloads.countDownloads(),
    unsyncedLessonCount: progressSync.listUnsyncedLessonIds().length,
    isRankingChoiceUnsynced: ranking.hasPendingChange(),
  };
};
