import { type ReactElement, useContext, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/useAccount';
import { useTheme } from '../theme/useTheme';
import type { TimePickerOptions } from '../types/timePicker';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ContentVisibilityContext } from './ContentVisibilityContext';

interface TimePickerSheetProps extends Omit<TimePickerOptions, 'is24Hour'> {
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The platform's date or time picker. It is open for as long as it is mounted. */
export const TimePickerSheet = ({
  title,
  onConfirm,
  onCancel,
  ...options
}: TimePickerSheetProps): ReactElement | null => {
  const { services, is24HourClock } = useAccount();
  const { timePicker } = services;
  const is24Hour = useStore(is24HourClock);
  const { isDark } = useTheme();
  const isContentVisible = useContext(ContentVisibilityContext);
  const [value, setValue] = useState(options.value);

  const handleDialogResult = useEffectEvent((result: Date | undefined) =>
    result ? onConfirm(result) : onCancel()
  );
  const getDialogOptions = useEffectEvent(() => ({ ...options, is24Hour }));

  useEffect(() => {
    if (timePicker.kind !== 'dialog' || !isContentVisible) return;
    const dialogOptions = getDialogOptions();
    let isOpen = true;
    void timePicker.open(dialogOptions).then(result => {
      if (!isOpen) return;
      isOpen = false;
      handleDialogResult(result);
    });
    return () => {
      if (isOpen) timePicker.dismiss(dialogOptions.mode);
      isOpen = false;
    };
  }, [timePicker, isContentVisible]);

  if (timePicker.kind === 'dialog') return null;

  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <View style={styles.picker}>
        <timePicker.View
          {...options}
          value={value}
          is24Hour={is24Hour}
          isDark={isDark}
          onChange={setValue}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
