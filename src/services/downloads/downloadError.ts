import type { DownloadFailure } from '../../domain/download';

/** An `interrupted` download is retried automatically; a `cancelled` one was stopped by the app. */
export type DownloadErrorReason = DownloadFailure | 'interrupted' | 'cancelled';

export class DownloadError extends Error {
  constructor(
    readonly reason: DownloadErrorReason,
    message: string
  ) {
    super(message);
  }
}

export const getErrorReason = (error: unknown): DownloadErrorReason =>
  error instanceof DownloadError ? error.reason : 'unexpected';
