import { createStore } from 'zustand/vanilla';
import type { PodcastEpisode } from '../../domain/contentDocuments';
import type { LessonProgress } from '../../domain/lessonProgress';
import {
  getKnownDurationSec,
  getResumePositionSec,
  getStartPositionSec,
  needsRewind,
  type SavedPosition,
} from '../../domain/playback';
import type { ReadonlyStore, RecordStoreState } from '../../store/createRecordStore';
import type { Unsubscribe } from '../../types/device';
import { createEmitter } from '../../utils/createEmitter';
import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';
import type { DownloadQueue } from '../downloads/createDownloadQueue';
import { createPlayerController } from './createPlayerController';
import { createSleepTimer, type SleepTimer } from './createSleepTimer';
import { createSourceLoader } from './createSourceLoader';
import type { PlaybackItem, PlaybackState } from './playbackState';
import { EMPTY_PLAYBACK_STATE, isCurrentItem, isFailureStatus } from './playbackState';
import { type RecorderDependencies, recordPlayback } from './recordPlayback';

interface PlaybackDependencies extends RecorderDependencies {
  catalog: Catalog;
  downloads: DownloadQueue;
}

type ProgressState = RecordStoreState<LessonProgress>;

interface AutoplayTransition {
  previousLessonId: string;
  nextLessonId: string;
}

/** The one player of lessons and podcast episodes. */
export interface Playback {
  state: ReadonlyStore<PlaybackState>;
  sleepTimer: SleepTimer;
  /** Without `shouldPlay` it loads the lesson paused, unless another item is playing. */
  openLesson(lessonId: string, options?: { startSec?: number; shouldPlay?: boolean }): void;
  /** Unloads the lesson if it was opened and never played. */
  releaseLesson(lessonId: string): void;
  playLessonFrom(lessonId: string, positionSec: number): void;
  /** If `lessonId` is playing, plays the next lesson instead, or pauses when that has no video. */
  skipToNextLesson(lessonId: string): void;
  playEpisode(episode: PodcastEpisode): void;
  /** Also retries after a failure. */
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  skip(offsetSec: number): void;
  stop(): void;
  setFullscreen(isFullscreen: boolean): void;
  isPlaying(): boolean;
  /** The player's position when it holds the lesson, or else the saved one. */
  getLessonPositionSec(lessonId: string): number;
  subscribeToAutoplay(listener: (transition: AutoplayTransition) => void): Unsubscribe;
}

