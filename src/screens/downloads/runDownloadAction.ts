import { showToast } from '../../components/showToast';
import { logWarning } from '../../utils/logWarning';

/** Lets a change to the queue run, and tells the user when it fails. */
export const runDownloadAction = (action: Promise<void>): void => {
  action.catch((error: unknown) => {
    logWarning('Changing downloads failed', error);
    showToast('Couldn’t update your downloads. Please try again.', 'danger');
  });
};
