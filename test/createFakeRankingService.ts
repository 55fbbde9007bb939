import { createEmitter } from '../src/utils/createEmitter';

/** `server` is the server's side. Requests are mocks, and fail while offline. */
export const createFakeRankingService = ({ network }) => {
  const server = { rowsByRunId: {}, isHidden: false };
  const scoreChanges = createEmitter();
  const flagChanges = createEmitter();
  const isOnline = () => network.connectionType !== 'none';

  const assertOnline = () => {
    if (!isOnline()) throw new Error('The client is offline');
  };

  const setHiddenFlag = isHidden => {
    server.isHidden = isHidden;
    flagChanges.emit();
  };

  return {
    server,
    fetchRows: jest.fn(async runId => {
      assertOnline();
      return (
        server.rowsByRunId[runId] ?? [{ displayName: 'Test User', activityScore: 0, isMe: true }]
      );
    }),
    saveHiddenFlag: jest.fn(async (_uid, isHidden) => {
      assertOnline();
      setHiddenFlag(isHidden);
    }),
    subscribeToScoreChanges: (runId, observer) => {
      const deliverChange = changedRunId => {
        if (changedRunId === runId && isOnline()) observer.onData();
      };
      deliverChange(runId);
      return scoreChanges.subscribe(deliverChange);
    },
    subscribeToHiddenFlag: (_uid, observer) => {
      const deliverFlag = () => {
        if (isOnline()) observer.onData(server.isHidden);
      };
      deliverFlag();
      return flagChanges.subscribe(deliverFlag);
    },
    /** Changes the flag as the website or another phone would. */
    setHiddenFlag,
    /** Replaces the rows of a run and tells its listeners. */
    publishRows: (runId, rows) => {
      server.rowsByRunId[runId] = rows;
      scoreChanges.emit(runId);
    },
  };
};
