export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** `wifi` includes Ethernet; `other` is a VPN or a type that the OS does not name. */
export type ConnectionType = 'wifi' | 'cellular' | 'other' | 'none';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getActivity(): AppActivity;
  subscribe(listener: (activity: AppActivity) => void): Unsubscribe;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  playLightImpact(): void;
  playSuccess(): void;
}

export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface Localization {
  /** The OS zone when the JS engine started. Hermes keeps it until a reload. */
  launchTimeZone: string | null;
  /** The current OS zone. */
  getTimeZone(): string | null;
  uses24HourClock(): boolean;
}
