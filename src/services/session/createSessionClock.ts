import { createStore } from 'zustand/vanilla';
import type { LiveSession } from '../../domain/liveSession';
import { getPhaseRemainingSec, isSessionOverdue, shiftTimestamps } from '../../domain/liveSession';
import type { ReadonlyStore } from '../../store/createRecordStore';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';

const KEEP_AWAKE_TAG = 'liveSession';
const TICK_INTERVAL_MS = 1000;

interface SessionClock {
  /** The time at which timers are drawn. It changes each second while a session runs. */
  now: ReadonlyStore<number>;
  /** Reads the system clock, and first shifts the live session if that clock moved back. */
  readTime(): number;
}

/** Drives what follows the live session on every screen: ticks, the haptic and keep-awake. */
export const createSessionClock = ({
  stores: { liveSession },
  services: { haptics, keepAwake },
  lifecycle,
}: AccountContext): SessionClock => {
  const now = createStore(() => Date.now());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isKeepAwakeActive = false;

  const storeSession = (session: LiveSession, lastSeenAt: number): void =>
    runDetached('Storing the live session', liveSession.set({ ...session, lastSeenAt }));

  const readTime = (): number => {
    const session = liveSession.getState();
    const previousTime = now.getState();
    const time = Date.now();
    now.setState(time);
    if (!session) return time;

    const offsetMs = time - Math.max(previousTime, session.lastSeenAt);
    if (offsetMs < 0) {
      storeSession(shiftTimestamps(session, offsetMs), time);
    } else if (
      getPhaseRemainingSec(session, previousTime) > 0 &&
      getPhaseRemainingSec(session, time) <= 0
    ) {
      haptics.playSuccess();
    }
    return time;
  };

  const setKeepAwake = (isActive: boolean): void => {
    if (isActive === isKeepAwakeActive) return;
    isKeepAwakeActive = isActive;
    runDetached(
      'Keep-awake change',
      isActive ? keepAwake.activate(KEEP_AWAKE_TAG) : keepAwake.deactivate(KEEP_AWAKE_TAG)
    );
  };

  const scheduleTick = (): void => {
    clearTimeout(timer);
    const session = liveSession.getState();
    if (!session || session.isPaused) return setKeepAwake(false);

    setKeepAwake(!isSessionOverdue(session, now.getState()));
    // Ticks fall on the session's own whole seconds, so that no displayed second is skipped.
    const segmentMs = Math.max(0, now.getState() - session.segmentStartedAt);
    timer = setTimeout(handleTick, TICK_INTERVAL_MS - (segmentMs % TICK_INTERVAL_MS));
  };

  const handleTick = (): void => {
    readTime();
    scheduleTick();
  };

  const unsubscribe = liveSession.subscribe(scheduleTick);
  lifecycle.onForeground(handleTick);
  lifecycle.onBackground(() => {
    const time = readTime();
    const session = liveSession.getState();
    if (session) storeSession(session, time);
  });
  lifecycle.onDispose(() => {
    unsubscribe();
    clearTimeout(timer);
    setKeepAwake(false);
  });
  handleTick();

  return { now, readTime };
};
