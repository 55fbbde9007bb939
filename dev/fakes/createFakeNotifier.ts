import type { Notifier } from '../../src/types/notifier';

export const createFakeNotifier = (): Notifier => ({ cancelAll: async () => {} });
