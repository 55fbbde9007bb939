import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { Typography } from '../../components/Typography';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import type { TimePickerOptions } from '../../types/timePicker';
import { formatDay } from '../../utils/formatDates';

interface DateTimeFieldProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export const DateTimeField = ({ label, value, onChange }: DateTimeFieldProps): ReactElement => {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const now = useNow();
  const [openMode, setOpenMode] = useState<TimePickerOptions['mode']>();
  const parts = [
    { mode: 'date', icon: CalendarDays, text: formatDay(value, now) },
    { mode: 'time', icon: Clock, text: formatTime(value) },
  ] as const;

  return (
    <View style={styles.container}>
      <Typography variant="secondary" weight="semibold" color="text">
        {label}
      </Typography>
      <View style={styles.row}>
        {parts.map(({ mode, icon, text }) => (
          <Button
            key={mode}
            label={text}
            aria-label={`${label} ${mode}: ${text}`}
            icon={icon}
            variant="secondary"
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(mode);
            }}
            style={styles[mode]}
          />
        ))}
      </View>
      {openMode && (
        <TimePickerSheet
          title={`${label} ${openMode}`}
          mode={openMode}
          value={new Date(value)}
          onConfirm={picked => {
            setOpenMode(undefined);
            onChange(picked.getTime());
          }}
          onCancel={() => setOpenMode(undefined)}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({ isNarrow }) => ({
  container: { gap: 6 },
  row: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.sm },
  date: isNarrow ? {} : { flex: 1 },
  time: { minWidth: '40%' },
}));
