import { getAccountDirectory } from '../../src/domain/mediaFile';
import type { MediaFiles } from '../../src/types/mediaStore';
import { applyServerFaults, type MediaFaults, type MediaSimulation } from './mediaSimulation';
import { startSimulatedTransfer } from './startSimulatedTransfer';

const AVAILABLE_BYTES = 24_600_000_000;
const PRESERVED_HEADER_BYTES = 8;

/** `scramble` keeps the size and the MP4 header, so that only the player notices. */
export type VideoDamage = 'delete' | 'truncate' | 'scramble';

export interface SimulatedMediaFiles extends MediaFiles {
  faults: MediaFaults;
  disk: MediaSimulation['disk'];
  /** Damages every downloaded video, and resolves to their number. */
  damageVideos(damage: VideoDamage): Promise<number>;
}

/** The fake under the app's `MediaStore`, for the browser preview and the unit tests. */
export const createSimulatedMediaFiles = (
  environment: Omit<MediaSimulation, 'faults'>
): SimulatedMediaFiles => {
  const { disk } = environment;
  const faults: MediaFaults = {
    platform: 'android',
    isDiskFull: false,
    serverFault: 'none',
    stallFraction: undefined,
  };
  const simulation = { ...environment, faults };

  const readFile = async (path: string): Promise<Uint8Array<ArrayBuffer>> => {
    const bytes = await disk.read(path);
    if (!bytes) throw new Error(`File "${path}" does not exist`);
    return bytes;
  };

  const deleteDirectory = async (directory: string): Promise<void> =>
    disk.remove((await disk.listPaths()).filter(path => path.startsWith(`${directory}/`)));

  const damageVideo = async (path: string, damage: VideoDamage): Promise<void> => {
    const bytes = (await readFile(path)).slice();
    if (damage === 'delete') await disk.remove([path]);
    else if (damage === 'truncate') await disk.write(path, bytes.slice(0, bytes.length / 2));
    else await disk.write(path, bytes.fill(0xff, PRESERVED_HEADER_BYTES));
  };

  return {
    faults,
    disk,
    get resumeSource() {
      return faults.platform === 'android' ? 'partialFile' : 'resumeData';
    },
    fetchHeaders: applyServerFaults(simulation).fetchHeaders,
    startTransfer: request => startSimulatedTransfer(simulation, request),
    getSize: async path => (await disk.read(path))?.length,
    readFirstBytes: async (path, byteCount) => (await readFile(path)).slice(0, byteCount),
    getUrl: disk.getUrl,
    getAvailableBytes: () => (faults.isDiskFull ? 0 : AVAILABLE_BYTES),
    deleteDirectory,
    deleteAccountFiles: uid => deleteDirectory(getAccountDirectory(uid)),
    moveFile: async (sourcePath, destinationPath) => {
      await disk.write(destinationPath, await readFile(sourcePath));
      await disk.remove([sourcePath]);
    },
    damageVideos: async damage => {
      const paths = (await disk.listPaths()).filter(path => path.endsWith('/video.mp4'));
      await Promise.all(paths.map(path => damageVideo(path, damage)));
      return paths.length;
    },
  };
};
