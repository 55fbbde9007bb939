import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NoticeStrip } from '../../components/NoticeStrip';
import { PermissionNotice } from '../../components/PermissionNotice';
import { showToast } from '../../components/showToast';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { CalendarExportResult } from '../../services/schedule/createCalendarExport';
import { logWarning } from '../../utils/logWarning';

interface AddToCalendarButtonProps {
  event: CalendarEvent;
}

export const AddToCalendarButton = ({ event }: AddToCalendarButtonProps): ReactElement => {
  const { schedule } = useAccount();
  const { calendarExport } = schedule;
  const isAdded = useRecordStore(calendarExport.records, state => state.records.has(event.id));
  const [status, setStatus] = useState<CalendarExportResult | 'pending' | 'failed'>();

  const addEvent = async (): Promise<void> => {
    setStatus('pending');
    try {
      const result = await calendarExport.addEvent(event);
      setStatus(result);
      if (result === 'added') showToast('Added to your phone’s calendar.', 'success');
      if (result === 'alreadyAdded') showToast('It’s already in your phone’s calendar.');
    } catch (error) {
      logWarning(`Adding event "${event.id}" to the phone calendar failed`, error);
      setStatus('failed');
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={isAdded ? CalendarCheck : CalendarPlus}
        label={isAdded ? 'In your phone calendar' : 'Add to phone calendar'}
        isLoading={status === 'pending'}
        onPress={addEvent}
      />
      {status === 'permissionDenied' && (
        <PermissionNotice message="Waymark needs full calendar access to add this event and update it if it moves. Allow it, then try again." />
      )}
      {status === 'noCalendar' && (
        <NoticeStrip
          tone="warning"
          message="This phone has no calendar to add to. Set one up in your calendar app, then try again."
        />
      )}
      {status === 'failed' && (
        <NoticeStrip tone="danger" message="Couldn’t add the event. Please try again." />
      )}
    </>
  );
};
