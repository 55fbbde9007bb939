import { logWarning } from './logWarning';

/** Lets `task` run without awaiting it, and logs a rejection under `taskName`. */
export const runDetached = (taskName: string, task: Promise<unknown>): void => {
  task.catch((error: unknown) => logWarning(`${taskName} failed`, error));
};
