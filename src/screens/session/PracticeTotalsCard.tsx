import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { Typography } from '../../components/Typography';
import type { PracticeTotals } from '../../domain/practiceLog';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';
import { formatDuration } from './formatSession';

interface PracticeTotalsCardProps {
  totals: PracticeTotals;
}

export const PracticeTotalsCard = ({ totals }: PracticeTotalsCardProps): ReactElement => (
  <GradientView accessible style={styles.card}>
    <View>
      <Typography variant="overline" color="onFill">
        Time coached
      </Typography>
      <Typography variant="screenTitle" color="onFill" isTabular>
        {formatDuration(totals.totalSec)}
      </Typography>
    </View>
    <Typography variant="cardTitle" color="onFill" isTabular>
      {`${formatCount(totals.sessionCount, 'session')} · ${formatCount(totals.clientCount, 'client')}`}
    </Typography>
  </GradientView>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.group },
});
