import type { ViewCapture } from '../../types/imageExport';

export const createViewCapture = (): ViewCapture => ({});
