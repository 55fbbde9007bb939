import type { View } from 'react-native';

export interface ViewCapture {
  /** Resolves to the URI of a temporary PNG. `view` must be opaque and not collapsable. */
  capturePng(view: View): Promise<string>;
}

export interface PhotoLibrary {
  /** Asks only for permission to add photos. Resolves to whether it is granted. */
  requestWritePermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also on cancel. Rejects while another sheet is open. */
  sharePng(uri: string, dialogTitle: string): Promise<void>;
}
