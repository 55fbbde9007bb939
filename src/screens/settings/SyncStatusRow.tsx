import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { UploadStatus } from '../../services/progress/createProgressUploader';
import { formatCount } from '../../utils/formatText';

const DESCRIPTIONS: Record<UploadStatus, string> = {
  idle: 'Will be sent in a moment',
  uploading: 'Sending…',
  failed: 'Couldn’t reach the school. Waymark keeps trying.',
};

export const SyncStatusRow = (): ReactElement => {
  const { progressSync, stores } = useAccount();
  const unsyncedCount = useStore(
    stores.progress,
    () => progressSync.listUnsyncedLessonIds().length
  );
  const status = useStore(progressSync.status);
  const isOnline = useIsOnline();

  if (unsyncedCount === 0) {
    return (
      <ListRow
        icon={CloudCheck}
        tone="success"
        title="Progress is synced"
        description="The website shows the same"
      />
    );
  }

  return (
    <ListRow
      icon={CloudUpload}
      tone="neutral"
      title={`${formatCount(unsyncedCount, 'lesson')} to sync`}
      description={isOnline ? DESCRIPTIONS[status] : 'Will be sent when you’re back online'}
      trailing={
        <IconButton
          icon={RotateCw}
          iconSize={20}
          variant="muted"
          label="Sync now"
          isDisabled={isOnline && status === 'uploading'}
          onPress={progressSync.uploadNow}
        />
      }
    />
  );
};
