const REWIND_AFTER_MS = 24 * 60 * 60_000;
const REWIND_SEC = 5;
const END_MARGIN_SEC = 5;
const COMPLETION_FRACTION = 0.9;
const MIN_PLAYED_SINCE_SEEK_SEC = 5;
const MAX_DRIFT_SEC = 2;

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
export const SKIP_SEC = 15;

export interface SavedPosition {
  positionSec: number;
  updatedAt: number;
}

/** A `durationSec` of 0 means unknown. */
export const isNearEnd = (positionSec: number, durationSec: number): boolean =>
  durationSec > 0 && positionSec >= durationSec - END_MARGIN_SEC;

export const needsRewind = ({ updatedAt }: SavedPosition, now: number): boolean =>
  now - updatedAt > REWIND_AFTER_MS;

export const getResumePositionSec = (
  saved: SavedPosition | undefined,
  durationSec: number,
  now: number
): number => {
  if (!saved || isNearEnd(saved.positionSec, durationSec)) return 0;
  return Math.max(0, saved.positionSec - (needsRewind(saved, now) ? REWIND_SEC : 0));
};

/** A position past the published duration disproves it, so the duration is unknown (0). */
export const getKnownDurationSec = (publishedSec: number, positionSec = 0): number =>
  positionSec > publishedSec + END_MARGIN_SEC ? 0 : publishedSec;

/** The resume position of media that has not loaded, so that only `publishedSec` is known. */
export const getStartPositionSec = (
  saved: SavedPosition | undefined,
  publishedSec: number,
  now: number
): number =>
  getResumePositionSec(saved, getKnownDurationSec(publishedSec, saved?.positionSec), now);

/** Stays 1 s before the end, because a seek to the end itself ends even a paused player. */
export const clampPositionSec = (positionSec: number, durationSec: number): number =>
  Math.max(0, durationSec > 0 ? Math.min(positionSec, durationSec - 1) : positionSec);

export const hasReachedCompletion = (
  positionSec: number,
  durationSec: number,
  playedSinceSeekSec: number
): boolean =>
  durationSec > 0 &&
  positionSec >= durationSec * COMPLETION_FRACTION &&
  playedSinceSeekSec >= MIN_PLAYED_SINCE_SEEK_SEC;

/** Lock-screen seeks bypass JS, and show only as a change that playback cannot explain. */
export const isPositionJump = (changeSec: number, expectedChangeSec: number): boolean =>
  changeSec < -MAX_DRIFT_SEC || changeSec > expectedChangeSec + MAX_DRIFT_SEC;