export const createPlayback = (
  context: AccountContext,
  dependencies: PlaybackDependencies
): Playback => {
  const { services, stores, lifecycle } = context;
  const { catalog, downloads, podcast } = dependencies;
  const store = createStore<PlaybackState>(() => EMPTY_PLAYBACK_STATE);
  const loader = createSourceLoader(context, store, downloads);
  const controller = createPlayerController(context, store, loader);
  recordPlayback(context, store, controller, dependencies);
  const sleepTimer = createSleepTimer(controller);
  const autoplayTransitions = createEmitter<AutoplayTransition>();

  const isCurrentLesson = (lessonId: string): boolean =>
    isCurrentItem(store.getState(), 'lesson', lessonId);

  const findLessonItem = (id: string): PlaybackItem | undefined => {
    const location = catalog.findLesson(id);
    if (!location?.lesson.videoUrl) return undefined;
    const { title, videoUrl: url, durationSec } = location.lesson;
    return { kind: 'lesson', id, title, subtitle: location.module.title, url, durationSec };
  };

  const getSavedPosition = ({ kind, id }: PlaybackItem): SavedPosition | undefined =>
    kind === 'lesson' ? stores.progress.get(id) : podcast.progress.get(id);

  const getResumeSec = (item: PlaybackItem): number =>
    getStartPositionSec(getSavedPosition(item), item.durationSec, Date.now());

  /** Applies the resume rules to an item that stayed in the player since it was paused. */
  const reopenPausedItem = (): void => {
    const { item, isPlaying, positionSec, durationSec } = store.getState();
    const saved = item && getSavedPosition(item);
    if (isPlaying || saved?.positionSec !== Math.floor(positionSec)) return;
    const resumeSec = getResumePositionSec(saved, durationSec, Date.now());
    if (resumeSec !== saved.positionSec) controller.moveTo(resumeSec);
  };

  const play = (): void => {
    const { item } = store.getState();
    const saved = item && getSavedPosition(item);
    if (saved && needsRewind(saved, Date.now())) reopenPausedItem();
    controller.play();
  };

  const stop = (): void => {
    controller.stop();
    sleepTimer.set('off');
  };

  const openLesson: Playback['openLesson'] = (lessonId, { startSec, shouldPlay } = {}) => {
    const item = findLessonItem(lessonId);
    if (!item) return;
    if (isCurrentLesson(lessonId)) {
      if (startSec === undefined) reopenPausedItem();
      else controller.moveTo(startSec);
      if (isFailureStatus(store.getState().status)) loader.load();
    } else if (shouldPlay || !store.getState().isPlaying) {
      controller.open(item, startSec ?? getResumeSec(item));
    }
    if (shouldPlay) controller.play();
  };

  const playNextLesson = (): void => {
    if (sleepTimer.state.getState().setting === 'endOfItem') return;
    const { item } = store.getState();
    if (item?.kind !== 'lesson' || !stores.settings.getState().autoplayNext) return;
    const nextLesson = catalog.findLesson(item.id)?.nextLesson;
    if (!nextLesson?.videoUrl) return;
    openLesson(nextLesson.id, { shouldPlay: true });
    autoplayTransitions.emit({ previousLessonId: item.id, nextLessonId: nextLesson.id });
  };

  const skipToNextLesson = (lessonId: string): void => {
    if (!isCurrentLesson(lessonId) || !store.getState().isPlaying) return;
    const nextLesson = catalog.findLesson(lessonId)?.nextLesson;
    if (nextLesson?.videoUrl) openLesson(nextLesson.id, { shouldPlay: true });
    else controller.pause();
  };

  const applyRate = (): void => services.player.setRate(stores.settings.getState().playbackRate);

  const syncWithCatalog = (): void => {
    const { item } = store.getState();
    if (item?.kind === 'lesson') {
      const currentItem = findLessonItem(item.id);
      if (currentItem) store.setState({ item: currentItem });
      else stop();
    } else if (!catalog.hasTraining()) {
      stop();
    }
  };

  const applyRemotePosition = (next: ProgressState, previous: ProgressState): void => {
    const { item, status, isPlaying, positionSec, durationSec } = store.getState();
    if (item?.kind !== 'lesson' || isPlaying) return;
    const saved = next.records.get(item.id);
    const savedSec = saved?.positionSec ?? 0;
    const hasChanged = savedSec !== (previous.records.get(item.id)?.positionSec ?? 0);
    if (!hasChanged || savedSec === Math.floor(positionSec)) return;
    // Until the source has loaded, the duration is only the published one.
    if (status === 'loading' || isFailureStatus(status)) {
      store.setState({ durationSec: getKnownDurationSec(durationSec, savedSec) });
    }
    controller.moveTo(getResumePositionSec(saved, store.getState().durationSec, Date.now()));
  };

  applyRate();
  controller.subscribe(event => {
    if (event.type !== 'ended') return;
    playNextLesson();
    // Otherwise the timer's remainder would pause the next playback, even days later.
    if (!store.getState().isPlaying) sleepTimer.set('off');
  });
  lifecycle.onDispose(stores.settings.subscribe(applyRate));
  lifecycle.onDispose(stores.progress.subscribe(applyRemotePosition));
  lifecycle.onDispose(catalog.courses.subscribe(syncWithCatalog));
  lifecycle.onDispose(stop);

  return {
    state: store,
    sleepTimer,
    openLesson,
    skipToNextLesson,
    play,
    stop,
    pause: controller.pause,
    seek: controller.seek,
    subscribeToAutoplay: autoplayTransitions.subscribe,
    skip: offsetSec => controller.seek(store.getState().positionSec + offsetSec),
    releaseLesson: lessonId => {
      if (isCurrentLesson(lessonId) && !store.getState().hasStarted) stop();
    },
    playLessonFrom: (lessonId, startSec) => openLesson(lessonId, { startSec, shouldPlay: true }),
    playEpisode: ({ id, title, audioUrl: url }) => {
      if (isCurrentItem(store.getState(), 'episode', id)) {
        reopenPausedItem();
      } else {
        const durationSec = podcast.progress.get(id)?.durationSec ?? 0;
        const item = { kind: 'episode', id, title, subtitle: 'Podcast', url, durationSec } as const;
        controller.open(item, getResumeSec(item));
        podcast.markSeen([id]);
      }
      controller.play();
    },
    setFullscreen: isFullscreen => store.setState({ isFullscreen }),
    isPlaying: () => store.getState().isPlaying,
    getLessonPositionSec: lessonId =>
      isCurrentLesson(lessonId)
        ? Math.floor(store.getState().positionSec)
        : (stores.progress.get(lessonId)?.positionSec ?? 0),
  };
};
