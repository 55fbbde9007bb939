import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import { NotificationPermissionStrip } from '../../components/NotificationPermissionStrip';
import { SectionHeader } from '../../components/SectionHeader';
import { Toggle } from '../../components/Toggle';
import type { CalendarEvent } from '../../domain/calendarEvent';
import type { DeferralCause, ReminderKind } from '../../domain/eventReminders';
import {
  DEFAULT_REMINDER_PREFERENCE,
  getReminderTiming,
  REMINDER_KINDS,
} from '../../domain/eventReminders';
import { useAccount } from '../../hooks/useAccount';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useChangeSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { runDetached } from '../../utils/runDetached';

interface EventRemindersProps {
  event: CalendarEvent;
  now: number;
}

const REMINDER_TITLES: Record<ReminderKind, string> = {
  dayBefore: 'A day before',
  hourBefore: 'An hour before',
};

const CAUSE_LABELS: Record<DeferralCause, string> = {
  quietHours: 'quiet hours',
  liveSession: 'coaching session',
};

export const EventReminders = ({ event, now }: EventRemindersProps): ReactElement => {
  const { schedule, notifications, stores } = useAccount();
  const settings = useStore(stores.settings);
  const sessionPeriod = useStore(notifications.sessionPeriod);
  const changeSettings = useChangeSettings();
  const formatTime = useFormatTime();
  const preference = useRecordStore(
    schedule.reminderPreferences,
    state => state.records.get(event.id) ?? DEFAULT_REMINDER_PREFERENCE
  );
  const isTypeEnabled = settings.notifyTypes.eventReminder;

  const describeReminder = (kind: ReminderKind): string => {
    if (!isTypeEnabled || !preference[kind]) return 'Off';
    const timing = getReminderTiming(event, kind, { quietHours: settings, sessionPeriod, now });
    if (timing.status === 'past') return 'This time has passed';
    if (timing.status === 'skipped')
      return `Skipped: it falls in your ${CAUSE_LABELS[timing.cause]}`;
    const time = `${formatDay(timing.deliverAt, now)} at ${formatTime(timing.deliverAt)}`;
    return timing.deferredBy ? `${time}, after your ${CAUSE_LABELS[timing.deferredBy]}` : time;
  };

  const setReminder = (kind: ReminderKind, isEnabled: boolean): void => {
    runDetached('Saving a reminder', schedule.setReminder(event.id, kind, isEnabled));
    if (isEnabled) void notifications.requestPermission();
  };

  return (
    <View style={styles.section}>
      <SectionHeader title="Reminders" />
      {isTypeEnabled ? (
        <NotificationPermissionStrip
          requestMessage="These reminders need your permission."
          deniedMessage="Notifications are turned off for Waymark on this phone, so these reminders won’t arrive."
        />
      ) : (
        <NoticeStrip
          message="Reminders are turned off for all events."
          actionLabel="Turn on"
          onAction={() =>
            changeSettings({ notifyTypes: { ...settings.notifyTypes, eventReminder: true } })
          }
        />
      )}
      <ListGroup hasIcons={false}>
        {REMINDER_KINDS.map(kind => (
          <ListRow
            key={kind}
            title={REMINDER_TITLES[kind]}
            description={describeReminder(kind)}
            trailing={
              <Toggle
                label={REMINDER_TITLES[kind]}
                value={isTypeEnabled && preference[kind]}
                isDisabled={!isTypeEnabled}
                onValueChange={isEnabled => setReminder(kind, isEnabled)}
              />
            }
          />
        ))}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
