import { hasReachedCompletion } from '../../domain/playback';
import type { AccountContext } from '../account/createAccountContext';
import type { ProgressSync } from '../progress/createProgressSync';
import type { StudyTracker } from '../study/createStudyTracker';
import type { PlayerController } from './createPlayerController';
import type { PodcastFeed } from './createPodcastFeed';
import type { PlaybackState, PlaybackStore } from './playbackState';

const SAVE_INTERVAL_SEC = 5;
const UPLOAD_INTERVAL_SEC = 30;

export interface RecorderDependencies {
  progressSync: ProgressSync;
  studyTracker: StudyTracker;
  podcast: PodcastFeed;
}

const isStudying = ({ item, isPlaying, status }: PlaybackState): boolean =>
  item?.kind === 'lesson' && isPlaying && status === 'ready';

/** Saves positions, completion and study time. It uses player events alone, and no timer. */
export const recordPlayback = (
  { services, stores, lifecycle }: AccountContext,
  store: PlaybackStore,
  controller: PlayerController,
  { progressSync, studyTracker, podcast }: RecorderDependencies
): void => {
  let secSinceSave = 0;
  let secSinceUpload = 0;

  const savePosition = (): void => {
    const { item, positionSec, durationSec } = store.getState();
    secSinceSave = 0;
    if (item?.kind === 'lesson') progressSync.savePosition(item.id, positionSec);
    if (item?.kind === 'episode') podcast.savePosition(item.id, positionSec, durationSec);
  };

  const uploadPosition = (): void => {
    secSinceUpload = 0;
    if (store.getState().item?.kind === 'lesson') void progressSync.uploadNow();
  };

  /** Saves only after playback, so that opening a lesson leaves its `updatedAt` alone. */
  const flushPosition = (): void => {
    if (secSinceSave > 0) savePosition();
    uploadPosition();
  };

  const completeLessonIfDue = (playedSinceSeekSec: number): void => {
    const { item, positionSec, durationSec } = store.getState();
    if (item?.kind !== 'lesson' || stores.progress.get(item.id)?.completed) return;
    if (!hasReachedCompletion(positionSec, durationSec, playedSinceSeekSec)) return;
    savePosition();
    progressSync.markComplete(item.id);
    services.haptics.playSuccess();
  };

  controller.subscribe(event => {
    if (event.type !== 'advanced') {
      savePosition();
      if (!store.getState().isPlaying) uploadPosition();
      return;
    }
    secSinceSave += event.elapsedSec;
    secSinceUpload += event.elapsedSec;
    if (isStudying(store.getState())) studyTracker.reportPlayback(true);
    completeLessonIfDue(event.playedSinceSeekSec);
    if (secSinceUpload >= UPLOAD_INTERVAL_SEC) flushPosition();
    else if (secSinceSave >= SAVE_INTERVAL_SEC) savePosition();
  });

  store.subscribe((state, previous) => {
    if (isStudying(state) !== isStudying(previous)) studyTracker.reportPlayback(isStudying(state));
    if (previous.isPlaying && !state.isPlaying) flushPosition();
  });

  lifecycle.onBackground(() => {
    controller.refreshPosition();
    flushPosition();
  });
};
