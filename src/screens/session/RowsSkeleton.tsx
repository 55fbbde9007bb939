import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../theme/spacing';

interface RowsSkeletonProps {
  label: string;
  rowCount: number;
}

export const RowsSkeleton = ({ label, rowCount }: RowsSkeletonProps): ReactElement => (
  <Card accessible role="progressbar" aria-label={label} style={styles.card}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={36} height={36} radius={12} />
        <View style={styles.texts}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="70%" height={12} />
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
});
