import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ToggleRow } from '../../components/ToggleRow';
import type { NotificationType } from '../../domain/settings';
import { useAccount } from '../../hooks/useAccount';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { NotificationPermissionRows } from './NotificationPermissionRows';

const ROWS: { type: NotificationType; icon: LucideIcon; title: string; description: string }[] = [
  {
    type: 'eventReminder',
    icon: CalendarClock,
    title: 'Event reminders',
    description: 'A day and an hour before',
  },
  {
    type: 'morningPrompt',
    icon: Sunrise,
    title: 'Morning question',
    description: 'To start the day',
  },
  {
    type: 'eveningPrompt',
    icon: Sunset,
    title: 'Evening question',
    description: 'To close the day',
  },
  {
    type: 'afterClassPrompt',
    icon: GraduationCap,
    title: 'After-class question',
    description: '15 minutes after a broadcast',
  },
  {
    type: 'weeklyReview',
    icon: CalendarCheck,
    title: 'Sunday review',
    description: 'To look back on the week',
  },
];

export const NotificationsGroup = (): ReactElement => {
  const notifyTypes = useSettings(settings => settings.notifyTypes);
  const changeSettings = useChangeSettings();
  const { notifications } = useAccount();

  const changeType = (type: NotificationType, isOn: boolean): void => {
    changeSettings({ notifyTypes: { ...notifyTypes, [type]: isOn } });
    if (isOn) void notifications.requestPermission();
  };

  return (
    <>
      <NotificationPermissionRows />
      <ListGroup title="Notifications">
        {ROWS.map(({ type, ...row }) => (
          <ToggleRow
            key={type}
            {...row}
            value={notifyTypes[type]}
            onValueChange={isOn => changeType(type, isOn)}
          />
        ))}
      </ListGroup>
    </>
  );
};
