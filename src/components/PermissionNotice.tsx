import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { NoticeStrip } from './NoticeStrip';

interface PermissionNoticeProps {
  message: string;
  icon?: LucideIcon;
}

/** Explains a denied permission, with a button to the app's page in the system settings. */
export const PermissionNotice = ({
  message,
  icon = ShieldAlert,
}: PermissionNoticeProps): ReactElement => {
  const { links } = useServices();

  return (
    <NoticeStrip
      tone="warning"
      icon={icon}
      message={message}
      actionLabel="Open settings"
      onAction={links.openSystemSettings}
    />
  );
};
