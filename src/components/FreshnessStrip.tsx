import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useFormatTime } from '../hooks/useFormatTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import type { Action } from '../hooks/usePendingAction';
import { formatDay } from '../utils/formatDates';
import { NoticeStrip } from './NoticeStrip';

interface FreshnessStripProps {
  fetchedAt: number;
  hasFailed: boolean;
  onRetry: Action;
}

/** Says how old a cached copy is, while the phone is offline or the server does not answer. */
export const FreshnessStrip = ({
  fetchedAt,
  hasFailed,
  onRetry,
}: FreshnessStripProps): ReactElement | null => {
  const isOnline = useIsOnline();
  const formatTime = useFormatTime();
  const now = useNow();
  if (isOnline && !hasFailed) return null;

  const day = formatDay(fetchedAt, now).replace(/^(Today|Yesterday)$/, name => name.toLowerCase());
  const age = fetchedAt > 0 ? ` Last updated ${day} at ${formatTime(fetchedAt)}.` : '';

  return isOnline ? (
    <NoticeStrip
      icon={CloudOff}
      message={`Can’t reach the school.${age}`}
      actionLabel="Try again"
      onAction={onRetry}
    />
  ) : (
    <NoticeStrip icon={CloudOff} message={`You’re offline.${age}`} />
  );
};
