import type { MediaHeaders } from '../../src/types/mediaStore';
import type { FakeDevice } from './createFakeDevice';

export interface SimulatedDisk {
  listPaths(): Promise<string[]>;
  read(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(paths: string[]): Promise<void>;
  getUrl(path: string): Promise<string>;
}

export interface SimulatedServer {
  fetchHeaders(url: string): Promise<MediaHeaders>;
  /** Returns the bytes from `start` up to, but not including, `end`. */
  fetchRange(url: string, start: number, end: number): Promise<Uint8Array>;
}

export interface MediaFaults {
  platform: 'android' | 'ios';
  isDiskFull: boolean;
  /** What answers in the media server's place while the phone still reports a connection. */
  serverFault: 'none' | 'unreachable' | 'captivePortal' | 'forbidden';
  /** A video's transfer makes no progress beyond this fraction while it is set. */
  stallFraction: number | undefined;
}

export interface MediaSimulation {
  device: Pick<FakeDevice, 'network' | 'appState'>;
  disk: SimulatedDisk;
  server: SimulatedServer;
  faults: MediaFaults;
}

const PORTAL_PAGE = new TextEncoder().encode('<html>Sign in to this network'.padEnd(2048));

/** The server as the phone sees it through its connection and the active fault. */
export const applyServerFaults = ({ device, server, faults }: MediaSimulation): SimulatedServer => {
  const assertReachable = (): void => {
    if (device.network.connectionType === 'none' || faults.serverFault === 'unreachable') {
      throw new Error('The network connection was lost');
    }
  };

  return {
    fetchHeaders: async url => {
      assertReachable();
      if (faults.serverFault === 'none') return server.fetchHeaders(url);
      const status = faults.serverFault === 'forbidden' ? 403 : 200;
      return {
        status,
        contentType: 'text/html',
        sizeBytes: PORTAL_PAGE.length,
        version: undefined,
      };
    },
    fetchRange: async (url, start, end) => {
      assertReachable();
      if (faults.serverFault === 'none') return server.fetchRange(url, start, end);
      if (start > 0) throw new Error('The connection was reset');
      return PORTAL_PAGE;
    },
  };
};
