import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { Typography } from '../../components/Typography';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatDuration } from './formatSession';

interface PracticeTotalsCardProps {
  totalSec: number;
  description: string;
}

export const PracticeTotalsCard = ({
  totalSec,
  description,
}: PracticeTotalsCardProps): ReactElement => (
  <GradientView accessible style={styles.card}>
    <View>
      <Typography variant="overline" color="onFill">
        Time coached
      </Typography>
      <Typography variant="screenTitle" color="onFill" isTabular>
        {formatDuration(totalSec)}
      </Typography>
    </View>
    <Typography variant="cardTitle" color="onFill" isTabular>
      {description}
    </Typography>
  </GradientView>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.group },
});
