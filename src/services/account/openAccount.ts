import type { AccountStorage } from '../../store/createAccountStorage';
import type { AuthUser } from '../../types/backend';
import type { Services } from '../../types/services';
import type { Catalog } from '../catalog/createCatalog';
import { createCatalog } from '../catalog/createCatalog';
import { preloadDiaryStores } from '../diary/preloadDiaryStores';
import type { DownloadQueue } from '../downloads/createDownloadQueue';
import { createDownloadQueue } from '../downloads/createDownloadQueue';
import type { AppLock } from '../lock/createAppLock';
import { createAppLock } from '../lock/createAppLock';
import type { NotificationScheduler } from '../notifications/createNotificationScheduler';
import { createNotificationScheduler } from '../notifications/createNotificationScheduler';
import type { NotificationTaps } from '../notifications/createNotificationTaps';
import { createNotificationTaps } from '../notifications/createNotificationTaps';
import type { Playback } from '../playback/createPlayback';
import { createPlayback } from '../playback/createPlayback';
import type { PodcastFeed } from '../playback/createPodcastFeed';
import { createPodcastFeed } from '../playback/createPodcastFeed';
import type { ProgressSync } from '../progress/createProgressSync';
import { createProgressSync } from '../progress/createProgressSync';
import type { Ranking } from '../ranking/createRanking';
import { createRanking } from '../ranking/createRanking';
import type { Schedule } from '../schedule/createSchedule';
import { createSchedule } from '../schedule/createSchedule';
import { type TimeZoneWatcher, watchTimeZone } from '../schedule/watchTimeZone';
import type { SealTracker } from '../seals/createSealTracker';
import { createSealTracker } from '../seals/createSealTracker';
import type { SessionGuide } from '../session/createSessionGuide';
import { createSessionGuide } from '../session/createSessionGuide';
import type { StudyTracker } from '../study/createStudyTracker';
import { createStudyTracker } from '../study/createStudyTracker';
import type { AccountContext } from './createAccountContext';
import { createAccountContext } from './createAccountContext';
import type { Profile } from './createProfile';
import { createProfile } from './createProfile';

/** Everything that runs for one signed-in user. `lifecycle.dispose` stops all of it. */
export interface Account extends AccountContext {
  profile: Profile;
  catalog: Catalog;
  progressSync: ProgressSync;
  studyTracker: StudyTracker;
  downloads: DownloadQueue;
  podcast: PodcastFeed;
  playback: Playback;
  schedule: Schedule;
  notifications: NotificationScheduler;
  notificationTaps: NotificationTaps;
  sessionGuide: SessionGuide;
  seals: SealTracker;
  ranking: Ranking;
  appLock: AppLock;
  timeZoneWatcher: TimeZoneWatcher;
}

/** Opens the account from storage alone. Requests begin at `lifecycle.start`. */
export const openAccount = async (
  services: Services,
  user: AuthUser,
  storage?: AccountStorage
): Promise<Account> => {
  const context = createAccountContext(services, user, storage);
  const { stores, lifecycle } = context;
  const profile = createProfile(context);
  const catalog = createCatalog(context);
  const notificationTaps = createNotificationTaps(context);

  try {
    await Promise.all([
      stores.settings.load(),
      stores.liveSession.load(),
      stores.progress.load(),
      profile.load(),
      catalog.courses.load(),
      notificationTaps.load(),
    ]);
  } catch (error) {
    lifecycle.dispose();
    throw error;
  }

  const progressSync = createProgressSync(context, catalog);
  const studyTracker = createStudyTracker(context);
  const downloads = createDownloadQueue(context, catalog);
  const podcast = createPodcastFeed(context, catalog);
  const playback = createPlayback(context, {
    catalog,
    progressSync,
    studyTracker,
    downloads,
    podcast,
  });
  const schedule = createSchedule(context, catalog);
  preloadDiaryStores(context);
  const timeZoneWatcher = watchTimeZone(
    context,
    notificationTaps,
    () => playback.isPlaying() || downloads.isDownloading() || !!stores.liveSession.getState()
  );

  return {
    ...context,
    profile,
    catalog,
    progressSync,
    studyTracker,
    downloads,
    podcast,
    timeZoneWatcher,
    playback,
    schedule,
    notifications: createNotificationScheduler(context, { catalog, schedule }),
    notificationTaps,
    sessionGuide: createSessionGuide(context, catalog),
    seals: createSealTracker(context, catalog),
    ranking: createRanking(context, catalog),
    appLock: createAppLock(context),
  };
};
