import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/useAccount';
import { NoticeStrip } from './NoticeStrip';
import { PermissionNotice } from './PermissionNotice';

interface NotificationPermissionStripProps {
  /** What the user gains, shown while the permission can be requested. */
  requestMessage: string;
  /** Without it, nothing is shown after a denial. */
  deniedMessage?: string;
}

export const NotificationPermissionStrip = ({
  requestMessage,
  deniedMessage,
}: NotificationPermissionStripProps): ReactElement | null => {
  const { notifications } = useAccount();
  const permission = useStore(notifications.permission);

  if (permission === 'undetermined') {
    return (
      <NoticeStrip
        icon={Bell}
        message={requestMessage}
        actionLabel="Allow notifications"
        onAction={notifications.requestPermission}
      />
    );
  }
  if (permission !== 'denied' || !deniedMessage) return null;
  return <PermissionNotice icon={BellOff} message={deniedMessage} />;
};
