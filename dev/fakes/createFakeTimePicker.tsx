import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { TextField } from '../../src/components/TextField';
import type { TimePicker, TimePickerViewProps } from '../../src/types/timePicker';

const TypedTimePicker = ({ mode, value, onChange }: TimePickerViewProps): ReactElement => {
  const date = format(value, 'yyyy-MM-dd');
  const time = format(value, 'HH:mm');

  const handleChangeText = (text: string): void => {
    const typedValue = parseISO(mode === 'date' ? `${text}T${time}` : `${date}T${text}`);
    if (isValid(typedValue)) onChange(typedValue);
  };

  return (
    <TextField
      label={mode === 'date' ? 'Date (YYYY-MM-DD)' : 'Time (HH:MM)'}
      defaultValue={mode === 'date' ? date : time}
      onChangeText={handleChangeText}
      containerStyle={{ alignSelf: 'stretch' }}
    />
  );
};

/** A text field in place of the phone's wheel. */
export const createFakeTimePicker = (): TimePicker => ({ kind: 'view', View: TypedTimePicker });
