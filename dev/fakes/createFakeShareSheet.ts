import type { ShareSheet } from '../../src/types/imageExport';

export interface FakeShareSheet extends ShareSheet {
  sharedUris: string[];
}

export const createFakeShareSheet = (): FakeShareSheet => {
  const sharedUris: string[] = [];
  return { sharedUris, sharePng: async uri => void sharedUris.push(uri) };
};
