import type { StoreApi } from 'zustand/vanilla';

export interface PlaybackItem {
  kind: 'lesson' | 'episode';
  id: string;
  title: string;
  subtitle: string;
  url: string;
  /** The expected duration, or 0 when it is unknown. */
  durationSec: number;
}

type PlaybackStatus = 'loading' | 'ready' | 'buffering' | 'ended' | 'offline' | 'failed';

export interface PlaybackState {
  item: PlaybackItem | undefined;
  status: PlaybackStatus;
  /** The user's intent: it stays true while the source loads or buffers. */
  isPlaying: boolean;
  /** False for a lesson that was opened and never played. */
  hasStarted: boolean;
  isFullscreen: boolean;
  positionSec: number;
  durationSec: number;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export const EMPTY_PLAYBACK_STATE: PlaybackState = {
  item: undefined,
  status: 'ready',
  isPlaying: false,
  hasStarted: false,
  isFullscreen: false,
  positionSec: 0,
  durationSec: 0,
};

export const isCurrentItem = (
  { item }: PlaybackState,
  kind: PlaybackItem['kind'],
  id: string | undefined
): boolean => item?.kind === kind && item.id === id;

export const isWaitingForMedia = ({ status, isPlaying }: PlaybackState): boolean =>
  isPlaying && (status === 'loading' || status === 'buffering');

export const isFailureStatus = (status: PlaybackStatus): status is 'offline' | 'failed' =>
  status === 'offline' || status === 'failed';
