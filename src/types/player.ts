import type { ComponentType } from 'react';
import type { Unsubscribe } from './device';

export interface PlayerSource {
  url: string;
  /** `title` and `subtitle` appear on the lock screen. */
  title: string;
  subtitle: string;
}

/** `playing` and `paused` also report lock-screen commands and audio interruptions. */
export type PlayerEvent =
  | { type: 'loaded'; durationSec: number }
  | { type: 'playing' | 'paused' | 'buffering' | 'buffered' | 'ended' | 'failed' }
  /** Headphones were disconnected, and the player would continue on the speaker. */
  | { type: 'outputDisconnected' }
  /** Needs no JS timer. `positionSec` is undefined while the source loads or a seek is pending. */
  | { type: 'timeUpdate'; positionSec: number | undefined };

export interface MediaPlayer {
  /** Fills its parent with the video. Android draws only into the view that was mounted last. */
  View: ComponentType;
  /**
   * Replaces the source at `startSec`, and ends in a `loaded` or `failed` event. The player stays
   * paused unless `willPlay` is set, which announces a call of `play` on `loaded`.
   */
  load(source: PlayerSource, startSec: number, willPlay: boolean): void;
  unload(): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Keeps the pitch, and never starts a paused player. */
  setRate(rate: number): void;
  /** Undefined while the source loads or a seek is pending. */
  getPositionSec(): number | undefined;
  /** False while it buffers, and when the OS refused to start playback. */
  getIsPlaying(): boolean;
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
}

export interface OrientationLock {
  lock(orientation: 'portrait' | 'landscape'): Promise<void>;
}

export interface ScreenReaderMonitor {
  isEnabled(): Promise<boolean>;
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
}
