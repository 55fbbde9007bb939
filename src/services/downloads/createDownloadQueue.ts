import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type DownloadQueue = {
  isDownloading(): boolean;
  /** The URL of the lesson's verified local video, or undefined when there is none. */
  resolveLocalUrl(lessonId: string): Promise<string | undefined>;
  /** The player could not play the local video. */
  reportBrokenFile(lessonId: string): void;
  /** The local copy of an image in the lesson's text, or undefined when there is none. */
  resolveImageUrl(lessonId: string, imageUrl: string): Promise<string | undefined>;
  countDownloads(): Promise<number>;
};

export const createDownloadQueue = (
  _context: AccountContext,
  _catalog: Catalog
): DownloadQueue => ({
  isDownloading: () => false,
  resolveLocalUrl: async () => undefined,
  reportBrokenFile: () => {},
  resolveImageUrl: async () => undefined,
  countDownloads: async () => 0,
});
