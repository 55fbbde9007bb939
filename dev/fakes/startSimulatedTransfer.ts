import type { Transfer, TransferRequest } from '../../src/types/mediaStore';
import { applyServerFaults, type MediaSimulation } from './mediaSimulation';

/** A video takes 20 chunks and 5 seconds, slow enough to watch and to interrupt. */
const CHUNK_INTERVAL_MS = 250;
const MAX_CHUNK_COUNT = 20;
const MIN_CHUNK_BYTES = 36_000;

const waitForNextChunk = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, CHUNK_INTERVAL_MS));

const appendBytes = (bytes: Uint8Array, chunk: Uint8Array): Uint8Array<ArrayBuffer> => {
  const joined = new Uint8Array(bytes.length + chunk.length);
  joined.set(bytes);
  joined.set(chunk, bytes.length);
  return joined;
};

/**
 * Android writes to the destination, resumes from a byte offset and rejects on a network drop.
 * iOS holds the bytes elsewhere and keeps them only on a pause; there a background transfer
 * waits silently through a drop, and a foreground one fails when the app is suspended.
 */
export const startSimulatedTransfer = (
  simulation: MediaSimulation,
  { url, path, resumeData, allowsBackground, onProgress }: TransferRequest
): Transfer => {
  const { device, disk, faults } = simulation;
  const server = applyServerFaults(simulation);
  const isAndroid = faults.platform === 'android';
  let bytes = new Uint8Array();
  let isStopped = false;

  const restoreBytes = async (data: string): Promise<Uint8Array<ArrayBuffer>> => {
    const storedBytes = await disk.read(isAndroid ? path : data);
    if (isAndroid) {
      // An offset beyond the partial file pads it with zeros.
      const resizedBytes = new Uint8Array(Number(data));
      resizedBytes.set(storedBytes?.subarray(0, resizedBytes.length) ?? []);
      return resizedBytes;
    }
    if (!storedBytes) throw new Error('The resume data is invalid');
    await disk.remove([data]);
    return storedBytes;
  };

  const receiveChunk = async (sizeBytes: number): Promise<void> => {
    const chunkBytes = Math.max(Math.ceil(sizeBytes / MAX_CHUNK_COUNT), MIN_CHUNK_BYTES);
    const isOffline = device.network.connectionType === 'none';
    const isStalled = bytes.length >= (faults.stallFraction ?? 1) * sizeBytes;
    if (!isAndroid && allowsBackground && isOffline) return;
    if (!isAndroid && !allowsBackground && device.appState.getActivity() === 'background') {
      throw new Error('The network connection was lost');
    }
    if (faults.isDiskFull) throw new Error('No space left on device');
    if (isStalled && !isOffline && faults.serverFault === 'none') return;

    const end = Math.min(bytes.length + chunkBytes, sizeBytes);
    const chunk = await server.fetchRange(url, bytes.length, end);
    if (isStopped) return;
    bytes = appendBytes(bytes, chunk);
    if (isAndroid) await disk.write(path, bytes);
    onProgress(bytes.length);
  };

  const receiveFile = async (): Promise<void> => {
    if (resumeData) bytes = await restoreBytes(resumeData);
    const { status, sizeBytes = 0 } = await server.fetchHeaders(url);
    if (status >= 300) throw new Error(`HTTP ${status}`);
    if (bytes.length >= sizeBytes) throw new Error('HTTP 416');
    while (bytes.length < sizeBytes) {
      await waitForNextChunk();
      if (isStopped) return;
      await receiveChunk(sizeBytes);
    }
    if (!isAndroid) await disk.write(path, bytes);
  };

  return {
    completion: receiveFile(),
    cancel: () => void (isStopped = true),
    pause: async () => {
      isStopped = true;
      if (isAndroid) return String(bytes.length);
      if (bytes.length === 0) return undefined;
      const temporaryPath = `${path}.resume`;
      await disk.write(temporaryPath, bytes);
      return temporaryPath;
    },
  };
};
