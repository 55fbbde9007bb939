import { useStore } from 'zustand';
import type { PlaybackState } from '../services/playback/playbackState';
import { useAccount } from './useAccount';

/** The state changes twice a second during playback, so select only what the component shows. */
export const usePlayback = <Selection>(selector: (state: PlaybackState) => Selection): Selection =>
  useStore(useAccount().playback.state, selector);
