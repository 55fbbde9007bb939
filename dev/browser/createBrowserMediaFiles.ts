import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { fetchMediaHeaders } from '../../src/services/device/fetchMediaHeaders';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { SimulatedMediaFiles } from '../fakes/createSimulatedMediaFiles';
import { createSimulatedMediaFiles } from '../fakes/createSimulatedMediaFiles';
import type { SimulatedDisk, SimulatedServer } from '../fakes/mediaSimulation';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
};

const createIndexedDbDisk = (): SimulatedDisk => {
  const store = createStore('waymark-media', 'files');
  const objectUrls = new Map<string, string>();
  const read: SimulatedDisk['read'] = path => get(path, store);

  return {
    read,
    listPaths: () => keys<string>(store),
    write: (path, bytes) => {
      objectUrls.delete(path);
      return set(path, bytes, store);
    },
    remove: paths => delMany(paths, store),
    getUrl: async path => {
      const type = MIME_TYPES_BY_EXTENSION[path.slice(path.lastIndexOf('.') + 1)];
      const url =
        objectUrls.get(path) ?? URL.createObjectURL(new Blob([(await read(path)) ?? ''], { type }));
      objectUrls.set(path, url);
      return url;
    },
  };
};

const mediaServer: SimulatedServer = {
  fetchHeaders: fetchMediaHeaders,
  fetchRange: async (url, start, end) => {
    const headers = { Range: `bytes=${start}-${end - 1}` };
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

/** Fetches from the media server into IndexedDB. A new tab stands in for the system viewer. */
export const createBrowserMediaFiles = (device: FakeDevice): SimulatedMediaFiles => {
  device.fileViewer.onOpen = fileUrl => void window.open(fileUrl);
  return createSimulatedMediaFiles({ device, disk: createIndexedDbDisk(), server: mediaServer });
};
