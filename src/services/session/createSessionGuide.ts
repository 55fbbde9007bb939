import type { CoachingSession } from '../../domain/coachingSession';
import type { MethodPhase } from '../../domain/contentDocuments';
import { methodPhaseSchema } from '../../domain/contentDocuments';
import type { LiveSession, LiveTextField, SessionSetup } from '../../domain/liveSession';
import {
  createLiveSession,
  extendSession,
  goToPhase,
  pauseSession,
  resumeSession,
  toCoachingSession,
} from '../../domain/liveSession';
import type { ManualSession } from '../../domain/manualSession';
import { createManualSession } from '../../domain/manualSession';
import type { ReadonlyStore } from '../../store/createRecordStore';
import { createRecordId } from '../../utils/createRecordId';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import type { Catalog } from '../catalog/createCatalog';
import { createSessionClock } from './createSessionClock';

const METHOD_MAX_AGE_MS = 60 * 60 * 1000;

/** A change to the live session shows at once. If its write fails, it is retried from memory. */
export interface SessionGuide {
  /** The school's phases, in order. */
  method: CachedResource<MethodPhase>;
  now: ReadonlyStore<number>;
  /** Does nothing while a session is live. */
  startSession(setup: SessionSetup): Promise<void>;
  goToPhase(phaseIndex: number): void;
  pauseSession(): void;
  resumeSession(): void;
  /** Confirms that an overdue session is still going on. */
  extendSession(): void;
  saveText(field: LiveTextField, text: string): Promise<void>;
  /** Rejects when the record cannot be stored. The session then stays live, paused at its end. */
  endSession(endedAt?: number): Promise<void>;
  discardSession(): void;
  /** Rejects, and adds nothing, when the record cannot be stored. */
  addSession(session: ManualSession): Promise<void>;
}

export const createSessionGuide = (context: AccountContext, catalog: Catalog): SessionGuide => {
  const { lifecycle, services } = context;
  const { liveSession, coachingSessions } = context.stores;
  const clock = createSessionClock(context);
  const method = createCachedResource(context, {
    name: 'methodPhases',
    itemSchema: methodPhaseSchema,
    fetchItems: async () =>
      (await services.content.fetchMethodPhases()).sort((left, right) => left.order - right.order),
  });

  type Change = (session: LiveSession, now: number) => LiveSession;

  const storeChange = (change: Change): Promise<void> => {
    const now = clock.readTime();
    return liveSession.update(
      session => session && { ...change(session, now), lastInteractionAt: now, lastSeenAt: now }
    );
  };

  const applyChange = (change: Change): void =>
    runDetached('Storing the live session', storeChange(change));

  const clearLiveSession = (): void =>
    runDetached('Clearing the live session', liveSession.set(null));

  const insertRecord = (record: CoachingSession): Promise<void> =>
    coachingSessions.insert(record.id, record);

  /** A kill between the two writes of `endSession` leaves both the record and the live session. */
  const clearEndedSession = async (): Promise<void> => {
    if (!liveSession.getState()) return;
    await coachingSessions.load();
    const session = liveSession.getState();
    if (session && coachingSessions.get(session.id)) clearLiveSession();
  };

  catalog.onContentSync(() => void method.refresh(METHOD_MAX_AGE_MS));
  lifecycle.onStart(() => runDetached('Checking for an ended session', clearEndedSession()));

  return {
    method,
    now: clock.now,

    startSession: async setup => {
      await method.load();
      if (liveSession.getState()) return;
      const phases = method.getItems() ?? [];
      const session = createLiveSession(
        { ...setup, id: createRecordId() },
        phases,
        clock.readTime()
      );
      runDetached('Storing the live session', liveSession.set(session));
    },

    goToPhase: phaseIndex => {
      services.haptics.playLightImpact();
      applyChange((session, now) => goToPhase(session, phaseIndex, now));
    },
    pauseSession: () => applyChange(pauseSession),
    resumeSession: () => applyChange(resumeSession),
    extendSession: () => applyChange(extendSession),
    saveText: (field, text) => storeChange(session => ({ ...session, [field]: text })),

    endSession: async endedAt => {
      applyChange((session, now) => pauseSession(session, Math.min(endedAt ?? now, now)));
      const session = liveSession.getState();
      if (!session) return;
      // The live session is the only copy until the record is stored, so it is cleared last.
      await insertRecord(toCoachingSession(session));
      clearLiveSession();
    },

    discardSession: clearLiveSession,
    addSession: async session =>
      insertRecord(createManualSession(createRecordId(), session, Date.now())),
  };
};
