import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { TimePicker } from '../../types/timePicker';
import { runDetached } from '../../utils/runDetached';

// On Android the component reopens its dialog at each new prop, so the imperative API is used.
const ANDROID_PICKER: TimePicker = {
  kind: 'dialog',
  open: options =>
    new Promise(resolve =>
      DateTimePickerAndroid.open({
        ...options,
        onValueChange: (_event, value) => resolve(value),
        onDismiss: () => resolve(undefined),
        onError: () => resolve(undefined),
      })
    ),
  dismiss: mode => runDetached('Dismissing the picker', DateTimePickerAndroid.dismiss(mode)),
};

const IOS_PICKER: TimePicker = {
  kind: 'view',
  View: ({ mode, value, maximumDate, isDark, onChange }) =>
    createElement(DateTimePicker, {
      mode,
      value,
      maximumDate,
      display: 'spinner',
      themeVariant: isDark ? 'dark' : 'light',
      onValueChange: (_event: unknown, pickedValue: Date) => onChange(pickedValue),
    }),
};

export const createTimePicker = (): TimePicker =>
  Platform.OS === 'android' ? ANDROID_PICKER : IOS_PICKER;
