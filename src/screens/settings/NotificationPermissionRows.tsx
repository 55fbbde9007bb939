import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionStrip } from '../../components/NotificationPermissionStrip';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';

export const NotificationPermissionRows = (): ReactElement | null => {
  const { notifications, services } = useAccount();
  const { notifier } = services;
  const permission = useStore(notifications.permission);

  if (permission !== 'granted') {
    return (
      <NotificationPermissionStrip
        requestMessage="Waymark needs your permission to send reminders and questions."
        deniedMessage="Notifications are turned off for Waymark on this phone, so none of these will arrive."
      />
    );
  }
  if (!notifier.hasExactAlarmSetting) return null;
  return (
    <ListGroup>
      <ListRow
        icon={AlarmClock}
        title="On-time reminders"
        description="Allow “Alarms & reminders”, or Android may deliver them up to an hour late."
        onPress={() => runDetached('Opening alarm settings', notifier.openExactAlarmSettings())}
      />
    </ListGroup>
  );
};
