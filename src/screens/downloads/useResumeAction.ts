import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { DownloadSummary } from '../../domain/download';
import { useAccount } from '../../hooks/useAccount';
import { OVERRIDE_ACTIONS } from './describeDownload';
import { runDownloadAction } from './runDownloadAction';

interface ResumeAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** What the user can do to get stopped downloads going, if anything. */
export const useResumeAction = (
  lessonIds: string[],
  { state, waitReason }: DownloadSummary
): ResumeAction | undefined => {
  const { downloads } = useAccount();
  if (state === 'failed' || waitReason === 'serverUnreachable') {
    const onPress = (): void => runDownloadAction(downloads.enqueue(lessonIds));
    return { label: 'Try again', icon: RotateCw, onPress };
  }
  const override = waitReason && OVERRIDE_ACTIONS[waitReason];
  const onPress = (): void => runDownloadAction(downloads.allowCurrentConnection(lessonIds));
  return override && { ...override, onPress };
};
