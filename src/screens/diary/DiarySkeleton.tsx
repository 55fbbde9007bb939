import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { PrivacyNote } from './PrivacyNote';

export const DiarySkeleton = (): ReactElement => {
  const padding = useScreenPadding();

  return (
    <View role="progressbar" aria-label="Opening your diary" style={[padding, styles.column]}>
      <PrivacyNote />
      <Skeleton width={96} height={20} style={styles.week} />
      {[0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton height={76} radius={RADII.card} style={styles.tile} />
          <Skeleton height={76} radius={RADII.card} style={styles.tile} />
        </View>
      ))}
      <Skeleton height={66} radius={RADII.group} />
      <Skeleton width={64} height={16} style={styles.day} />
      <Skeleton height={104} radius={RADII.card} />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: SPACING.md, overflow: 'hidden' },
  week: { alignSelf: 'center', marginTop: SPACING.xs, marginBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1 },
  day: { marginTop: SPACING.sm },
});
