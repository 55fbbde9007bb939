import { createStore } from 'zustand/vanilla';
import type { LiveSession } from '../../domain/liveSession';
import type { SessionPeriod } from '../../domain/sessionPeriod';
import {
  closeSessionPeriod,
  continueSessionPeriod,
  getSessionPeriod,
} from '../../domain/sessionPeriod';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { AccountContext } from '../account/createAccountContext';

/** The period of the live session or, until the next launch, of the one that ended last. */
export const trackSessionPeriod = ({
  stores,
  lifecycle,
}: AccountContext): ReadonlyStore<SessionPeriod | null> => {
  const period = createStore<SessionPeriod | null>(() => null);

  const updatePeriod = (session: LiveSession | null): void => {
    const previous = period.getState();
    if (!previous) {
      period.setState(session && getSessionPeriod(session), true);
    } else if (session) {
      period.setState(continueSessionPeriod(previous, session, Date.now()), true);
    } else {
      period.setState(closeSessionPeriod(previous, Date.now()), true);
    }
  };

  updatePeriod(stores.liveSession.getState());
  lifecycle.onDispose(stores.liveSession.subscribe(updatePeriod));
  return period;
};
