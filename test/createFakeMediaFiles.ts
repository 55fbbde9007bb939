import { createSimulatedMediaFiles } from '../dev/fakes/createSimulatedMediaFiles';

export const VIDEO_BYTES = 1_000_000;
export const SMALL_FILE_BYTES = 20_000;

/** Each seed gives other bytes, so that a file spliced from two sources equals neither. */
export const buildMediaBytes = (sizeBytes: number, seed = 1) => {
  const bytes = new Uint8Array(sizeBytes).fill(seed);
  bytes.set(new TextEncoder().encode('ftyp'), 4);
  return bytes;
};

/** Serves every URL: a `.mp4` as 1 MB and anything else as 20 KB, unless `publish` says otherwise. */
const createMediaServer = () => {
  const responses = new Map();
  const publish = (url: string, overrides = {}) => {
    const bytes = buildMediaBytes(url.endsWith('.mp4') ? VIDEO_BYTES : SMALL_FILE_BYTES);
    responses.set(url, { status: 200, version: 'v1', bytes, ...overrides });
    return responses.get(url);
  };
  const getResponse = url => responses.get(url) ?? publish(url);

  const server = {
    publish,
    sentByteCount: 0,
    fetchHeaders: async url => {
      const { bytes, ...headers } = getResponse(url);
      return { sizeBytes: bytes.length, ...headers };
    },
    fetchRange: async (url, start, end) => {
      server.sentByteCount += end - start;
      return getResponse(url).bytes.subarray(start, end);
    },
  };
  return server;
};

/** A video arrives in 5 s: 5 % every 250 ms. */
export const createFakeMediaFiles = device => {
  const files = new Map();
  const server = createMediaServer();
  const disk = {
    listPaths: async () => [...files.keys()],
    read: async path => files.get(path),
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async paths => paths.forEach(path => files.delete(path)),
    getUrl: async path => `file:///documents/${path}`,
  };
  return Object.assign(createSimulatedMediaFiles({ device, disk, server }), { server });
};
