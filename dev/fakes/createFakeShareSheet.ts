import type { ShareSheet } from '../../src/types/imageExport';

export const createFakeShareSheet = (): ShareSheet => ({});
