import type { PermissionState } from '../../types/permission';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** `status` is not used: Android 13 reports notifications as denied before the first request. */
export const toPermissionState = ({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionState => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};
