/** `noPasscode`: the phone has no screen lock, so it cannot identify its owner. */
export type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

export interface Biometrics {
  /** Fingerprint or face, with the phone's passcode as the fallback. Never rejects. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app in the app switcher. On Android this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
