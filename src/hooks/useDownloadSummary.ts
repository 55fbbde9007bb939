import { useShallow } from 'zustand/react/shallow';
import type { DownloadSummary } from '../domain/download';
import { summarizeDownloads } from '../domain/download';
import { useAccount } from './useAccount';
import { useRecordStore } from './useRecordStore';

/** Changes with the downloads' states, and not with their progress. */
export const useDownloadSummary = (lessonIds: string[]): DownloadSummary =>
  useRecordStore(
    useAccount().downloads.records,
    useShallow(({ records }) => summarizeDownloads(lessonIds.map(id => records.get(id))))
  );
