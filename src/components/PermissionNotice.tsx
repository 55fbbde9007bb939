import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { NoticeStrip } from './NoticeStrip';

interface PermissionNoticeProps {
  message: string;
  icon?: LucideIcon;
  onOpenSettings: () => void;
}

export const PermissionNotice = ({
  message,
  icon = ShieldAlert,
  onOpenSettings,
}: PermissionNoticeProps): ReactElement => (
  <NoticeStrip
    tone="warning"
    icon={icon}
    message={message}
    actionLabel="Open settings"
    onAction={onOpenSettings}
  />
);
