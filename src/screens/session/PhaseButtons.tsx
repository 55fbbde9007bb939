import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { LiveSession } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';

interface PhaseButtonsProps {
  session: LiveSession;
  onFinish: () => void;
}

export const PhaseButtons = ({
  session: { phases, phaseIndex },
  onFinish,
}: PhaseButtonsProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const isLast = phaseIndex === phases.length - 1;

  return (
    <View style={styles.row}>
      <Button
        label="Back"
        aria-label="Previous phase"
        variant="secondary"
        size="large"
        isDisabled={phaseIndex === 0}
        onPress={() => sessionGuide.goToPhase(phaseIndex - 1)}
        style={styles.back}
      />
      <Button
        label={isLast ? 'Finish' : 'Next'}
        aria-label={isLast ? 'Finish' : 'Next phase'}
        icon={isLast ? Check : ArrowRight}
        iconPosition="trailing"
        size="large"
        onPress={isLast ? onFinish : () => sessionGuide.goToPhase(phaseIndex + 1)}
        style={styles.next}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  back: { flexGrow: 1 },
  next: { flexGrow: 3 },
});
