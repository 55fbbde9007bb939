import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

export const CalendarSkeleton = (): ReactElement => (
  <View role="progressbar" aria-label="Loading events" style={styles.skeleton}>
    <Skeleton height={46} radius={RADII.card} />
    <View style={styles.filters}>
      {[0, 1, 2].map(index => (
        <Skeleton key={index} width="30%" height={40} radius={RADII.chip} />
      ))}
    </View>
    <Skeleton height={310} radius={RADII.card} />
    <Skeleton width="30%" height={22} />
    <Skeleton height={96} radius={RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: SPACING.md },
  filters: { flexDirection: 'row', gap: SPACING.sm },
});
