import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { PlayerController } from './createPlayerController';

/** A number is a length in minutes. */
export type SleepTimerSetting = 'off' | 'endOfItem' | number;

export interface SleepTimerState {
  setting: SleepTimerSetting;
  remainingSec: number;
}

export interface SleepTimer {
  state: ReadonlyStore<SleepTimerState>;
  set(setting: SleepTimerSetting): void;
}

/** Counts time played, from player events: Android runs no JS timer with the screen locked. */
export const createSleepTimer = (controller: PlayerController): SleepTimer => {
  const state = createStore<SleepTimerState>(() => ({ setting: 'off', remainingSec: 0 }));

  const set = (setting: SleepTimerSetting): void =>
    state.setState({ setting, remainingSec: typeof setting === 'number' ? setting * 60 : 0 });

  controller.subscribe(event => {
    if (event.type !== 'advanced' || typeof state.getState().setting !== 'number') return;
    const remainingSec = state.getState().remainingSec - event.elapsedSec;
    if (remainingSec > 0) return state.setState({ remainingSec });
    set('off');
    controller.pause();
  });

  return { state, set };
};
