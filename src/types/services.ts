import type { Settings } from '../domain/settings';
import type { AuthService, ContentService, ProgressService } from './backend';
import type { Biometrics, ScreenPrivacy } from './biometrics';
import type {
  AppStateMonitor,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  LinkOpener,
  Localization,
  NetworkMonitor,
} from './device';
import type { PhotoLibrary, ShareSheet, ViewCapture } from './imageExport';
import type { FileViewer, MediaFiles } from './mediaStore';
import type { Notifier } from './notifier';
import type { PhoneCalendar } from './phoneCalendar';
import type { MediaPlayer, OrientationLock, ScreenReaderMonitor } from './player';
import type { RankingService } from './ranking';
import type { TimePicker } from './timePicker';

export interface AppConfig {
  version: string;
  /** Opened from "No training yet". */
  websiteUrl: string;
  passwordResetUrl: string;
}

export interface BackendServices {
  auth: AuthService;
  content: ContentService;
  progress: ProgressService;
  ranking: RankingService;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  links: LinkOpener;
  haptics: Haptics;
  keepAwake: KeepAwake;
  localization: Localization;
  reloadApp(): Promise<void>;
  /** Sets the appearance of what the system draws for the app: keyboard, pickers, share sheet. */
  setColorScheme(theme: Settings['theme']): void;
  player: MediaPlayer;
  screenReader: ScreenReaderMonitor;
  orientationLock: OrientationLock;
  mediaFiles: MediaFiles;
  fileViewer: FileViewer;
  notifier: Notifier;
  phoneCalendar: PhoneCalendar;
  viewCapture: ViewCapture;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  timePicker: TimePicker;
}

/** Every outside dependency of the app. An entry point builds it and passes it to `<App>`. */
export interface Services extends BackendServices, DeviceServices {
  config: AppConfig;
}
