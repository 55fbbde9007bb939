import type { MediaHeaders } from '../../types/mediaStore';
import { withTimeout } from '../../utils/withTimeout';

const RESPONSE_TIMEOUT_MS = 15_000;
const PARTIAL_CONTENT = 206;

/** With compression, the stated size would differ from the size of the saved file. */
export const UNCOMPRESSED_HEADERS = { 'Accept-Encoding': 'identity' };

/** Requests one byte, because a URL that is signed for GET refuses HEAD. */
export const fetchMediaHeaders = async (url: string): Promise<MediaHeaders> => {
  const controller = new AbortController();
  try {
    const request = fetch(url, {
      headers: { ...UNCOMPRESSED_HEADERS, Range: 'bytes=0-0', 'Cache-Control': 'no-cache' },
      signal: controller.signal,
    });
    const { status, headers } = await withTimeout(request, RESPONSE_TIMEOUT_MS);
    const sizeText =
      status === PARTIAL_CONTENT
        ? headers.get('Content-Range')?.split('/')[1]
        : headers.get('Content-Length');
    return {
      status,
      contentType: headers.get('Content-Type') ?? undefined,
      sizeBytes: Number(sizeText) || undefined,
      version: headers.get('ETag') ?? headers.get('Last-Modified') ?? undefined,
    };
  } finally {
    // A server that ignores Range would otherwise send the whole file.
    controller.abort();
  }
};
