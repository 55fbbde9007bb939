import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import { MAX_PLANNED_MIN, MIN_PLANNED_MIN } from '../../domain/sessionPlan';
import { SPACING } from '../../theme/spacing';

interface DurationPickerProps {
  /** In minutes. */
  value: number;
  onChange: (value: number) => void;
}

const STEP_MIN = 5;
const PRESETS = [30, 45, 60, 90, 120].map(value => ({ value, label: String(value) }));

export const DurationPicker = ({ value, onChange }: DurationPickerProps): ReactElement => (
  <View style={styles.container}>
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="secondary" weight="semibold" color="text">
          Planned length
        </Typography>
        <Typography variant="statistic" isTabular aria-live="polite">
          {value} min
        </Typography>
      </View>
      <IconButton
        icon={Minus}
        label={`${STEP_MIN} minutes shorter`}
        variant="muted"
        isDisabled={value <= MIN_PLANNED_MIN}
        onPress={() => onChange(value - STEP_MIN)}
      />
      <IconButton
        icon={Plus}
        label={`${STEP_MIN} minutes longer`}
        variant="muted"
        isDisabled={value >= MAX_PLANNED_MIN}
        onPress={() => onChange(value + STEP_MIN)}
      />
    </View>
    <SegmentedControl
      label="Planned length in minutes"
      options={PRESETS}
      value={value}
      onChange={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
