import { splitAtMidnight } from '../../domain/studyDay';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';

const IDLE_TIMEOUT_MS = 2 * 60_000;
const READING_TICK_MS = 5_000;
/** A longer gap between two events is a suspension or a clock change, and is not counted. */
const MAX_EVENT_GAP_MS = 15_000;
const SAVE_INTERVAL_MS = 30_000;

export interface StudyTracker {
  /** Called when a lesson starts or stops playing, and on each of its time updates. */
  reportPlayback(isPlaying: boolean): void;
  /** Called when the Lesson screen gains or loses focus. */
  setLessonScreenOpen(isOpen: boolean): void;
  /** Called on each touch of the Lesson screen. */
  reportTouch(): void;
}

/**
 * Counts the time between events. Playback supplies its own events, also in the background, where
 * Android runs no timers. A timer supplies them only for reading, which needs the foreground.
 */
export const createStudyTracker = ({
  services,
  stores,
  lifecycle,
}: AccountContext): StudyTracker => {
  const unsavedMsByDate = new Map<string, number>();
  let isPlaying = false;
  let isScreenOpen = false;
  let isInForeground = services.appState.getActivity() !== 'background';
  // A duration instead of a deadline, so that setting the clock back cannot extend it.
  let remainingReadingMs = 0;
  let lastEventAt = Date.now();
  let countedSinceSaveMs = 0;
  let readingTimer: ReturnType<typeof setInterval> | undefined;

  const isReading = (): boolean => isScreenOpen && isInForeground && remainingReadingMs > 0;

  const saveStudyTime = (): void => {
    countedSinceSaveMs = 0;
    if (unsavedMsByDate.size === 0) return;
    // The updater runs only after a successful read, so a failed read keeps the time unsaved.
    const saving = stores.studyDays.updateAll([...unsavedMsByDate.keys()], (previous, dateKey) => {
      const unsavedMs = unsavedMsByDate.get(dateKey) ?? 0;
      if (unsavedMs < 1000) return previous;
      unsavedMsByDate.set(dateKey, unsavedMs % 1000);
      return { studiedSec: (previous?.studiedSec ?? 0) + Math.floor(unsavedMs / 1000) };
    });
    runDetached('Saving study time', saving);
  };

  const getStudiedMs = (elapsedMs: number): number => {
    if (elapsedMs > MAX_EVENT_GAP_MS) return 0;
    if (isPlaying) return elapsedMs;
    return isReading() ? Math.min(elapsedMs, remainingReadingMs) : 0;
  };

  const countElapsedTime = (): void => {
    const now = Date.now();
    const elapsedMs = Math.max(0, now - lastEventAt);
    const studiedMs = getStudiedMs(elapsedMs);
    for (const [dateKey, durationMs] of splitAtMidnight(lastEventAt, lastEventAt + studiedMs)) {
      unsavedMsByDate.set(dateKey, (unsavedMsByDate.get(dateKey) ?? 0) + durationMs);
    }
    countedSinceSaveMs += studiedMs;
    remainingReadingMs = Math.max(0, remainingReadingMs - elapsedMs);
    lastEventAt = now;
  };

  const updateReadingTimer = (): void => {
    if (isReading()) {
      readingTimer ??= setInterval(() => handleEvent(), READING_TICK_MS);
    } else {
      clearInterval(readingTimer);
      readingTimer = undefined;
    }
  };

  /** Counts the time up to now under the old state, then applies `changeState`. */
  const handleEvent = (changeState?: () => void): void => {
    const wasPlaying = isPlaying;
    const wasReading = isReading();
    countElapsedTime();
    changeState?.();
    updateReadingTimer();
    const hasStopped = (wasPlaying && !isPlaying) || (wasReading && !isReading());
    if (hasStopped || countedSinceSaveMs >= SAVE_INTERVAL_MS) saveStudyTime();
  };

  lifecycle.onForeground(() => handleEvent(() => (isInForeground = true)));
  lifecycle.onBackground(() => {
    handleEvent(() => (isInForeground = false));
    saveStudyTime();
  });
  lifecycle.onDispose(() =>
    handleEvent(() => {
      isPlaying = false;
      isScreenOpen = false;
    })
  );

  return {
    reportPlayback: isNowPlaying => handleEvent(() => (isPlaying = isNowPlaying)),
    setLessonScreenOpen: isOpen =>
      handleEvent(() => {
        isScreenOpen = isOpen;
        // The tap that opened the screen is its first touch.
        remainingReadingMs = IDLE_TIMEOUT_MS;
      }),
    reportTouch: () => handleEvent(() => (remainingReadingMs = IDLE_TIMEOUT_MS)),
  };
};
