import { z } from 'zod/v3';
import type { ConnectionType } from '../types/device';
import { sumBy } from '../utils/sumBy';

const byteCountSchema = z.number().int().nonnegative();

export const downloadSchema = z.object({
  state: z.enum(['queued', 'downloading', 'waitingNetwork', 'done', 'failed']),
  /** Lower indexes start first. */
  queueIndex: z.number().int(),
  /** As of the last change of state; progress in between is not stored. */
  bytesDone: byteCountSchema,
  /** 0 while the size is unknown. */
  bytesTotal: byteCountSchema,
  waitReason: z.enum(['offline', 'cellular', 'unknownConnection', 'serverUnreachable']).optional(),
  failure: z.enum(['noSpace', 'refused', 'invalidContent', 'damaged', 'unexpected']).optional(),
  /** The one connection type besides Wi-Fi that the user allowed for this download. */
  allowedConnectionType: z.enum(['cellular', 'other']).optional(),
});

export type Download = z.infer<typeof downloadSchema>;
type DownloadState = Download['state'];
export type WaitReason = NonNullable<Download['waitReason']>;
export type DownloadFailure = NonNullable<Download['failure']>;

/** The combined state of one or more lessons. `none` means that some have no download. */
export interface DownloadSummary extends Pick<
  Download,
  'waitReason' | 'failure' | 'bytesDone' | 'bytesTotal'
> {
  state: DownloadState | 'none';
  doneCount: number;
  /** The lessons without a download. */
  missingCount: number;
}

const SUMMARY_PRECEDENCE: DownloadState[] = ['downloading', 'waitingNetwork', 'queued', 'failed'];

export const isPending = ({ state }: Pick<DownloadSummary, 'state'>): boolean =>
  state === 'queued' || state === 'downloading' || state === 'waitingNetwork';

/** Undefined when the connection permits the download. */
export const getWaitReason = (
  connectionType: ConnectionType,
  wifiOnly: boolean,
  allowedConnectionType?: ConnectionType
): WaitReason | undefined => {
  if (connectionType === 'none') return 'offline';
  if (!wifiOnly || connectionType === 'wifi' || connectionType === allowedConnectionType) {
    return undefined;
  }
  return connectionType === 'cellular' ? 'cellular' : 'unknownConnection';
};

/** `downloads` has one entry per lesson, undefined for a lesson without a download. */
export const summarizeDownloads = (downloads: (Download | undefined)[]): DownloadSummary => {
  const existing = downloads.filter(download => download !== undefined);
  const doneCount = existing.filter(({ state }) => state === 'done').length;
  const missingCount = downloads.length - existing.length;
  const representative = SUMMARY_PRECEDENCE.map(state =>
    existing.find(download => download.state === state)
  ).find(download => download !== undefined);

  return {
    state: missingCount > 0 ? 'none' : (representative?.state ?? 'done'),
    waitReason: representative?.waitReason,
    failure: representative?.failure,
    bytesDone: sumBy(existing, download => download.bytesDone),
    bytesTotal: sumBy(existing, download => download.bytesTotal),
    doneCount,
    missingCount,
  };
};

/** A whole percentage. While a size is unknown, each download has the same weight. */
export const getPercentDone = (downloads: Download[]): number => {
  if (downloads.length === 0) return 0;
  const areSizesKnown = downloads.every(({ state, bytesTotal }) => state === 'done' || bytesTotal);
  const getWeight = ({ bytesTotal }: Download): number => (areSizesKnown && bytesTotal) || 1;
  const getWeightDone = (download: Download): number =>
    download.state === 'done'
      ? getWeight(download)
      : (getWeight(download) * download.bytesDone) / (download.bytesTotal || Infinity);
  return Math.floor((100 * sumBy(downloads, getWeightDone)) / sumBy(downloads, getWeight));
};
