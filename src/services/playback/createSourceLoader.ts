import type { AccountContext } from '../account/createAccountContext';
import type { DownloadQueue } from '../downloads/createDownloadQueue';
import { createWatchdog, type Watchdog } from './createWatchdog';
import { isFailureStatus, type PlaybackItem, type PlaybackStore } from './playbackState';

const LOAD_TIMEOUTS_MS = { local: 10_000, stream: 30_000 };
const MAX_RELOAD_COUNT = 1;
const AUTO_RESUME_WINDOW_MS = 5 * 60_000;

/** Loads the store's item at the store's position: the local file first, then the stream. */
export interface SourceLoader {
  /** Treats a timeout as a failure of the source. */
  watchdog: Watchdog;
  /** Undefined when the player holds no usable source of the item. */
  getSourceKind(): 'local' | 'stream' | undefined;
  /** `ignoresConnectivity` attempts the stream even when the OS reports no connection. */
  load(options?: { ignoresConnectivity: boolean }): void;
  /** Replaces the stream when the lesson was downloaded after it loaded. */
  preferLocalFile(): Promise<void>;
  handleFailure(): void;
  /** The source has proved to work, so a later failure gets a reload again. */
  resetReloadCount(): void;
  /** Keeps playback that a failure interrupted paused at the next reconnect. */
  cancelAutoResume(): void;
  unload(): void;
}

export const createSourceLoader = (
  { services: { player }, lifecycle }: AccountContext,
  store: PlaybackStore,
  downloads: DownloadQueue
): SourceLoader => {
  let sourceKind: ReturnType<SourceLoader['getSourceKind']>;
  let loadId = 0;
  let reloadCount = 0;
  let isLocalFileDamaged = false;
  let interruptedAt = -Infinity;

  const isOffline = (): boolean => lifecycle.connectivity.getState().connectionType === 'none';

  const releaseSource = (): number => {
    sourceKind = undefined;
    watchdog.cancel();
    return (loadId += 1);
  };

  const unload = (): void => {
    releaseSource();
    player.unload();
  };

  const showFailure = (): void => {
    unload();
    interruptedAt = store.getState().isPlaying ? Date.now() : -Infinity;
    store.setState({ status: isOffline() ? 'offline' : 'failed', isPlaying: false });
  };

  const findLocalUrl = async ({ kind, id }: PlaybackItem): Promise<string | undefined> =>
    kind === 'lesson' && !isLocalFileDamaged ? downloads.resolveLocalUrl(id) : undefined;

  const loadSource = async (ignoresConnectivity = false): Promise<void> => {
    const { item } = store.getState();
    if (!item) return;
    const currentLoadId = releaseSource();
    store.setState({ status: 'loading' });

    const localUrl = await findLocalUrl(item);
    if (currentLoadId !== loadId) return;
    if (!localUrl && isOffline() && !ignoresConnectivity) return showFailure();

    sourceKind = localUrl ? 'local' : 'stream';
    watchdog.start(LOAD_TIMEOUTS_MS[sourceKind]);
    const source = { url: localUrl ?? item.url.trim(), title: item.title, subtitle: item.subtitle };
    const { positionSec, isPlaying } = store.getState();
    player.load(source, positionSec, isPlaying);
  };

  const load: SourceLoader['load'] = options => {
    reloadCount = 0;
    isLocalFileDamaged = false;
    void loadSource(options?.ignoresConnectivity);
  };

  const preferLocalFile = async (): Promise<void> => {
    const { item } = store.getState();
    if (!item || sourceKind !== 'stream') return;
    const currentLoadId = loadId;
    if ((await findLocalUrl(item)) && currentLoadId === loadId) await loadSource();
  };

  const handleFailure = (): void => {
    const { item, status, isPlaying } = store.getState();
    if (!item) return;
    if (!isPlaying && status !== 'loading') {
      // During a pause a connection may expire, and iOS may release the decoder of an intact file.
      // The source loads again when playback resumes.
      unload();
      store.setState({ status: status === 'ended' ? status : 'ready' });
    } else if (sourceKind === 'local') {
      isLocalFileDamaged = true;
      downloads.reportDamagedFile(item.id);
      void loadSource();
    } else if (reloadCount < MAX_RELOAD_COUNT) {
      reloadCount += 1;
      void loadSource();
    } else {
      showFailure();
    }
  };

  const handleTimeout = (): void => {
    if (store.getState().status !== 'ready' || player.getIsPlaying()) return handleFailure();
    // The source is intact: a phone call blocked playback, or it was paused while it buffered.
    player.pause();
    store.setState({ isPlaying: false });
  };

  const watchdog = createWatchdog(handleTimeout);

  lifecycle.onReconnect(() => {
    if (!isFailureStatus(store.getState().status)) return;
    store.setState({ isPlaying: Date.now() - interruptedAt < AUTO_RESUME_WINDOW_MS });
    load();
  });

  return {
    watchdog,
    load,
    unload,
    preferLocalFile,
    handleFailure,
    getSourceKind: () => sourceKind,
    resetReloadCount: () => {
      reloadCount = 0;
    },
    cancelAutoResume: () => {
      interruptedAt = -Infinity;
    },
  };
};
