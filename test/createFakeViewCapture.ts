import type { ViewCapture } from '../src/types/imageExport';

export const createFakeViewCapture = (): ViewCapture => ({});
