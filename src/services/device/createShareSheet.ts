import type { ShareSheet } from '../../types/imageExport';

export const createShareSheet = (): ShareSheet => ({});
