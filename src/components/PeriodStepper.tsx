import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface PeriodStepperProps {
  label: string;
  /** Names the buttons, as in "Previous week". */
  unit: 'week' | 'month';
  onPrevious: () => void;
  onNext: () => void;
  isNextDisabled?: boolean;
}

export const PeriodStepper = ({
  label,
  unit,
  onPrevious,
  onNext,
  isNextDisabled,
}: PeriodStepperProps): ReactElement => (
  <View style={styles.stepper}>
    <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={onPrevious} />
    <Typography aria-live="polite" variant="cardTitle" align="center" style={styles.label}>
      {label}
    </Typography>
    <IconButton
      icon={ChevronRight}
      label={`Next ${unit}`}
      isDisabled={isNextDisabled}
      onPress={onNext}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
