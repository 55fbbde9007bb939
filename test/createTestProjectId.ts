import { randomUUID } from 'node:crypto';

/** The emulators keep separate data per project id, so tests leave the demo school untouched. */
export const createTestProjectId = () => `demo-test-${randomUUID().slice(0, 8)}`;
