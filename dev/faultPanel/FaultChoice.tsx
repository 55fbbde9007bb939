import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { Typography } from '../../src/components/Typography';
import { SPACING } from '../../src/theme/spacing';

interface FaultChoiceProps<Value> {
  label: string;
  options: [label: string, value: Value][];
  /** Omit for options that are actions. */
  selection?: { value: Value };
  onSelect: (value: Value) => void;
}

export const FaultChoice = <Value,>({
  label,
  options,
  selection,
  onSelect,
}: FaultChoiceProps<Value>): ReactElement => (
  <View role={selection ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
    <Typography variant="overline">{label}</Typography>
    <View style={styles.options}>
      {options.map(([optionLabel, value]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          role="radio"
          isSelected={selection && selection.value === value}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
