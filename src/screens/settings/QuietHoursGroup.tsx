import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { getQuietHoursError, type QuietHours } from '../../domain/quietHours';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';

const PICKER_TITLES: Record<keyof QuietHours, string> = {
  quietStartMin: 'Quiet from',
  quietEndMin: 'Quiet until',
};

// A day on which no zone changes its clock, so that every time of day exists.
const toPickerDate = (minuteOfDay: number): Date => new Date(2024, 0, 10, 0, minuteOfDay);

export const QuietHoursGroup = (): ReactElement => {
  const quietStartMin = useSettings(settings => settings.quietStartMin);
  const quietEndMin = useSettings(settings => settings.quietEndMin);
  const changeSettings = useChangeSettings();
  const formatTime = useFormatTime();
  const [editedField, setEditedField] = useState<keyof QuietHours>();
  const [error, setError] = useState<string>();
  const quietHours = { quietStartMin, quietEndMin };

  const saveTime = (field: keyof QuietHours, time: Date): void => {
    const changed = { ...quietHours, [field]: time.getHours() * 60 + time.getMinutes() };
    const changeError = getQuietHoursError(changed);
    if (!changeError) changeSettings(changed);
    setError(changeError);
    setEditedField(undefined);
  };

  return (
    <>
      <ListGroup title="Quiet hours" footer="Waymark sends nothing in between.">
        <ListRow
          icon={Moon}
          tone="accent"
          title="From"
          value={formatTime(toPickerDate(quietStartMin))}
          onPress={() => setEditedField('quietStartMin')}
        />
        <ListRow
          icon={Sun}
          tone="accent"
          title="Until"
          value={formatTime(toPickerDate(quietEndMin))}
          onPress={() => setEditedField('quietEndMin')}
        />
      </ListGroup>
      {error && <NoticeStrip tone="danger" message={error} />}
      {editedField && (
        <TimePickerSheet
          title={PICKER_TITLES[editedField]}
          mode="time"
          value={toPickerDate(quietHours[editedField])}
          onConfirm={time => saveTime(editedField, time)}
          onCancel={() => setEditedField(undefined)}
        />
      )}
    </>
  );
};
