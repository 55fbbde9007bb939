import { showToast } from '../../components/showToast';
import { useAccount } from '../../hooks/useAccount';
import { logWarning } from '../../utils/logWarning';

/** Returns a function that ends the live session, and tells the user if it could not be saved. */
export const useEndSession = (): ((endedAt?: number) => void) => {
  const { sessionGuide } = useAccount();

  return endedAt =>
    void sessionGuide.endSession(endedAt).catch((error: unknown) => {
      logWarning('Ending the session failed', error);
      showToast('The session couldn’t be saved. It’s paused, so you can try again.', 'danger');
    });
};
